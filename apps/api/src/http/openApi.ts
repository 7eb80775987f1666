import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorResponseSchema } from './errors';
import type { Route } from './route';

function describeContent(
  schema: z.ZodType | undefined,
  contentType?: string,
): ZodOpenApiContentObject | undefined {
  if (!schema && !contentType) return undefined;
  return {
    [contentType ?? 'application/json']: { schema: schema ?? { type: 'string', format: 'binary' } },
  };
}

function describeOperation({ definition, isPublic }: Route): ZodOpenApiOperationObject {
  const { operationId, summary, params, query } = definition;
  const requestContent = describeContent(
    definition.documentedBody ?? definition.body,
    definition.requestContentType,
  );
  const responseContent = describeContent(
    definition.eventSchemas ? z.union(definition.eventSchemas) : definition.response,
    definition.responseContentType,
  );
  return {
    operationId,
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(params && { path: params as z.ZodObject }),
      ...(query && { query: query as z.ZodObject }),
    },
    ...(requestContent && { requestBody: { required: true, content: requestContent } }),
    responses: {
      ...(responseContent
        ? { 200: { description: 'Success', content: responseContent } }
        : { 204: { description: 'Success' } }),
      default: { description: 'Error', content: describeContent(errorResponseSchema) },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.definition.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.definition.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Syllacat API', version: '1' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

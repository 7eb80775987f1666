import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { User } from '../db/schema/accounts';
import type { Dependencies } from '../dependencies';
import { ApiError, formatIssues } from './errors';
import { readJsonBody } from './jsonBody';

export interface RouteDefinition<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  /** Names the endpoint and its hook in the app's generated client. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The size limit of a JSON body, if it differs from DEFAULT_MAX_BODY_BYTES. */
  maxBodyBytes?: number;
  /** Replaces `body` in the OpenAPI document when the handler validates the details itself. */
  documentedBody?: z.ZodType;
  /** Content type of a request body that the handler reads as a stream. */
  requestContentType?: string;
  /** Schema of the JSON response. A route with no response of either kind returns 204. */
  response?: z.ZodType<Result>;
  /** Content type of a response that the handler writes as a stream. */
  responseContentType?: string;
  /** Payload schemas of the server-sent events that the handler writes. Each has a meta id. */
  eventSchemas?: z.ZodType[];
}

export interface Session {
  user: User;
  tokenHash: string;
}

interface RequestContext {
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

interface RouteInput<Params, Query, Body> extends RequestContext {
  params: Params;
  query: Query;
  body: Body;
}

type Authenticate = (dependencies: Dependencies, request: Request) => Promise<Session>;

export interface Route {
  definition: RouteDefinition;
  isPublic: boolean;
  handle: (context: RequestContext, authenticate: Authenticate) => Promise<void>;
}

function parseInput<Output>(schema: z.ZodType<Output> | undefined, value: unknown): Output {
  if (!schema) return undefined as Output;
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
  return result.data;
}

async function runHandler<Params, Query, Body, Result>(
  definition: RouteDefinition<Params, Query, Body, Result>,
  context: RequestContext,
  handler: (input: RouteInput<Params, Query, Body>) => Promise<Result> | Result,
): Promise<void> {
  const { request, response } = context;
  response.set('Cache-Control', 'no-store');
  if (definition.body) await readJsonBody(request, response, definition.maxBodyBytes);
  const result = await handler({
    ...context,
    params: parseInput(definition.params, request.params),
    query: parseInput(definition.query, request.query),
    body: parseInput(definition.body, request.body),
  });
  if (definition.responseContentType) return;
  if (definition.response) response.json(result);
  else response.status(204).end();
}

/** Declares a route that requires a Bearer token. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: (
    input: RouteInput<Params, Query, Body> & Session,
  ) => Promise<NoInfer<Result>> | NoInfer<Result>,
): Route {
  return {
    definition,
    isPublic: false,
    async handle(context, authenticate) {
      const session = await authenticate(context.dependencies, context.request);
      await runHandler(definition, context, (input) => handler({ ...input, ...session }));
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: (input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>> | NoInfer<Result>,
): Route {
  return {
    definition,
    isPublic: true,
    handle: (context) => runHandler(definition, context, handler),
  };
}

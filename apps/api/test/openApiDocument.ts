import { readFileSync } from 'node:fs';

export const OPEN_API_DOCUMENT = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
);

/** Returns the dotted path of each field in `schema` that holds an id or an array of ids. */
export function listIdFields(schema, path: string[] = []): string[] {
  if (!schema) return [];
  if (schema.format === 'uuid') return [path.join('.')];
  const referencedSchema = OPEN_API_DOCUMENT.components.schemas[schema.$ref?.split('/').at(-1)];
  const innerSchemas = [referencedSchema, schema.items, schema.anyOf, schema.oneOf, schema.allOf];
  return [
    ...innerSchemas.flat().flatMap((innerSchema) => listIdFields(innerSchema, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listIdFields(property, [...path, name]),
    ),
  ];
}

/** Each of `idFields` starts with "path", "query" or "body". */
export const OPERATIONS = Object.entries(OPEN_API_DOCUMENT.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters = [], requestBody }]) => ({
    operationId,
    method,
    path,
    idFields: [
      ...parameters.flatMap((parameter) =>
        listIdFields(parameter.schema, [parameter.in, parameter.name]),
      ),
      ...listIdFields(requestBody?.content['application/json']?.schema, ['body']),
    ],
  })),
);

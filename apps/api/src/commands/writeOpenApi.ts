import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApi';
import { ROUTES } from '../modules/registry';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);

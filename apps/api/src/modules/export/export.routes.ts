import { defineRoute, type Route } from '../../http/route';
import { sendStream } from '../../http/sendStream';
import { listExportEntries } from './export.service';
import { createZipStream } from './zipStream';

export const exportRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'exportAccount',
      summary: "Download a zip of the account's records, files, calendar and flashcards",
      method: 'get',
      path: '/me/export',
      responseContentType: 'application/zip',
    },
    async ({ dependencies, user, response }) => {
      const entries = await listExportEntries(dependencies, user);
      response.attachment('syllacat-export.zip');
      await sendStream(createZipStream(entries, dependencies.getCurrentTime()), response);
    },
  ),
];

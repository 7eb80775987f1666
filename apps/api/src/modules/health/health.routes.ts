import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  definePublicRoute(
    {
      operationId: 'getHealth',
      summary: 'Check that the database answers',
      method: 'get',
      path: '/health',
      response: z.object({ status: z.string() }),
    },
    async ({ dependencies }) => {
      await dependencies.database.execute(sql`select 1`);
      return { status: 'ok' };
    },
  ),
];

import { defineRoute, type Route } from '../../http/route';
import { describeAccount } from '../account/account.rules';
import { pullChanges } from './pull.service';
import { pushChanges } from './push.service';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './sync.schemas';

/** Holds maxPushRecords cards of the maximum length. */
const MAX_PUSH_BYTES = 10 * 1024 ** 2;

export const syncRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'pushChanges',
      summary: 'Store changed records; the later updatedAt wins',
      method: 'post',
      path: '/sync',
      body: pushEnvelopeSchema,
      maxBodyBytes: MAX_PUSH_BYTES,
      documentedBody: pushRequestSchema,
      response: pushResponseSchema,
    },
    async ({ dependencies, user, body }) => ({
      rejected: await pushChanges(dependencies, user.id, body.changes),
    }),
  ),
  defineRoute(
    {
      operationId: 'pullChanges',
      summary: 'Get one page of the records that changed after a cursor',
      method: 'get',
      path: '/sync',
      query: pullQuerySchema,
      response: pullResponseSchema,
    },
    async ({ dependencies, user, query }) => ({
      ...(await pullChanges(dependencies.database, user, query.since)),
      serverTime: dependencies.getCurrentTime().toISOString(),
      account: describeAccount(dependencies, user),
    }),
  ),
];

import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { TIERS } from '../src/db/schema/accounts';
import { materials } from '../src/db/schema/materials';
import { definePublicRoute, type Route } from '../src/http/route';
import { instantSchema } from '../src/http/schemas';
import { findOrCreateUser, setTier } from '../src/modules/account/account.service';
import { emailSchema, signInResultSchema } from '../src/modules/auth/auth.schemas';
import { createSession } from '../src/modules/auth/session.service';
import type { FakeClock } from './clock.fake';
import type { FakeMailer } from './mailer.fake';
import type { FaultyStudyEngine } from './studyEngine.fake';

/** The routes behind the app's dev menu and the end-to-end tests. */
export function createDevRoutes(
  mailer: FakeMailer,
  studyEngine: FaultyStudyEngine,
  clock: FakeClock,
): Route[] {
  return [
    definePublicRoute(
      {
        operationId: 'getLatestCode',
        summary: 'Get the latest sign-in code',
        method: 'get',
        path: '/dev/latest-code',
        query: z.object({ email: emailSchema.optional() }),
        response: z.object({ code: z.string().nullable() }),
      },
      ({ query }) => ({ code: mailer.getLatestCode(query.email) }),
    ),
    definePublicRoute(
      {
        operationId: 'createDevSession',
        summary: 'Sign in without a code',
        method: 'post',
        path: '/dev/sessions',
        body: z.object({ email: emailSchema }),
        response: signInResultSchema,
      },
      async ({ dependencies, body }) =>
        createSession(dependencies, await findOrCreateUser(dependencies, body.email)),
    ),
    definePublicRoute(
      {
        operationId: 'setDevTier',
        summary: "Set an account's tier",
        method: 'put',
        path: '/dev/tier',
        body: z.object({
          email: emailSchema,
          tier: z.enum(TIERS),
          expiresAt: instantSchema.nullable(),
        }),
      },
      async ({ dependencies, body }) => {
        await setTier(dependencies.database, body.email, body.tier, body.expiresAt);
      },
    ),
    definePublicRoute(
      {
        operationId: 'setGenerationFault',
        summary: "Make generation from an account's existing materials fail, or succeed again",
        method: 'put',
        path: '/dev/generation-fault',
        body: z.object({ email: emailSchema, isFailing: z.boolean() }),
      },
      async ({ dependencies, body }) => {
        const user = await findOrCreateUser(dependencies, body.email);
        const materialRows = await dependencies.database
          .select()
          .from(materials)
          .where(eq(materials.userId, user.id));
        for (const { id } of materialRows) {
          if (body.isFailing) studyEngine.failingMaterialIds.add(id);
          else studyEngine.failingMaterialIds.delete(id);
        }
      },
    ),
    definePublicRoute(
      {
        operationId: 'setDevTime',
        summary: "Set the server's clock",
        method: 'put',
        path: '/dev/time',
        body: z.object({ time: instantSchema }),
      },
      ({ body }) => clock.setCurrentTime(body.time),
    ),
  ];
}

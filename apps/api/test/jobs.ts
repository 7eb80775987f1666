import { PgBoss } from 'pg-boss';
import type { TestServer } from './testServer';

/** Makes pg-boss find the active jobs' heartbeats stale now, instead of after 30 to 50 seconds. */
export async function expireHeartbeats(server: TestServer) {
  const { config, database } = server.dependencies;
  await database.execute(`
    update pgboss.job set heartbeat_on = now() - interval '1 hour' where state = 'active';
    update pgboss.queue set monitor_on = null, monitor_claim_on = null`);
  const boss = new PgBoss({
    connectionString: config.DATABASE_URL,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  await boss.supervise();
  await boss.stop();
}

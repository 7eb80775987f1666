import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Starts the server's dev entry point on a temporary database. */
export async function startApiServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/e2eMain.ts'], {
    cwd: join(__dirname, '../../../api'),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.port) throw new Error(`The API server exited with code ${child.exitCode}`);
  return {
    url: `http://localhost:${message.port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

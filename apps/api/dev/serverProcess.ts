import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import packageJson from '../package.json' with { type: 'json' };
import type { Config } from '../src/config';

export interface ServerProcess {
  baseUrl: string;
  processId: number;
  /** Returns the exit code, or null if `signal` ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs the command of `npm start` on the database and storage of `config`, and waits until its
 * worker pools are warm.
 */
export async function startServerProcess(
  { DATABASE_URL, SMTP_URL, MAIL_FROM, STORAGE_DIRECTORY }: Config,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const nodeArguments = packageJson.scripts.start.split(' ').slice(1);
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: { DATABASE_URL, SMTP_URL, MAIL_FROM, STORAGE_DIRECTORY, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  async function stopProcess(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  const logLines = createInterface(child.stdout);
  let baseUrl = '';
  for await (const [line] of on(logLines, 'line', { close: ['close'] })) {
    const entry = JSON.parse(line as string) as { msg: string; pid: number; port: number };
    if (entry.msg === 'Server started') baseUrl = `http://127.0.0.1:${entry.port}`;
    if (entry.msg === 'Worker pools ready')
      return { baseUrl, processId: entry.pid, stop: stopProcess };
    if ('error' in entry) {
      await stopProcess();
      throw new Error(`The server logged an error while starting: ${line as string}`);
    }
  }
  throw new Error(`The server did not start. Its exit code is ${String(await stopProcess())}`);
}

import { stopOnSignal } from '../src/server';
import { startDevServer } from './devServer';
import { startTemporaryServer } from './temporaryServer';

// The end-to-end tests spawn this file with an IPC channel, and receive the port through it.
const server = await startTemporaryServer({}, startDevServer);
stopOnSignal(server);
process.once('disconnect', () => process.kill(process.pid));
process.send?.({ port: server.port });

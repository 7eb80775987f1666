import { stopOnSignal } from '../src/server';
import { startDevServer } from './devServer';
import { startTemporaryServer } from './temporaryServer';

stopOnSignal(await startTemporaryServer({ PORT: process.env.PORT }, startDevServer));

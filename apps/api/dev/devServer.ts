import { createProductionAdapters } from '../src/adapters';
import type { Config } from '../src/config';
import { ROUTES } from '../src/modules/registry';
import { startServer, type RunningServer } from '../src/server';
import { createFakeClock } from './clock.fake';
import { createDevRoutes } from './dev.routes';
import { createFakeMailer } from './mailer.fake';
import { fakeReceiptVerifier } from './receiptVerifier.fake';
import { addGenerationFaults } from './studyEngine.fake';
import { fakeTranscriber } from './transcriber.fake';

const DEV_RETRY_DELAYS_MS = [200, 200, 200];

/** Starts the server with the stand-ins and the dev routes. */
export function startDevServer(config: Config): Promise<RunningServer> {
  const mailer = createFakeMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const clock = createFakeClock();
  const productionAdapters = createProductionAdapters(config);
  const studyEngine = addGenerationFaults(productionAdapters.studyEngine);
  const adapters = {
    ...productionAdapters,
    mailer,
    studyEngine,
    receiptVerifier: fakeReceiptVerifier,
    transcriber: productionAdapters.transcriber ?? fakeTranscriber,
    getCurrentTime: clock.getCurrentTime,
    retryDelaysMs: DEV_RETRY_DELAYS_MS,
  };
  return startServer(config, adapters, [...ROUTES, ...createDevRoutes(mailer, studyEngine, clock)]);
}

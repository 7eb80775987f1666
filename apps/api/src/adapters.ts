import type { Config } from './config';
import type { Adapters } from './dependencies';
import { createStudyEngine } from './engines/createStudyEngine';
import type { StudyEngine } from './engines/studyEngine';
import { createLogger } from './logger';
import { createSmtpMailer } from './modules/auth/mailer';
import { createTranscriber } from './transcription/transcriber';
import { createWorkerPools, type WorkerPools } from './workers/workerPools';

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];

/** Extractive parsing and generation are CPU-bound, so they run in worker processes, where they delay no request. */
function createPooledStudyEngine(
  config: Config,
  { extraction, generation }: WorkerPools,
): StudyEngine {
  const engine = createStudyEngine(config);
  if (config.LLM_BASE_URL) return engine;
  return {
    ...engine,
    parseSyllabus: (request) => extraction.runTask('parseSyllabus', request),
    generateStudySet: (request) => generation.runTask('generateStudySet', request),
  };
}

export function createProductionAdapters(
  config: Config,
  workerPools = createWorkerPools(config),
): Adapters {
  return {
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    studyEngine: createPooledStudyEngine(config, workerPools),
    workerPools,
    receiptVerifier: null,
    transcriber: createTranscriber(config),
    getCurrentTime: () => new Date(),
    retryDelaysMs: RETRY_DELAYS_MS,
  };
}

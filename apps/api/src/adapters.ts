import type { Config } from './config';
import type { Adapters } from './dependencies';
import { createStudyEngine } from './engines/createStudyEngine';
import { createLogger } from './logger';
import { createSmtpMailer } from './modules/auth/mailer';
import { createTranscriber } from './transcription/transcriber';

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];

export function createProductionAdapters(config: Config): Adapters {
  return {
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    studyEngine: createStudyEngine(config),
    receiptVerifier: null,
    transcriber: createTranscriber(config),
    getCurrentTime: () => new Date(),
    retryDelaysMs: RETRY_DELAYS_MS,
  };
}

import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './db/connection';
import type { StudyEngine } from './engines/studyEngine';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './modules/auth/mailer';
import type { ReceiptVerifier } from './modules/billing/receiptVerifier';
import type { FileStore } from './storage/fileStore';
import type { Transcriber } from './transcription/transcriber';
import type { WorkerPools } from './workers/workerPools';

/** The implementations that an entry point chooses. */
export interface Adapters {
  logger: Logger;
  mailer: Mailer;
  studyEngine: StudyEngine;
  workerPools: WorkerPools;
  /** Null when no store billing is available. */
  receiptVerifier: ReceiptVerifier | null;
  /** Null when no transcription endpoint is configured. */
  transcriber: Transcriber | null;
  getCurrentTime: () => Date;
  retryDelaysMs: readonly number[];
}

/** What route handlers and jobs receive. */
export interface Dependencies extends Adapters {
  config: Config;
  database: Database;
  jobQueue: JobQueue;
  fileStore: FileStore;
}

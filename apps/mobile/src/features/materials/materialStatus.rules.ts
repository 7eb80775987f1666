import type { MaterialStage } from '../../api/generatedApi';
import { materials } from '../../i18n/en/materials';
import { formatPercentage } from '../../i18n/formatPercentage';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import type { MaterialEntry } from './materials.endpoints';

type Failure = keyof typeof materials.failures;

/** The failures whose cause is not the file itself. */
const RETRYABLE_FAILURES: Failure[] = [
  'upload',
  'class_read_only',
  'class_limit_reached',
  'storage_limit_reached',
  'processing_failed',
];

export interface PendingStatus {
  state: 'pending';
  stage: 'offline' | 'queued' | 'retrying' | 'otherDevice' | 'uploading' | MaterialStage;
  /** The completed share of the stage, if it is known. */
  progress: number | null;
}

export interface FailedStatus {
  state: 'failed';
  failure: Failure;
  canRetry: boolean;
}

export type MaterialStatus = PendingStatus | FailedStatus | { state: 'ready' };

function isFailure(code: string | null): code is Failure {
  return code !== null && code in materials.failures;
}

interface StatusContext {
  isOnline: boolean;
  canTranscribe: boolean;
  /** Null unless the material is being sent. */
  uploadProgress: number | null;
}

export function getMaterialStatus(
  entry: MaterialEntry,
  { isOnline, canTranscribe, uploadProgress }: StatusContext,
): MaterialStatus {
  if (entry.status === 'ready') return { state: 'ready' };
  if (entry.status === 'failed') {
    const defaultFailure = entry.source === 'upload' ? 'upload' : 'processing_failed';
    const failure = isFailure(entry.error) ? entry.error : defaultFailure;
    const canRetry =
      failure === 'transcription_unavailable'
        ? canTranscribe
        : RETRYABLE_FAILURES.includes(failure);
    return { state: 'failed', failure, canRetry };
  }
  if (entry.source === 'server') {
    return { state: 'pending', stage: entry.stage ?? 'otherDevice', progress: entry.progress };
  }
  if (uploadProgress !== null)
    return { state: 'pending', stage: 'uploading', progress: uploadProgress };
  if (!isOnline) return { state: 'pending', stage: 'offline', progress: null };
  return { state: 'pending', stage: entry.retryAt ? 'retrying' : 'queued', progress: null };
}

/** "Waiting for connection" or "Uploading · 64%". */
export function describeStage({ stage, progress }: PendingStatus): string {
  return joinDetails(
    i18n.t(`materials.status.${stage}`),
    progress !== null && formatPercentage(progress),
  );
}

export function isReviewable(entry: MaterialEntry): boolean {
  return entry.kind === 'syllabus' && entry.status === 'ready' && entry.classRecord.isActive;
}

export function needsReview(entry: MaterialEntry): boolean {
  return isReviewable(entry) && entry.source === 'server' && entry.reviewedAt === null;
}

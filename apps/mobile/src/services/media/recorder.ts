import type { PermissionRequester } from '../permission';

/** Mono AAC at 32 kbit/s, with the headers of its ADTS frames. */
export const RECORDING_BYTES_PER_SEC = 4150;

interface CaptureStatus {
  /** False during an interruption such as a call, after which the system may resume by itself. */
  isRecording: boolean;
  durationSec: number;
  /** The input level, from 0 to 1. */
  level: number;
}

/** One audio file that is being recorded. It stays readable if the app is killed. */
export interface AudioCapture {
  /** A path of the `files` service. */
  path: string;
  /** False on Android without the notification permission, which its foreground service needs. */
  canRunInBackground: boolean;
  getStatus: () => CaptureStatus;
  stop: () => Promise<void>;
}

export interface Recorder extends PermissionRequester {
  /** `onFinished` reports `maxDurationSec`, or the Stop button of Android's notification. */
  startCapture: (maxDurationSec: number, onFinished: () => void) => Promise<AudioCapture>;
}

import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import { uploads, type Upload } from '../../db/schema/uploads';
import { subscribeToTables } from '../../db/subscribeToTables';
import { createObservable, type Observable, type Unsubscribe } from '../../lib/observable';
import type { AudioCapture } from '../../services/media/recorder';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { MAX_PART_COUNT } from '../uploads/uploads.rules';
import { deleteUpload, updateUpload } from '../uploads/uploadStore';
import { findUnsavedRecording } from './recording.endpoints';
import { appendCapturedPart, insertRecording } from './recordingParts';

const STATUS_INTERVAL_MS = 120;

export interface LiveStatus {
  isInterrupted: boolean;
  canRunInBackground: boolean;
  /** The duration of all parts. */
  elapsedSec: number;
  level: number;
}

/** Each pause ends a part, so a paused recording and a recovered one are in the same state. */
export interface LectureRecorder {
  /** Null while the microphone is released. */
  liveStatus: Observable<LiveStatus | null>;
  /** Continues the unsaved recording, or starts one for `classId`. */
  startRecording: (classId: string) => Promise<void>;
  pauseRecording: () => Promise<void>;
  saveRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
  /** Recovers the audio of a killed app. The returned function releases the microphone. */
  activateRecorder: () => Unsubscribe;
}

export type SaveResult = 'saved' | 'savedAutomatically' | 'tooShort';

export function createLectureRecorder(
  session: Session,
  onSaved: (result: SaveResult) => void,
): LectureRecorder {
  const { database, services } = session;
  const liveStatus = createObservable<LiveStatus | null>(null);
  const mutex = new Mutex();
  let activeCapture: AudioCapture | undefined;
  let statusTimer: ReturnType<typeof setInterval> | undefined;

  function runInBackground(task: () => Promise<unknown>): void {
    mutex.runExclusive(task).catch((error: unknown) => {
      if (!session.hasEnded) console.error(`${task.name} failed`, error);
    });
  }

  /** Returns the capture's duration, or 0 if the system has already ended it. */
  async function stopCapture(): Promise<number> {
    const capture = activeCapture;
    activeCapture = undefined;
    clearInterval(statusTimer);
    const durationSec = capture?.getStatus().durationSec ?? 0;
    // The audio that has been written is readable even if stopping fails.
    await capture?.stop().catch(() => undefined);
    return durationSec;
  }

  async function finishPart(): Promise<Upload | null> {
    try {
      const durationSec = await stopCapture();
      const recording = await database.read(findUnsavedRecording);
      return recording && (await appendCapturedPart(session, recording, durationSec));
    } finally {
      liveStatus.set(null);
    }
  }

  async function queueRecording(result: SaveResult): Promise<void> {
    const recording = await finishPart();
    if (!recording) return;
    const isEmpty = recording.partCount === 0;
    if (isEmpty) await deleteUpload(session, recording);
    else await updateUpload(session, recording.id, { status: 'queued' });
    onSaved(isEmpty ? 'tooShort' : result);
  }

  function saveAutomatically(): Promise<void> {
    return queueRecording('savedAutomatically');
  }

  async function startRecording(classId: string): Promise<void> {
    const recording = await finishPart();
    const previousSec = recording?.durationSec ?? 0;
    const remainingSec = getAccount(session).limits.maxRecordingSec - previousSec;
    if (remainingSec < 1 || recording?.partCount === MAX_PART_COUNT) return saveAutomatically();

    const capture = await services.recorder.startCapture(remainingSec, () =>
      runInBackground(saveAutomatically),
    );
    activeCapture = capture;
    try {
      if (recording) await updateUpload(session, recording.id, { capturePath: capture.path });
      else await insertRecording(session, classId, capture.path);
    } catch (error) {
      await stopCapture();
      throw error;
    }

    function readStatus(): void {
      const { isRecording, durationSec, level } = capture.getStatus();
      // iOS drops the native limit when it resumes after an interruption.
      if (durationSec >= remainingSec) runInBackground(saveAutomatically);
      if (AppState.currentState === 'background') return;
      liveStatus.set({
        isInterrupted: !isRecording,
        canRunInBackground: capture.canRunInBackground,
        // An interrupted recorder can report a duration of 0.
        elapsedSec: Math.max(previousSec + durationSec, liveStatus.get()?.elapsedSec ?? 0),
        level,
      });
    }
    statusTimer = setInterval(readStatus, STATUS_INTERVAL_MS);
    readStatus();
  }

  async function discardRecording(): Promise<void> {
    const recording = await finishPart();
    if (recording) await deleteUpload(session, recording);
  }

  /** Deleting a class deletes its recording. */
  async function stopOrphanedCapture(): Promise<void> {
    const path = activeCapture?.path;
    if (!path || (await database.read(findUnsavedRecording))) return;
    await finishPart();
    await services.files.deletePath(path);
  }

  return {
    liveStatus,
    startRecording: (classId) => mutex.runExclusive(() => startRecording(classId)),
    pauseRecording: async () => void (await mutex.runExclusive(finishPart)),
    saveRecording: () => mutex.runExclusive(() => queueRecording('saved')),
    discardRecording: () => mutex.runExclusive(discardRecording),
    activateRecorder() {
      runInBackground(finishPart);
      const unsubscribe = subscribeToTables(database, [uploads], () =>
        runInBackground(stopOrphanedCapture),
      );
      return () => {
        unsubscribe();
        runInBackground(stopCapture);
      };
    },
  };
}

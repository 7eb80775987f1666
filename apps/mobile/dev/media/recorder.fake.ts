import { RECORDING_BYTES_PER_SEC, type Recorder } from '../../src/services/media/recorder';
import { createFakeState, type FakeState, type FakeStorage } from '../fakeState';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type FakePermissionState,
} from '../permission.fake';
import type { Bytes } from './byteStore';
import type { FakeFiles } from './files.fake';

const FRAME_BYTES = 193;
/** The ADTS header of a 22,050 Hz mono frame of FRAME_BYTES, and an AAC block of silence. */
const FRAME_PREFIX = [0xff, 0xf1, 0x5c, 0x40, 0x18, 0x3f, 0xfc, 0x00, 0xc8, 0x00, 0x80, 0x23, 0x80];
const WRITE_INTERVAL_SEC = 2;

interface FakeRecorderState extends FakePermissionState {
  /** Stands for a phone call. */
  isInterrupted: boolean;
  canRunInBackground: boolean;
  isCapturing: boolean;
}

export interface FakeRecorder extends Recorder {
  state: FakeState<FakeRecorderState>;
}

function createSilence(durationSec: number): Bytes {
  const frameCount = Math.round((durationSec * RECORDING_BYTES_PER_SEC) / FRAME_BYTES);
  const bytes = new Uint8Array(frameCount * FRAME_BYTES);
  for (let index = 0; index < frameCount; index += 1) bytes.set(FRAME_PREFIX, index * FRAME_BYTES);
  return bytes;
}

/** Records silence for as long as `getCurrentTime` advances, and reports a made-up level. */
export function createFakeRecorder(
  storage: FakeStorage,
  files: FakeFiles,
  getCurrentTime: () => Date,
): FakeRecorder {
  const state = createFakeState<FakeRecorderState>(storage, 'recorder', {
    ...INITIAL_PERMISSION_STATE,
    isInterrupted: false,
    canRunInBackground: true,
    isCapturing: false,
  });

  return {
    state,
    ...createFakePermission(state),
    async startCapture(maxDurationSec) {
      const path = `Audio/${crypto.randomUUID()}.aac`;
      await files.writeBytes(path, createSilence(0));
      state.update({ isCapturing: true, isInterrupted: false });
      let previousTimeMs = getCurrentTime().getTime();
      let durationSec = 0;
      let writtenSec = 0;

      function advanceDuration(): void {
        const timeMs = getCurrentTime().getTime();
        if (!state.get().isInterrupted)
          durationSec = Math.min(maxDurationSec, durationSec + (timeMs - previousTimeMs) / 1000);
        previousTimeMs = timeMs;
      }

      function writeAudio(): Promise<void> {
        writtenSec = durationSec;
        return files.writeBytes(path, createSilence(durationSec));
      }

      return {
        path,
        canRunInBackground: state.get().canRunInBackground,
        getStatus() {
          advanceDuration();
          if (durationSec - writtenSec >= WRITE_INTERVAL_SEC) void writeAudio();
          return { isRecording: !state.get().isInterrupted, durationSec, level: Math.random() };
        },
        stop() {
          advanceDuration();
          state.update({ isCapturing: false });
          return writeAudio();
        },
      };
    },
  };
}

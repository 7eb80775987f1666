import type { Services } from '../../src/services/services';
import type { FakeStorage } from '../fakeState';
import type { Bytes } from './byteStore';
import { createFakeFiles, type FakeFiles } from './files.fake';
import { createFakePickers, type FakePickers } from './pickers.fake';
import { createFakePlayer, type FakePlayer } from './player.fake';
import { createFakeRecorder, type FakeRecorder } from './recorder.fake';
import { createFakeSharing, type FakeSharing } from './sharing.fake';

export interface FakeMediaServices {
  files: FakeFiles;
  pickers: FakePickers;
  sharing: FakeSharing;
  recorder: FakeRecorder;
  player: FakePlayer;
}

export function createFakeMediaServices(
  storage: FakeStorage,
  { fetch, getCurrentTime }: Pick<Services, 'fetch' | 'getCurrentTime'>,
): FakeMediaServices {
  const pickedBytesByUri = new Map<string, Bytes>();
  const files = createFakeFiles(storage, fetch, pickedBytesByUri);
  return {
    files,
    pickers: createFakePickers(storage, pickedBytesByUri),
    sharing: createFakeSharing(storage, files),
    recorder: createFakeRecorder(storage, files, getCurrentTime),
    player: createFakePlayer(storage),
  };
}

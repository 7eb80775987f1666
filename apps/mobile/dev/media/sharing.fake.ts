import type { Sharing } from '../../src/services/media/sharing';
import { createFakeState, type FakeState, type FakeStorage } from '../fakeState';
import type { FakeFiles } from './files.fake';

interface FakeSharingState {
  sharedFiles: { path: string; mimeType: string; sizeBytes: number }[];
}

export interface FakeSharing extends Sharing {
  state: FakeState<FakeSharingState>;
}

/** Lists each shared or opened file. A browser also downloads it. */
export function createFakeSharing(storage: FakeStorage, files: FakeFiles): FakeSharing {
  const state = createFakeState<FakeSharingState>(storage, 'sharing', { sharedFiles: [] });

  async function shareFile(path: string, mimeType: string): Promise<void> {
    const bytes = await files.readBytes(path);
    state.update({
      sharedFiles: [...state.get().sharedFiles, { path, mimeType, sizeBytes: bytes.length }],
    });
    if (!('document' in globalThis)) return;
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
  }

  return { state, shareFile, openFile: shareFile };
}

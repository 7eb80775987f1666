import type { PickedFile, Pickers } from '../../src/services/media/pickers';
import { createFakeState, type FakeState, type FakeStorage } from '../fakeState';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type FakePermissionState,
} from '../permission.fake';
import type { Bytes } from './byteStore';

/** The permission is the camera's. */
interface FakePickersState extends FakePermissionState {
  /** The result of the next picker. If it is null, the browser's file chooser opens. */
  nextFiles: { name: string; mimeType: string; text: string }[] | null;
}

export interface FakePickers extends Pickers {
  state: FakeState<FakePickersState>;
}

function openFileChooser(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createFakePickers(
  storage: FakeStorage,
  pickedBytesByUri: Map<string, Bytes>,
): FakePickers {
  const state = createFakeState<FakePickersState>(storage, 'pickers', {
    ...INITIAL_PERMISSION_STATE,
    nextFiles: null,
  });

  function registerFile(uri: string, name: string, mimeType: string, bytes: Bytes): PickedFile {
    pickedBytesByUri.set(uri, bytes);
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  async function pickFiles(accept: string, isMultiple: boolean): Promise<PickedFile[]> {
    const { nextFiles } = state.get();
    if (nextFiles) {
      state.update({ nextFiles: null });
      return nextFiles.map(({ name, mimeType, text }) =>
        registerFile(
          `picked:${crypto.randomUUID()}`,
          name,
          mimeType,
          new TextEncoder().encode(text),
        ),
      );
    }
    return Promise.all(
      (await openFileChooser(accept, isMultiple)).map(async (file) => {
        const bytes = new Uint8Array(await file.arrayBuffer());
        return registerFile(URL.createObjectURL(file), file.name, file.type, bytes);
      }),
    );
  }

  return {
    state,
    pickDocuments: ({ mimeTypes, isMultiple }) => pickFiles(mimeTypes.join(), isMultiple),
    pickPhotos: () => pickFiles('image/jpeg,image/png', true),
    requestCameraPermission: createFakePermission(state).requestPermission,
    takePhoto: () => pickFiles('image/jpeg,image/png', false),
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { expoPickers } from './pickers.expo';

const mockResize = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 900 })) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

test('converts a HEIC photo from the library to JPEG', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///1', fileName: 'IMG_1.HEIC', width: 800 }] });

  expect(await expoPickers.pickPhotos()).toEqual([
    { uri: 'file:///1.jpeg', name: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 900 },
  ]);
});

test('scales a large photo down', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: 'file:///1', width: 6048 }] });

  await expoPickers.takePhoto();

  expect(mockResize).toHaveBeenCalledWith({ width: 2400 });
});

test('converts only the HEIC files among picked documents', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    assets: [
      { uri: 'file:///1', name: 'Board.heic', mimeType: 'image/heic' },
      { uri: 'file:///2', name: 'Notes.pdf', mimeType: 'application/pdf' },
    ],
  });

  const files = await expoPickers.pickDocuments({ mimeTypes: ['*/*'], isMultiple: true });

  expect(files.map((file) => file.uri)).toEqual(['file:///1.jpeg', 'file:///2']);
});

test('a cancelled picker gives no files', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPickers.takePhoto()).toEqual([]);
});

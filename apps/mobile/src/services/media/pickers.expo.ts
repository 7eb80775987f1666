import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { getPermissionStatus } from '../permission';
import type { PickedFile, Pickers } from './pickers';

/** Enough for text recognition, and small enough for dozens of pages in one material. */
const MAX_PHOTO_WIDTH = 2400;
const JPEG_QUALITY = 0.8;
const CONVERTED_MIME_TYPES = ['image/heic', 'image/heif', 'image/webp'];

async function convertToJpeg(sourceUri: string, name: string, width = 0): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  if (width > MAX_PHOTO_WIDTH) context.resize({ width: MAX_PHOTO_WIDTH });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return {
    uri,
    name: name.replace(/(\.\w+)?$/, '.jpg'),
    mimeType: 'image/jpeg',
    sizeBytes: new File(uri).size,
  };
}

/** Converts one photo at a time, because a decoded photo takes 50 MB or more. */
async function convertPhotos({ assets }: ImagePickerResult): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const { uri, fileName, width } of assets ?? []) {
    photos.push(await convertToJpeg(uri, fileName ?? 'photo', width));
  }
  return photos;
}

export const expoPickers: Pickers = {
  async pickDocuments({ mimeTypes, isMultiple }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    const files: PickedFile[] = [];
    for (const { uri, name, ...asset } of assets ?? []) {
      const mimeType = asset.mimeType ?? '';
      files.push(
        CONVERTED_MIME_TYPES.includes(mimeType)
          ? await convertToJpeg(uri, name)
          : { uri, name, mimeType, sizeBytes: new File(uri).size },
      );
    }
    return files;
  },
  pickPhotos: () =>
    launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true }).then(
      convertPhotos,
    ),
  requestCameraPermission: () => requestCameraPermissionsAsync().then(getPermissionStatus),
  takePhoto: () => launchCameraAsync().then(convertPhotos),
};

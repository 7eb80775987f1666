import type { PermissionStatus } from '../permission';

export interface PickedFile {
  /** A temporary copy, which the system may delete. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Each picker resolves with no files if the student cancels. Photos are JPEG. */
export interface Pickers {
  pickDocuments: (options: { mimeTypes: string[]; isMultiple: boolean }) => Promise<PickedFile[]>;
  pickPhotos: () => Promise<PickedFile[]>;
  requestCameraPermission: () => Promise<PermissionStatus>;
  takePhoto: () => Promise<PickedFile[]>;
}

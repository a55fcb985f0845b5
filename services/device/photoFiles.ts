import { Directory, File, Paths } from 'expo-file-system';

import { resizePhoto } from './resizePhoto';

/** The app's own copies of photos that wait for their upload. */
export interface PhotoFiles {
  /** Resize the picked image and keep it as a JPEG that survives a restart. */
  storePhoto(photoId: string, pickedUri: string): Promise<void>;
  /** Valid until the app stops: iOS moves the app's directory on an update. */
  getUri(photoId: string): Promise<string>;
  /** Null when the file is gone. */
  readPhoto(photoId: string): Promise<Blob | null>;
  deletePhoto(photoId: string): Promise<void>;
}

// The system may empty the cache directory at any time, so the copies are documents.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'pending-photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

export const nativePhotoFiles: PhotoFiles = {
  async storePhoto(photoId, pickedUri) {
    const resizedFile = new File(await resizePhoto(pickedUri));
    getPhotoDirectory().create({ idempotent: true });
    await resizedFile.move(getPhotoFile(photoId));
  },
  getUri: async (photoId) => getPhotoFile(photoId).uri,
  async readPhoto(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file : null;
  },
  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};

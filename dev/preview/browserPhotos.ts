import { launchImageLibraryAsync } from 'expo-image-picker';
import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoFiles } from '@/services/device/photoFiles';
import type { PhotoPicker } from '@/services/device/photoPicker';
import { resizePhoto } from '@/services/device/resizePhoto';

const photoStore = createStore('quotaline-photos', 'photos');

export const browserPhotoFiles: PhotoFiles = {
  async storePhoto(photoId, pickedUri) {
    const response = await fetch(await resizePhoto(pickedUri));
    await set(photoId, await response.blob(), photoStore);
  },
  getUri: async (photoId) => URL.createObjectURL((await get<Blob>(photoId, photoStore)) ?? new Blob()),
  readPhoto: async (photoId) => (await get<Blob>(photoId, photoStore)) ?? null,
  deletePhoto: (photoId) => del(photoId, photoStore),
};

/** The browser's file chooser stands in for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(origin) {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: origin === 'library' });
    return (assets ?? []).map((asset) => asset.uri);
  },
  recoverPickedPhotos: async () => [],
  saveToLibrary: async () => undefined,
};

import type { PhotoFiles } from '@/services/device/photoFiles';

/** A picked address that ends in `.jpg` is an image. */
export function createMemoryPhotoFiles(filesById = new Map<string, Blob>()): PhotoFiles {
  return {
    async storePhoto(photoId, pickedUri) {
      const type = pickedUri.endsWith('.jpg') ? 'image/jpeg' : 'text/plain';
      filesById.set(photoId, new Blob([pickedUri], { type }));
    },
    getUri: async (photoId) => `file:///pending-photos/${photoId}.jpg`,
    readPhoto: async (photoId) => filesById.get(photoId) ?? null,
    deletePhoto: async (photoId) => void filesById.delete(photoId),
  };
}

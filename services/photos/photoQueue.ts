import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorBody } from '../api/ApiError';
import type { PhotoFiles } from '../device/photoFiles';
import type { KeyValueStorage } from '../device/storage';
import { readAllEntries, writeJson } from '../scopedStorage';

/** Stored with each photo. A new format needs a migration: the queue is never dropped. */
const PHOTO_FORMAT_VERSION = 1;

export interface QueuedPhoto {
  id: string;
  visitId: string;
  /** The visit's subject, for the Sync screen. */
  label: string;
  sequence: number;
  createdAt: string;
  /** An uploaded photo stays until a later pull has brought its address. */
  status: 'pending' | 'blocked' | 'uploaded';
  serverErrorCount: number;
  refusal?: { status: number; body: ErrorBody };
  /** The phone's copy. Resolved again at each launch. */
  uri: string;
}

export interface PhotoQueue {
  /** Oldest first. */
  store: StoreApi<{ photos: readonly QueuedPhoto[] }>;
  /** Resolves once the resized copy and its entry are stored. */
  addPhoto(visit: { id: string; subject: string }, pickedUri: string): Promise<void>;
  patchPhoto(photoId: string, values: Partial<QueuedPhoto>): Promise<void>;
  removePhotos(isRemoved: (photo: QueuedPhoto) => boolean): Promise<void>;
}

export async function openPhotoQueue(
  storage: KeyValueStorage,
  files: PhotoFiles,
  createId: () => string,
): Promise<PhotoQueue> {
  const storedPhotos = await Promise.all(
    (await readAllEntries(storage)).map(async ([id, storedValue]) => ({
      ...(JSON.parse(storedValue) as { photo: QueuedPhoto }).photo,
      uri: await files.getUri(id),
    })),
  );
  const store: PhotoQueue['store'] = createStore<{ photos: readonly QueuedPhoto[] }>(() => ({
    photos: storedPhotos.sort((first, second) => first.sequence - second.sequence),
  }));
  const getPhotos = () => store.getState().photos;
  const writePhoto = (photo: QueuedPhoto) =>
    writeJson(storage, photo.id, { formatVersion: PHOTO_FORMAT_VERSION, photo });

  return {
    store,
    async addPhoto(visit, pickedUri) {
      const id = createId();
      await files.storePhoto(id, pickedUri);
      const photo: QueuedPhoto = {
        id,
        visitId: visit.id,
        label: visit.subject,
        uri: await files.getUri(id),
        sequence: (getPhotos().at(-1)?.sequence ?? 0) + 1,
        createdAt: new Date().toISOString(),
        status: 'pending',
        serverErrorCount: 0,
      };
      await writePhoto(photo).catch(async (error: unknown) => {
        await files.deletePhoto(id);
        throw error;
      });
      store.setState({ photos: [...getPhotos(), photo] });
    },
    async patchPhoto(photoId, values) {
      const photo = getPhotos().find(({ id }) => id === photoId);
      if (!photo) return;
      const patchedPhoto = { ...photo, ...values };
      await writePhoto(patchedPhoto);
      store.setState({ photos: getPhotos().map((other) => (other.id === photoId ? patchedPhoto : other)) });
    },
    async removePhotos(isRemoved) {
      const removedIds = getPhotos()
        .filter(isRemoved)
        .map(({ id }) => id);
      if (removedIds.length === 0) return;
      await storage.removeKeys(removedIds);
      store.setState({ photos: getPhotos().filter(({ id }) => !removedIds.includes(id)) });
      await Promise.all(removedIds.map((id) => files.deletePhoto(id)));
    },
  };
}

import { openPhotoQueue, type PhotoQueue } from '@/services/photos/photoQueue';
import { createPhotoUploader, type PhotoUploader } from '@/services/photos/photoUploader';
import { createScopedStorage } from '@/services/scopedStorage';
import type { Services } from '@/services/Services';
import { buildPhotoUrl } from '@/utils/photos';

import type { Workspace } from './workspace';

export type VisitPhotos = PhotoQueue & PhotoUploader;

/** Open the user's photo queue, and upload from it whenever a sync cycle has reached the server. */
export async function openVisitPhotos(
  { photoFiles, createId }: Pick<Services, 'photoFiles' | 'createId'>,
  {
    api,
    storage,
    records,
    sync,
    syncStatus,
  }: Pick<Workspace, 'api' | 'storage' | 'records' | 'sync' | 'syncStatus'>,
): Promise<VisitPhotos> {
  const queue = await openPhotoQueue(createScopedStorage(storage, 'photos'), photoFiles, createId);
  const uploader = createPhotoUploader({
    api,
    queue,
    files: photoFiles,
    // Only a create, or an edit of its type, makes an activity a visit.
    isVisitReady: (visitId) =>
      !records.getState().changes.some(({ recordId, payload }) => recordId === visitId && 'type' in payload),
    onUpload: sync.requestSync,
  });
  let idsUploadedBeforeCycle: string[] = [];

  function removeDeliveredPhotos(): Promise<void> {
    const visits = records.getState().tables.activities;
    return queue.removePhotos(
      ({ id, visitId, status }) =>
        idsUploadedBeforeCycle.includes(id) ||
        (status === 'uploaded' &&
          Boolean(visits.get(visitId)?.photoUrls.includes(buildPhotoUrl(visitId, id)))),
    );
  }

  const unsubscribe = syncStatus.subscribe(({ isSyncing, failureCount }, previousStatus) => {
    if (isSyncing === previousStatus.isSyncing) return;
    if (isSyncing) {
      const { photos } = queue.store.getState();
      idsUploadedBeforeCycle = photos.filter(({ status }) => status === 'uploaded').map(({ id }) => id);
    } else if (failureCount === 0) {
      // After a failed removal, the next cycle removes them.
      removeDeliveredPhotos().catch(() => undefined);
      uploader.requestUploads();
    }
  });

  return {
    ...queue,
    requestUploads: uploader.requestUploads,
    stop() {
      unsubscribe();
      uploader.stop();
    },
  };
}

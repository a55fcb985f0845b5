import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { PhotoSource } from '@/services/api/photosApi';
import type { Activity } from '@/services/api/types';
import type { QueuedPhoto } from '@/services/photos/photoQueue';
import { getPhotoId } from '@/utils/photos';

import { useDirectWrite } from './useDirectWrite';

export interface VisitPhoto {
  id: string;
  thumbnail: PhotoSource;
  full: PhotoSource;
  /** Set while the phone holds the photo. */
  queuedPhoto?: QueuedPhoto;
}

export function useQueuedPhotos(): readonly QueuedPhoto[] {
  return useStore(useWorkspace().photos.store, (state) => state.photos);
}

/** A visit's photos on the server, then those that only this phone has. */
export function useVisitPhotos({ id: visitId, photoUrls }: Activity): VisitPhoto[] {
  const { api } = useWorkspace();
  const queuedPhotos = useQueuedPhotos();
  return useMemo(() => {
    const photosById = new Map<string, VisitPhoto>();
    for (const photoUrl of photoUrls) {
      const id = getPhotoId(photoUrl);
      const thumbnail = api.buildPhotoSource(photoUrl, 'thumbnail');
      photosById.set(id, { id, thumbnail, full: api.buildPhotoSource(photoUrl, 'full') });
    }
    for (const queuedPhoto of queuedPhotos.filter((photo) => photo.visitId === visitId)) {
      const { id, uri } = queuedPhoto;
      photosById.set(id, { id, thumbnail: { uri }, full: { uri }, queuedPhoto });
    }
    return [...photosById.values()];
  }, [api, visitId, photoUrls, queuedPhotos]);
}

export interface PhotoActions {
  /** Deleting a photo that the server has needs a connection. */
  deletePhoto(visitId: string, photoId: string): Promise<void>;
  retryUpload(photoId: string): Promise<void>;
}

export function usePhotoActions(): PhotoActions {
  const { photos, records } = useWorkspace();
  const writeDirectly = useDirectWrite();
  return {
    async deletePhoto(visitId, photoId) {
      const queuedPhoto = photos.store.getState().photos.find(({ id }) => id === photoId);
      const photoUrls = records.getState().tables.activities.get(visitId)?.photoUrls ?? [];
      if (queuedPhoto?.status === 'uploaded' || photoUrls.map(getPhotoId).includes(photoId)) {
        await writeDirectly((api) => api.deletePhoto(visitId, photoId));
      }
      await photos.removePhotos(({ id }) => id === photoId);
    },
    async retryUpload(photoId) {
      await photos.patchPhoto(photoId, { status: 'pending', refusal: undefined, serverErrorCount: 0 });
      photos.requestUploads();
    },
  };
}

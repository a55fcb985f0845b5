import type { PhotosApi } from '@/services/api/photosApi';
import { buildPhotoUrl, MAX_PHOTOS_PER_VISIT } from '@/utils/photos';

import { createRuleError, type FakeRequest, type HandleRequest } from './FakeRequest';
import { getWritable } from './visibility';

function setPhotoUrls(request: FakeRequest, visitId: string, update: (photoUrls: string[]) => string[]) {
  const visit = getWritable(request, 'activities', visitId);
  const updatedVisit = { ...visit, photoUrls: update(visit.photoUrls), updatedAt: request.occurredAt };
  request.draft.put('activities', updatedVisit);
  return updatedVisit;
}

/** The fake keeps no pixels, and knows an image by its media type. */
export function createFakePhotosApi(handle: HandleRequest): PhotosApi {
  return {
    uploadPhoto: (visitId, photoId, file) =>
      handle((request) =>
        setPhotoUrls(request, visitId, (photoUrls) => {
          const nextUrls = [...new Set([...photoUrls, buildPhotoUrl(visitId, photoId)])];
          if (!file.type.startsWith('image/'))
            throw createRuleError('not_an_image', { file: 'not_an_image' });
          if (request.draft.get('activities', visitId)?.type !== 'visit') throw createRuleError('visit_only');
          if (nextUrls.length > MAX_PHOTOS_PER_VISIT)
            throw createRuleError('too_many_photos', { file: 'too_many_photos' });
          return nextUrls;
        }),
      ),
    deletePhoto: (visitId, photoId) =>
      handle((request) => {
        setPhotoUrls(request, visitId, (urls) =>
          urls.filter((url) => url !== buildPhotoUrl(visitId, photoId)),
        );
      }),
    buildPhotoSource: (photoUrl, size) => ({ uri: `https://api.example.com${photoUrl}?size=${size}` }),
  };
}

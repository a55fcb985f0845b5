import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { Activity, Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PhotosApi {
  /** Repeating a `photoId` stores nothing twice. */
  uploadPhoto(visitId: string, photoId: string, file: Blob): Promise<Activity>;
  deletePhoto(visitId: string, photoId: string): Promise<void>;
  /** `photoUrl` is an entry of a visit's `photoUrls`. */
  buildPhotoSource(photoUrl: string, size: Schemas['PhotoSize']): PhotoSource;
}

export function createPhotosApi(connection: HttpConnection): PhotosApi {
  const client = createHttpClient(connection);
  const headers = { Authorization: `Bearer ${connection.token}` };
  return {
    uploadPhoto(id, photoId, file) {
      const form = new FormData();
      form.append('photoId', photoId);
      form.append('file', file);
      // The generated schema types a file part as a string.
      const request = { params: { path: { id } }, body: { file: '' }, bodySerializer: () => form };
      return sendRequest(
        connection,
        (signal) => client.POST('/activities/{id}/photos', { ...request, signal }),
        UPLOAD_TIMEOUT_MS,
      );
    },
    deletePhoto: (id, photoId) =>
      sendRequest(connection, (signal) =>
        client.DELETE('/activities/{id}/photos/{photoId}', { params: { path: { id, photoId } }, signal }),
      ),
    buildPhotoSource: (photoUrl, size) => ({ uri: `${connection.baseUrl}${photoUrl}?size=${size}`, headers }),
  };
}

import { ApiError, hasStatus, isRefusal } from '../api/ApiError';
import type { PhotosApi } from '../api/photosApi';
import type { PhotoFiles } from '../device/photoFiles';
import type { PhotoQueue, QueuedPhoto } from './photoQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_SERVER_ERROR_COUNT = 5;

export interface PhotoUploader {
  /** Upload what can be sent, cancelling any backoff. */
  requestUploads(): void;
  stop(): void;
}

interface PhotoUploaderOptions {
  api: PhotosApi;
  queue: PhotoQueue;
  files: PhotoFiles;
  /** False while a queued change must reach the server before the visit can take photos. */
  isVisitReady(visitId: string): boolean;
  onUpload(): void;
}

/** Uploads one photo at a time, apart from the sync loop, so that no record waits for a photo. */
export function createPhotoUploader(options: PhotoUploaderOptions): PhotoUploader {
  const { api, queue, files, isVisitReady, onUpload } = options;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failedPassCount = 0;
  let isRunning = false;
  let isPassRequested = false;
  let isStopped = false;

  const findPhoto = (photoId: string) => queue.store.getState().photos.find(({ id }) => id === photoId);

  async function sendPhoto({ id, visitId }: QueuedPhoto): Promise<void> {
    const file = await files.readPhoto(id);
    if (!file) throw new ApiError(422, { code: 'photo_file_missing', detail: `photo ${id} has no file` });
    await api.uploadPhoto(visitId, id, file);
    if (isStopped) return;
    // The user may have deleted the photo during its upload.
    await (findPhoto(id) ? queue.patchPhoto(id, { status: 'uploaded' }) : api.deletePhoto(visitId, id));
    onUpload();
  }

  async function recordFailure(photo: QueuedPhoto, error: unknown): Promise<void> {
    const isServerError = hasStatus(error, 500);
    if (isStopped || !(isServerError || isRefusal(error))) return;
    const serverErrorCount = photo.serverErrorCount + Number(isServerError);
    const isBlocked = !isServerError || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    const refusal = { status: error.status, body: error.body };
    await queue.patchPhoto(photo.id, isBlocked ? { status: 'blocked', refusal } : { serverErrorCount });
  }

  function isSendable(photoId: string): boolean {
    const photo = findPhoto(photoId);
    return !isStopped && photo?.status === 'pending' && isVisitReady(photo.visitId);
  }

  /** Try each photo once, so that one that keeps failing holds up no other. */
  async function runPass(): Promise<void> {
    for (const photo of queue.store.getState().photos) {
      if (isSendable(photo.id)) await sendPhoto(photo).catch((error: unknown) => recordFailure(photo, error));
    }
  }

  async function runPasses(): Promise<void> {
    isRunning = true;
    while (isPassRequested) {
      isPassRequested = false;
      // A failed storage write leaves the photo pending, and the retry below sends it again.
      await runPass().catch(() => undefined);
    }
    isRunning = false;
    if (queue.store.getState().photos.some(({ id }) => isSendable(id))) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failedPassCount++, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestUploads, delayMs);
    } else {
      failedPassCount = 0;
    }
  }

  function requestUploads(): void {
    clearTimeout(retryTimer);
    isPassRequested = true;
    if (!isRunning) void runPasses();
  }

  return {
    requestUploads,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

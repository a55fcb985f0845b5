import { randomUUID } from 'node:crypto';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createMemoryPhotoFiles } from '@/dev/testing/memoryPhotoFiles';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { ApiError, createConnectionError } from '@/services/api/ApiError';
import type { CrmApi } from '@/services/api/CrmApi';
import type { Activity } from '@/services/api/types';
import { buildCreateRequest, buildUpdateRequest } from '@/services/sync/changeRequests';
import { openWorkspace, type Workspace } from '@/stores/workspace';

const LONGEST_BACKOFF_MS = 300_000;

let team: ReturnType<typeof createFakeCompany>;
let visit: Activity;
let workspace: Workspace;
let filesById: Map<string, Blob>;
let uploadPhoto: jest.MockedFunction<CrmApi['uploadPhoto']>;

beforeEach(async () => {
  jest.useFakeTimers();
  team = createFakeCompany();
  const { api } = team.rep;
  visit = await api.createRecord('activities', { type: 'visit', subject: 'Site survey' });
  filesById = new Map();
  uploadPhoto = jest.fn(api.uploadPhoto);
  const services = {
    storage: createMemoryStorage(),
    createId: randomUUID,
    photoFiles: createMemoryPhotoFiles(filesById),
  };
  workspace = await openWorkspace(services, { ...api, uploadPhoto }, await api.getProfile());
});

afterEach(() => workspace.close());

const getQueuedPhotos = () => workspace.photos.store.getState().photos;
const getServerVisit = (id = visit.id) => team.server.tables.activities.get(id);

async function addPhoto(target: { id: string; subject: string } = visit): Promise<void> {
  await workspace.photos.addPhoto(target, 'file:///photo.jpg');
  workspace.photos.requestUploads();
  await jest.advanceTimersByTimeAsync(0);
}

test('the phone deletes its copy once a pull has brought the photo', async () => {
  await addPhoto();

  expect(workspace.records.getState().tables.activities.get(visit.id)?.photoUrls).toHaveLength(1);
  expect([getQueuedPhotos(), filesById.size]).toEqual([[], 0]);
});

test('an upload that hangs delays no record', async () => {
  uploadPhoto.mockImplementation(() => new Promise(() => undefined));
  await addPhoto();

  await workspace.queue.enqueue([buildUpdateRequest('activities', visit, { notes: 'Gate 2' })]);
  await workspace.sync.syncNow();

  expect(getServerVisit()).toMatchObject({ notes: 'Gate 2', photoUrls: [] });
});

test('a photo that keeps timing out delays no other photo', async () => {
  uploadPhoto.mockRejectedValue(createConnectionError('timeout'));
  await addPhoto();
  const [failingPhoto] = getQueuedPhotos();
  uploadPhoto.mockImplementation((visitId, photoId, file) =>
    photoId === failingPhoto.id
      ? Promise.reject(createConnectionError('timeout'))
      : team.rep.api.uploadPhoto(visitId, photoId, file),
  );

  await addPhoto();

  expect(getServerVisit()?.photoUrls).toHaveLength(1);
  expect(getQueuedPhotos()).toMatchObject([{ id: failingPhoto.id, status: 'pending' }]);
});

test('a lost response stores the photo once', async () => {
  uploadPhoto.mockImplementationOnce(async (...uploadArguments) => {
    await team.rep.api.uploadPhoto(...uploadArguments);
    throw createConnectionError('network_error');
  });

  await addPhoto();
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(uploadPhoto).toHaveBeenCalledTimes(2);
  expect(getServerVisit()?.photoUrls).toHaveLength(1);
});

test('a photo waits for the creation of its visit', async () => {
  const newVisit = { id: randomUUID(), subject: 'Depot' };
  await workspace.queue.enqueue([
    buildCreateRequest('activities', newVisit.id, { ...newVisit, type: 'visit' }),
  ]);

  await addPhoto(newVisit);
  expect(uploadPhoto).not.toHaveBeenCalled();

  await workspace.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  expect(getServerVisit(newVisit.id)?.photoUrls).toHaveLength(1);
});

test('the fifth server error blocks a photo and keeps its file', async () => {
  uploadPhoto.mockRejectedValue(new ApiError(500, { code: 'internal_error', detail: 'failed' }));

  await addPhoto();
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(uploadPhoto).toHaveBeenCalledTimes(5);
  expect([getQueuedPhotos()[0].status, filesById.size]).toEqual(['blocked', 1]);
});

test('a photo whose file is gone is blocked', async () => {
  await workspace.photos.addPhoto(visit, 'file:///photo.jpg');
  filesById.clear();

  await workspace.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(getQueuedPhotos()).toMatchObject([{ refusal: { body: { code: 'photo_file_missing' } } }]);
});

test('a photo that is deleted during its upload is deleted on the server too', async () => {
  uploadPhoto.mockImplementation(async (...uploadArguments) => {
    await workspace.photos.removePhotos(() => true);
    return team.rep.api.uploadPhoto(...uploadArguments);
  });

  await addPhoto();

  expect(uploadPhoto).toHaveBeenCalledTimes(1);
  expect(getServerVisit()?.photoUrls).toEqual([]);
});

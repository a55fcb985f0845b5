import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { nativePhotoPicker } from '../photoPicker';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///a.jpg' }] };
const CANCELLED = { canceled: true, assets: null };

function mockResult(nativeFunction: unknown, value: unknown): void {
  (nativeFunction as jest.Mock).mockResolvedValue(value);
}

afterEach(() => jest.resetAllMocks());

test('a camera that is denied for good is not opened', async () => {
  mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: false, canAskAgain: false });

  await expect(nativePhotoPicker.pickPhotos('camera', 10)).resolves.toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

describe('with the camera permission', () => {
  beforeEach(() => mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: true }));

  test.each([
    [PICKED, ['file:///a.jpg']],
    [CANCELLED, []],
  ])('the result %j returns %j', async (result, expectedUris) => {
    mockResult(ImagePicker.launchCameraAsync, result);

    await expect(nativePhotoPicker.pickPhotos('camera', 10)).resolves.toEqual(expectedUris);
  });

  test("a refusal of Android 9's storage permission is a denial", async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(nativePhotoPicker.pickPhotos('camera', 10)).resolves.toBe('denied');
  });

  test('any other failure rejects', async () => {
    const error = new Error('no camera app');
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);

    await expect(nativePhotoPicker.pickPhotos('camera', 10)).rejects.toBe(error);
  });
});

test.each([
  [{ status: 'undetermined' }, ['file:///a.jpg']],
  [{ status: 'granted', accessPrivileges: 'limited' }, ['file:///a.jpg']],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('with the library permission %j, picking returns %j', async (permission, expectedResult) => {
  mockResult(ImagePicker.getMediaLibraryPermissionsAsync, permission);
  mockResult(ImagePicker.launchImageLibraryAsync, PICKED);

  await expect(nativePhotoPicker.pickPhotos('library', 3)).resolves.toEqual(expectedResult);
});

test('a cancelled library picker returns no photo', async () => {
  mockResult(ImagePicker.getMediaLibraryPermissionsAsync, { status: 'granted' });
  mockResult(ImagePicker.launchImageLibraryAsync, CANCELLED);

  await expect(nativePhotoPicker.pickPhotos('library', 3)).resolves.toEqual([]);
});

test.each([
  [PICKED, ['file:///a.jpg']],
  [{ code: 'ERR_FAILED', message: 'failed' }, []],
  [null, []],
])('the pending result %j recovers %j', async (pendingResult, expectedUris) => {
  mockResult(ImagePicker.getPendingResultAsync, pendingResult);

  await expect(nativePhotoPicker.recoverPickedPhotos()).resolves.toEqual(expectedUris);
});

test.each([true, false])('a photo is saved to the library only when allowed (%s)', async (granted) => {
  mockResult(MediaLibrary.requestPermissionsAsync, { granted });

  await nativePhotoPicker.saveToLibrary('file:///a.jpg');

  expect(MediaLibrary.Asset.create).toHaveBeenCalledTimes(Number(granted));
});

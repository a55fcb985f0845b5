import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import { nativeLocation } from '../location';
import { nativePhotoPicker } from '../photoPicker';
import { selectPositionMap } from '../positionMap';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));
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

function resolveWith(nativeFunction: unknown, value: unknown): void {
  (nativeFunction as jest.Mock).mockResolvedValue(value);
}

afterEach(() => jest.resetAllMocks());

test('a denied camera is not opened', async () => {
  resolveWith(ImagePicker.requestCameraPermissionsAsync, { granted: false });

  await expect(nativePhotoPicker.pickPhotos('camera', 10)).resolves.toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a cancelled camera returns no photo', async () => {
  resolveWith(ImagePicker.requestCameraPermissionsAsync, { granted: true });
  resolveWith(ImagePicker.launchCameraAsync, { canceled: true, assets: null });

  await expect(nativePhotoPicker.pickPhotos('camera', 10)).resolves.toEqual([]);
});

test.each([
  ['undetermined', ['file:///a.jpg']],
  ['denied', 'denied'],
])('with the library permission %s, picking returns %j', async (status, expectedResult) => {
  resolveWith(ImagePicker.getMediaLibraryPermissionsAsync, { status });
  resolveWith(ImagePicker.launchImageLibraryAsync, PICKED);

  await expect(nativePhotoPicker.pickPhotos('library', 3)).resolves.toEqual(expectedResult);
});

test.each([
  [PICKED, ['file:///a.jpg']],
  [{ code: 'ERR_FAILED', message: 'failed' }, []],
  [null, []],
])('the pending result %j recovers %j', async (pendingResult, expectedUris) => {
  resolveWith(ImagePicker.getPendingResultAsync, pendingResult);

  await expect(nativePhotoPicker.recoverPickedPhotos()).resolves.toEqual(expectedUris);
});

test.each([true, false])('a photo is saved to the library only when allowed (%s)', async (granted) => {
  resolveWith(MediaLibrary.requestPermissionsAsync, { granted });

  await nativePhotoPicker.saveToLibrary('file:///a.jpg');

  expect(MediaLibrary.Asset.create).toHaveBeenCalledTimes(Number(granted));
});

test('only Android needs a Google key to show the map', () => {
  expect(selectPositionMap(true)).not.toBeNull();
  expect(selectPositionMap(false) === null).toBe(Platform.OS === 'android');
});

test.each([
  [{ granted: false, canAskAgain: false }, false],
  [{ granted: true, android: { accuracy: 'coarse' } }, true],
])('the location permission %j allows a check-in position: %j', async (response, isAllowed) => {
  resolveWith(Location.requestForegroundPermissionsAsync, response);

  await expect(nativeLocation.requestPermission()).resolves.toBe(isAllowed);
});

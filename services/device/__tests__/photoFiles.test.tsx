import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { clearCachedFiles } from '../cachedFiles';
import { nativePhotoFiles } from '../photoFiles';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///picked.heic';

function createCachedFile(directoryName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'file');
  file.write('content');
  return file;
}

const image = {
  width: 3000,
  height: 4000,
  saveAsync: jest.fn(async () => ({ uri: createCachedFile('ImageManipulator').uri })),
  release: jest.fn(),
};
const context = {
  renderAsync: jest.fn(async () => image),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  await nativePhotoFiles.deletePhoto('p1');
});

test('a photo is stored as a JPEG whose longer edge is 1600 pixels', async () => {
  await nativePhotoFiles.storePhoto('p1', PICKED_URI);

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('storing a photo releases both bitmaps', async () => {
  await nativePhotoFiles.storePhoto('p1', PICKED_URI);

  expect(image.release).toHaveBeenCalledTimes(2);
});

test('a stored photo outlives the cache', async () => {
  await nativePhotoFiles.storePhoto('p1', PICKED_URI);

  Paths.cache.list().forEach((entry) => entry.delete());

  await expect((await nativePhotoFiles.readPhoto('p1'))?.text()).resolves.toBe('content');
});

test('a deleted photo reads as null', async () => {
  await nativePhotoFiles.storePhoto('p1', PICKED_URI);

  await nativePhotoFiles.deletePhoto('p1');

  await expect(nativePhotoFiles.readPhoto('p1')).resolves.toBeNull();
});

test.each([
  ['exports', false],
  ['ImagePicker', false],
  ['DocumentPicker', false],
  ['fonts', true],
])('after the cached files are cleared, a file in %s exists: %j', async (directoryName, isKept) => {
  const file = createCachedFile(directoryName);

  await clearCachedFiles();

  expect(file.exists).toBe(isKept);
});

test('clearing the cached files erases the downloaded photos', async () => {
  await clearCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const EXPORT_DIRECTORY_NAME = 'exports';
// The libraries of these names copy their results to the cache directory, and never delete them.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export async function clearCachedFiles(): Promise<void> {
  [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].forEach(deleteCacheDirectory);
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

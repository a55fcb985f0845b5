import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { computeUploadSize } from '@/utils/photos';

const JPEG_QUALITY = 0.75;

/** Resolves with the address of a temporary JPEG. */
export async function resizePhoto(pickedUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(pickedUri);
  // The picker's own dimensions can be zero, or ignore the orientation.
  const original = await context.renderAsync();
  const resized = await context.resize(computeUploadSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return uri;
}

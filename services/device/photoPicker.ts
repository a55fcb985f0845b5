import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoPicker {
  /** Resolves with temporary addresses, and with none when the user cancels. */
  pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<string[] | 'denied'>;
  /** What the picker returned after Android had killed the app behind it. */
  recoverPickedPhotos(): Promise<string[]>;
  /** Does nothing when the user does not allow it. */
  saveToLibrary(uri: string): Promise<void>;
}

function getUris({ assets }: ImagePickerResult): string[] {
  return (assets ?? []).map((asset) => asset.uri);
}

async function takePhoto(): Promise<string[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return launchCameraAsync({ mediaTypes: 'images' }).then(getUris, (error: { code?: string }) => {
    // Up to Android 9, the camera also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  });
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(origin, maxCount) {
    if (origin === 'camera') return takePhoto();
    // The system's picker needs no permission, so none is requested. A refusal is still respected.
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return 'denied';
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return getUris(await launchImageLibraryAsync({ mediaTypes: 'images', ...options }));
  },
  async recoverPickedPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
  async saveToLibrary(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (granted) await Asset.create(uri);
  },
};

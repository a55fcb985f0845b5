import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface Position {
  latitude: number;
  longitude: number;
  /** In metres. */
  accuracy: number | null;
}

export interface DeviceLocation {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Rejects while location services are off, and may never settle indoors. */
  getPosition(): Promise<Position>;
}

async function hasPermission(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

export const nativeLocation: DeviceLocation = {
  hasPermission,
  // Android would answer each request after an approximate grant with a prompt for the precise location.
  requestPermission: async () =>
    (await hasPermission()) || (await requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { latitude: coords.latitude, longitude: coords.longitude, accuracy: coords.accuracy };
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';

export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Leaves out keys that have no value. */
  getEntries(keys: readonly string[]): Promise<StorageEntry[]>;
  /** Not atomic on iOS: a crash can leave some of the entries written. */
  setEntries(entries: StorageEntry[]): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}

// AsyncStorage rejects an empty list.
export const nativeStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getEntries(keys) {
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return entries.filter((entry): entry is StorageEntry => entry[1] !== null);
  },
  async setEntries(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeKeys(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

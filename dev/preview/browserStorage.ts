import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, StorageEntry } from '@/services/device/storage';
import type { TokenStorage } from '@/services/device/tokenStorage';

const TOKEN_KEY = 'quotaline.token';

// IndexedDB, because localStorage cannot hold a full working set.
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getEntries(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys
      .map((key, index) => [key, values[index]])
      .filter((entry): entry is StorageEntry => entry[1] !== undefined);
  },
  setEntries: (entries) => setMany(entries),
  removeKeys: (removedKeys) => delMany([...removedKeys]),
};

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

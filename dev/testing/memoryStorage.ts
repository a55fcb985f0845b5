import type { KeyValueStorage } from '@/services/device/storage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const entries = new Map<string, string>();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    async getEntries(keys) {
      const requestedKeys = new Set(keys);
      return [...entries].filter(([key]) => requestedKeys.has(key));
    },
    setEntries: async (newEntries) => newEntries.forEach(([key, value]) => entries.set(key, value)),
    removeKeys: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

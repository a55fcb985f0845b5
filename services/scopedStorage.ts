import type { KeyValueStorage, StorageEntry } from './device/storage';

/** A view of `storage` that holds only the keys under `prefix`, without that prefix. */
export function createScopedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string) => `${prefix}:${key}`;
  const removePrefix = (key: string) => key.slice(prefix.length + 1);
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(addPrefix(''))).map(removePrefix),
    getEntries: async (keys) =>
      (await storage.getEntries(keys.map(addPrefix))).map(([key, value]) => [removePrefix(key), value]),
    setEntries: (entries) => storage.setEntries(entries.map(([key, value]) => [addPrefix(key), value])),
    removeKeys: (keys) => storage.removeKeys(keys.map(addPrefix)),
  };
}

export async function readAllEntries(storage: KeyValueStorage): Promise<StorageEntry[]> {
  return storage.getEntries(await storage.getAllKeys());
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.removeKeys(await storage.getAllKeys());
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const [entry] = await storage.getEntries([key]);
  return entry ? (JSON.parse(entry[1]) as Value) : null;
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setEntries([[key, JSON.stringify(value)]]);
}

import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one kind of the provider's records. The built-in store evicts live sign-ins past 1,000 entries. */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  const findBy = (field: 'uid' | 'userCode', value: string) =>
    [...payloads.values()].find((payload) => payload[field] === value);
  return {
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => findBy('uid', uid),
    findByUserCode: async (userCode) => findBy('userCode', userCode),
    async upsert(id, payload) {
      payloads.set(id, payload);
    },
    async consume(id) {
      payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) });
    },
    async destroy(id) {
      payloads.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}

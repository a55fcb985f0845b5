/** The last dialled call is stored until it is logged or skipped, because the system may end the app meanwhile. */
import type { KeyValueStorage } from './device/storage';
import { readJson, writeJson } from './scopedStorage';

const STORAGE_KEY = 'dialed-call';
const MAX_AGE_MS = 12 * 60 * 60 * 1000;

/** Whom a follow-up was with, and the records that it is logged on. */
export interface FollowUpTarget {
  name: string;
  /** The person's company, or the opportunity's title. */
  description?: string;
  leadId?: string;
  customerId?: string;
  opportunityId?: string;
}

export interface DialedCall extends FollowUpTarget {
  dialedAt: string;
}

export function storeDialedCall(storage: KeyValueStorage, target: FollowUpTarget): Promise<void> {
  return writeJson(storage, STORAGE_KEY, { ...target, dialedAt: new Date().toISOString() });
}

export async function readDialedCall(storage: KeyValueStorage): Promise<DialedCall | null> {
  const call = await readJson<DialedCall>(storage, STORAGE_KEY);
  return call && Date.now() - Date.parse(call.dialedAt) < MAX_AGE_MS ? call : null;
}

export function clearDialedCall(storage: KeyValueStorage): Promise<void> {
  return storage.removeKeys([STORAGE_KEY]);
}

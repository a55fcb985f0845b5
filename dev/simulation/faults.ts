/** Wraps one app process's storage and API, so that a scheduled fault strikes a later operation. */
import { ApiError, createConnectionError } from '@/services/api/ApiError';
import type { CrmApi } from '@/services/api/CrmApi';
import type { KeyValueStorage } from '@/services/device/storage';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'unauthorized',
  'serverError',
  'reset',
] as const;
export const STORAGE_FAULTS = ['crash', 'storageFull'] as const;

type FaultKind = (typeof NETWORK_FAULTS)[number] | (typeof STORAGE_FAULTS)[number];

export interface Fault {
  kind: FaultKind;
  /** The number of operations that succeed first. */
  delay: number;
  /** Which entries of an interrupted storage write are written, one bit each. */
  writtenMask: number;
}

export class FaultInjector {
  faults: Fault[] = [];
  hasCrashed = false;

  private takeFault(kinds: readonly FaultKind[]): Fault | undefined {
    const fault = this.faults.find(({ kind }) => kinds.includes(kind));
    if (!fault || fault.delay-- > 0) return undefined;
    this.faults = this.faults.filter((otherFault) => otherFault !== fault);
    return fault;
  }

  private async writeItems<Item>(
    items: readonly Item[],
    write: (items: Item[]) => Promise<void>,
  ): Promise<void> {
    if (this.hasCrashed) throw new Error('the process has crashed');
    const fault = this.takeFault(STORAGE_FAULTS);
    if (!fault) return write([...items]);
    this.hasCrashed = fault.kind === 'crash';
    await write(items.filter((_item, index) => fault.writtenMask & (1 << (index % 8))));
    throw new Error(`storage fault: ${fault.kind}`);
  }

  private async send<Result>(request: (isReset: boolean) => Promise<Result>): Promise<Result> {
    const kind = this.takeFault(NETWORK_FAULTS)?.kind;
    if (this.hasCrashed || kind === 'lostRequest') throw createConnectionError('network_error');
    if (kind === 'unauthorized') throw new ApiError(401, { code: 'unauthenticated', detail: 'injected' });
    if (kind === 'serverError') throw new ApiError(500, { code: 'internal_error', detail: 'injected' });
    const response = request(kind === 'reset');
    if (kind !== 'lostResponse') return response;
    await response.catch(() => undefined);
    throw createConnectionError('timeout');
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      setEntries: (entries) => this.writeItems(entries, storage.setEntries),
      removeKeys: (keys) => this.writeItems(keys, storage.removeKeys),
    };
  }

  wrapApi(api: CrmApi): CrmApi {
    return {
      ...api,
      pullChanges: (cursor, mode) =>
        this.send((isReset) => api.pullChanges(isReset ? 'expired' : cursor, mode)),
      createRecord: (entity, body, key) => this.send(() => api.createRecord(entity, body, key)),
      updateRecord: (entity, id, body, key) => this.send(() => api.updateRecord(entity, id, body, key)),
    };
  }
}

import { replaceEqualDeep } from '@tanstack/react-query';

import type { AnyRecord, Company, EntityName, User } from '../api/types';
import { applyPendingChange } from './applyPendingChange';
import type { PendingChange } from './pendingChange';
import { createTablesDraft, ENTITY_NAMES, type Tables, type TablesDraft } from './tables';

/** Records that an open screen fetched because the cache lacks them. They are never stored. */
export interface FetchedRecords {
  entity: EntityName;
  records: readonly AnyRecord[];
}

interface OverlayInput {
  cachedTables: Tables;
  fetchedRecords: Iterable<FetchedRecords>;
  changes: readonly PendingChange[];
  user: User;
  company: Company;
}

function addFetchedRecords(draft: TablesDraft, fetchedRecords: Iterable<FetchedRecords>): void {
  for (const { entity, records } of fetchedRecords) {
    for (const record of records) {
      if (!draft.get(entity, record.id)) draft.put(entity, record);
    }
  }
}

/** What the screens show: the newest known server copies, with the queued changes applied over them. */
export function buildVisibleTables({
  cachedTables,
  fetchedRecords,
  changes,
  user,
  company,
}: OverlayInput): Tables {
  const draft = createTablesDraft(cachedTables);
  addFetchedRecords(draft, fetchedRecords);
  const idsWithQueuedChange = new Set<string>();

  for (const change of changes) {
    const { entity, recordId, serverRecord } = change;
    const context = {
      draft,
      user,
      company,
      occurredAt: String(change.payload.occurredAt ?? change.createdAt),
    };
    const knownVersion = draft.get(entity, recordId)?.version;

    if (change.status === 'acknowledged') {
      if (serverRecord && serverRecord.version <= (knownVersion ?? 0)) continue;
      applyPendingChange(change, context);
      if (serverRecord) draft.put(entity, serverRecord);
      continue;
    }
    if (!idsWithQueuedChange.has(recordId)) {
      idsWithQueuedChange.add(recordId);
      if (serverRecord && serverRecord.version > (knownVersion ?? Infinity)) draft.put(entity, serverRecord);
      // An edit made now builds on the queued change, so it must share that change's version.
      draft.patch(entity, recordId, { version: change.baseVersion });
    }
    // A record whose deletion was refused stays visible, so that its banner can be reached.
    if (change.op !== 'delete' || change.status !== 'blocked') applyPendingChange(change, context);
  }
  return draft.getTables();
}

/** Keep the identity of each record and table that did not change, so that only changed rows render. */
export function reuseUnchangedRecords(previousTables: Tables, nextTables: Tables): Tables {
  const tables: Record<EntityName, ReadonlyMap<string, AnyRecord>> = { ...nextTables };
  for (const entity of ENTITY_NAMES) {
    const previousTable = previousTables[entity];
    const isFirstLoad = previousTable.size === 0 && nextTables[entity].size > 0;
    if (isFirstLoad || previousTable === nextTables[entity]) continue;
    const table = new Map<string, AnyRecord>();
    let isEqual = previousTable.size === nextTables[entity].size;
    for (const [id, record] of nextTables[entity]) {
      const previousRecord = previousTable.get(id);
      const keptRecord = previousRecord ? replaceEqualDeep(previousRecord, record) : record;
      isEqual &&= keptRecord === previousRecord;
      table.set(id, keptRecord);
    }
    tables[entity] = isEqual ? previousTable : table;
  }
  return tables as Tables;
}

import type { AnyRecord, EntityName, PullMode, SyncPage } from '@/services/api/types';
import { ENTITY_NAMES, type Tables } from '@/services/sync/tables';

import type { FakeRequest } from './FakeRequest';
import { listReadable } from './visibility';

const OWNED_ENTITIES = ['customers', 'leads', 'opportunities', 'activities'] as const;

interface Entry {
  entity: EntityName;
  record: AnyRecord;
}

/** Records are immutable, so identity stands in for `updated_at`. */
interface Manifest {
  entries: Map<string, Entry>;
  /** The server's records when the manifest was stored. Null for a page that had `hasMore`. */
  tables: Tables | null;
}

export interface PullState {
  manifests: Map<string, Manifest>;
  pageSize: number;
  /** Lower an entity's limit to truncate its working set. */
  workingSetLimits: Partial<Record<EntityName, number>>;
}

function mapEntities<Value>(getValue: (entity: EntityName) => Value): Record<EntityName, Value> {
  return Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, getValue(entity)])) as Record<
    EntityName,
    Value
  >;
}

export function pullPage(
  request: FakeRequest,
  state: PullState,
  cursor: string | null,
  mode: PullMode = 'complete',
): SyncPage {
  const knownManifest = cursor?.startsWith(request.user.id) ? state.manifests.get(cursor) : undefined;
  const entries = new Map(knownManifest?.entries);
  // A recent pull sees only the records that differ from these tables, and removes none.
  const previousTables = mode === 'recent' ? knownManifest?.tables : null;
  const readableRecords = mapEntities((entity) => listReadable(request, entity));
  const workingSet = ENTITY_NAMES.flatMap((entity) =>
    readableRecords[entity].slice(0, state.workingSetLimits[entity]).map((record) => ({ entity, record })),
  );
  const currentIds = new Set(workingSet.map(({ record }) => record.id));
  const changed = workingSet.filter(
    ({ entity, record }) =>
      entries.get(record.id)?.record !== record && previousTables?.[entity].get(record.id) !== record,
  );
  const sent = changed.slice(0, state.pageSize);
  const removed = previousTables
    ? []
    : [...entries.values()].filter(({ record }) => !currentIds.has(record.id));
  sent.forEach((entry) => entries.set(entry.record.id, entry));
  removed.forEach(({ record }) => entries.delete(record.id));

  const hasMore = changed.length > sent.length;
  const isUnchanged = knownManifest !== undefined && sent.length + removed.length === 0;
  const nextCursor = isUnchanged && cursor ? cursor : `${request.user.id}:${request.createId()}`;
  if (!isUnchanged)
    state.manifests.set(nextCursor, { entries, tables: hasMore ? null : request.draft.getTables() });
  const pickRecords = (pageEntries: Entry[], entity: EntityName) =>
    pageEntries.filter((entry) => entry.entity === entity).map(({ record }) => record);
  const getOmittedRecords = (entity: EntityName) =>
    readableRecords[entity].slice(state.workingSetLimits[entity] ?? Infinity);
  return {
    cursor: nextCursor,
    isReset: knownManifest === undefined,
    hasMore,
    changedRecords: mapEntities((entity) => pickRecords(sent, entity)) as SyncPage['changedRecords'],
    removedIds: mapEntities((entity) => pickRecords(removed, entity).map(({ id }) => id)),
    truncatedEntities: ENTITY_NAMES.filter((entity) => getOmittedRecords(entity).length > 0),
    truncatedOwnEntities: OWNED_ENTITIES.filter((entity) =>
      getOmittedRecords(entity).some((record) => 'ownerId' in record && record.ownerId === request.user.id),
    ),
  };
}

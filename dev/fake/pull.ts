import type { AnyRecord, EntityName, SyncPage } from '@/services/api/types';
import { ENTITY_NAMES } from '@/services/sync/tables';

import type { FakeRequest } from './FakeRequest';
import { listReadable } from './visibility';

/** Records are immutable, so identity stands in for `updated_at`. */
type Manifest = Map<string, { entity: EntityName; record: AnyRecord }>;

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

export function pullPage(request: FakeRequest, state: PullState, cursor: string | null): SyncPage {
  const knownManifest = cursor?.startsWith(request.user.id) ? state.manifests.get(cursor) : undefined;
  const nextManifest: Manifest = new Map(knownManifest);
  const readableRecords = mapEntities((entity) => listReadable(request, entity));
  const workingSet = ENTITY_NAMES.flatMap((entity) =>
    readableRecords[entity].slice(0, state.workingSetLimits[entity]).map((record) => ({ entity, record })),
  );
  const currentIds = new Set(workingSet.map(({ record }) => record.id));
  const changed = workingSet.filter(({ record }) => nextManifest.get(record.id)?.record !== record);
  const sent = changed.slice(0, state.pageSize);
  const removed = [...nextManifest.values()].filter(({ record }) => !currentIds.has(record.id));
  sent.forEach((entry) => nextManifest.set(entry.record.id, entry));
  removed.forEach(({ record }) => nextManifest.delete(record.id));

  const isUnchanged = knownManifest !== undefined && sent.length + removed.length === 0;
  const nextCursor = isUnchanged && cursor ? cursor : `${request.user.id}:${request.createId()}`;
  state.manifests.set(nextCursor, nextManifest);
  const pickRecords = (entries: typeof sent, entity: EntityName) =>
    entries.filter((entry) => entry.entity === entity).map(({ record }) => record);
  return {
    cursor: nextCursor,
    isReset: knownManifest === undefined,
    hasMore: changed.length > sent.length,
    changedRecords: mapEntities((entity) => pickRecords(sent, entity)) as SyncPage['changedRecords'],
    removedIds: mapEntities((entity) => pickRecords(removed, entity).map(({ id }) => id)),
    truncatedEntities: ENTITY_NAMES.filter(
      (entity) => readableRecords[entity].length > (state.workingSetLimits[entity] ?? Infinity),
    ),
  };
}

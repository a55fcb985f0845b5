import type { AnyRecord, EntityName, RecordOf } from '../api/types';

export type Table<E extends EntityName> = ReadonlyMap<string, RecordOf<E>>;
export type Tables = { readonly [E in EntityName]: Table<E> };

export const EMPTY_TABLES: Tables = {
  companies: new Map(),
  users: new Map(),
  territories: new Map(),
  stages: new Map(),
  products: new Map(),
  targets: new Map(),
  customers: new Map(),
  contacts: new Map(),
  documents: new Map(),
  leads: new Map(),
  opportunities: new Map(),
  stageChanges: new Map(),
  activities: new Map(),
  comments: new Map(),
  notifications: new Map(),
};

export const ENTITY_NAMES = Object.keys(EMPTY_TABLES) as EntityName[];

/** Copy-on-write edits of Tables: a table that is not written keeps its identity. */
export interface TablesDraft {
  get<E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined;
  list<E extends EntityName>(entity: E): RecordOf<E>[];
  put<E extends EntityName>(entity: E, record: RecordOf<E>): void;
  /** Merge `values` into a record. Does nothing when the record is absent. */
  patch<E extends EntityName>(entity: E, id: string | null | undefined, values: Partial<RecordOf<E>>): void;
  remove(entity: EntityName, id: string): void;
  getTables(): Tables;
}

export function createTablesDraft(baseTables: Tables): TablesDraft {
  const tables: Record<EntityName, ReadonlyMap<string, AnyRecord>> = { ...baseTables };

  function getWritableTable(entity: EntityName): Map<string, AnyRecord> {
    if (tables[entity] === baseTables[entity]) tables[entity] = new Map(tables[entity]);
    return tables[entity] as Map<string, AnyRecord>;
  }

  const draft: TablesDraft = {
    get: (entity, id) => (id ? tables[entity].get(id) : undefined),
    list: (entity) => [...tables[entity].values()],
    put: (entity, record) => void getWritableTable(entity).set(record.id, record),
    patch(entity, id, values) {
      const record = draft.get(entity, id);
      if (record) draft.put(entity, { ...record, ...values });
    },
    remove: (entity, id) => void getWritableTable(entity).delete(id),
    getTables: () => tables as Tables,
  };
  return draft;
}

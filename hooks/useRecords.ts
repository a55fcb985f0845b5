/** Reads of the records on this phone. None of them waits for the network. */
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Company, EntityName, RecordOf, User } from '@/services/api/types';
import type { Table } from '@/services/sync/tables';
import type { RecordsState } from '@/stores/workspace';
import { computeScope, hasManagerRights, type Scope } from '@/utils/scope';

export function useRecordsState<Value>(selector: (state: RecordsState) => Value): Value {
  return useStore(useWorkspace().records, selector);
}

export function useCurrentUser(): User {
  return useRecordsState((state) => state.user);
}

export function useCompany(): Company {
  return useRecordsState((state) => state.company);
}

export function useHasManagerRights(): boolean {
  return useRecordsState((state) => hasManagerRights(state.user));
}

export function useTable<E extends EntityName>(entity: E): Table<E> {
  return useRecordsState((state) => state.tables[entity]);
}

/** Every record of `entity`, in no order. */
export function useAllRecords<E extends EntityName>(entity: E): RecordOf<E>[] {
  const table = useTable(entity);
  return useMemo(() => [...table.values()], [table]);
}

export function useCachedRecord<E extends EntityName>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  return useRecordsState((state) => (id ? state.tables[entity].get(id) : undefined));
}

export function useUserName(userId: string | null | undefined): string {
  return useCachedRecord('users', userId)?.displayName ?? '';
}

/** True when the server has records of `entity` that the cache lacks. */
export function useIsTruncated(entity: EntityName): boolean {
  return useRecordsState((state) => state.truncatedEntities.includes(entity));
}

/** False until the first pull has arrived. */
export function useHasCache(): boolean {
  return useRecordsState((state) => state.pulledAt !== null);
}

export function useScope(): Scope {
  const [user, territories, users] = useRecordsState(
    useShallow((state) => [state.user, state.tables.territories, state.tables.users] as const),
  );
  return useMemo(
    () => computeScope(user, [...territories.values()], [...users.values()]),
    [user, territories, users],
  );
}

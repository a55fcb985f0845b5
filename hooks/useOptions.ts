/** Choices for pickers and filters. */
import { useMemo } from 'react';

import { compareByName } from '@/utils/sorting';

import { useAllRecords, useScope, useTable } from './useRecords';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

/** The active people in the user's team, by name. */
export function useTeamOptions(): Option[] {
  const users = useAllRecords('users');
  const { teamIds } = useScope();
  return useMemo(
    () =>
      users
        .filter((user) => user.active && teamIds.has(user.id))
        .sort(compareByName('users'))
        .map((user) => ({ value: user.id, label: user.displayName })),
    [users, teamIds],
  );
}

/** The territories within the user's reach, by name, each described by its parent. */
export function useTerritoryOptions(): Option[] {
  const territories = useTable('territories');
  const { territoryIds } = useScope();
  return useMemo(
    () =>
      [...territories.values()]
        .filter((territory) => territoryIds.has(territory.id))
        .sort(compareByName('territories'))
        .map(({ id, name, parentId }) => ({
          value: id,
          label: name,
          description: territories.get(parentId ?? '')?.name,
        })),
    [territories, territoryIds],
  );
}

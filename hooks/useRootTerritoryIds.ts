import { useTerritoryOptions } from './useOptions';
import { useScope, useTable } from './useRecords';

/** The topmost territories within the user's reach, by name. */
export function useRootTerritoryIds(): string[] {
  const territories = useTable('territories');
  const { territoryIds } = useScope();
  return useTerritoryOptions()
    .map(({ value }) => value)
    .filter((id) => !territoryIds.has(territories.get(id)?.parentId ?? ''));
}

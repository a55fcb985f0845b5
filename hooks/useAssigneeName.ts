import { useCachedRecord } from './useRecords';

/** The name of the rep or the territory that has this id. */
export function useAssigneeName(assigneeId: string | null | undefined): string {
  const user = useCachedRecord('users', assigneeId);
  const territory = useCachedRecord('territories', assigneeId);
  return user?.displayName ?? territory?.name ?? '';
}

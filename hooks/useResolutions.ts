import { useWorkspace } from '@/context/WorkspaceContext';
import type { PendingChange } from '@/services/sync/pendingChange';
import { keepMine, retryChange } from '@/services/sync/resolutions';

export interface Resolutions {
  keepMine(conflictGroup: PendingChange[]): Promise<void>;
  retryChange(change: PendingChange): Promise<void>;
  discardChanges(changes: PendingChange[]): Promise<void>;
}

/** The user's decisions about blocked changes. Each is stored, then wakes the sync loop. */
export function useResolutions(): Resolutions {
  const { queue, sync } = useWorkspace();
  const resumeSync = () => void sync.syncNow();
  return {
    keepMine: (conflictGroup) => keepMine(queue, conflictGroup).then(resumeSync),
    retryChange: (change) => retryChange(queue, change.id).then(resumeSync),
    discardChanges: (changes) => queue.removeChanges(changes.map((change) => change.id)).then(resumeSync),
  };
}

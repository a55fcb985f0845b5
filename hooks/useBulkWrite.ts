import { useWorkspace } from '@/context/WorkspaceContext';

import { useDirectWrite, type WriteDirectly } from './useDirectWrite';

/** A direct write of many records. It sends the queue first, because a queued edit of one would conflict. */
export function useBulkWrite(): WriteDirectly {
  const { sync } = useWorkspace();
  const writeDirectly = useDirectWrite();
  return (write) =>
    writeDirectly(async (api) => {
      await sync.syncNow();
      return write(api);
    });
}

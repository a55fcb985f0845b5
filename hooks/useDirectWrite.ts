import { useCallback } from 'react';

import { useAppContext } from '@/context/AppContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createConnectionError, hasStatus } from '@/services/api/ApiError';
import type { CrmApi } from '@/services/api/CrmApi';

export type WriteDirectly = <Result>(write: (api: CrmApi) => Promise<Result>) => Promise<Result>;

/** For writes that are not queued, such as administration. Resolves once the cache shows the result. */
export function useDirectWrite(): WriteDirectly {
  const { api, sync } = useWorkspace();
  const { app } = useAppContext().stores;
  return useCallback(
    async (write) => {
      if (!app.getState().isOnline) throw createConnectionError('offline');
      const result = await write(api).catch(async (error: unknown) => {
        if (hasStatus(error, 404, 409)) await sync.syncNow();
        throw error;
      });
      await sync.syncNow();
      return result;
    },
    [api, sync, app],
  );
}

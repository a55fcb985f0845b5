import { useWorkspace } from '@/context/WorkspaceContext';
import type { Integration, IntegrationFeatures } from '@/services/api/integrationsApi';

import { useDirectWrite, type WriteDirectly } from './useDirectWrite';
import { useFigure, type Figure } from './useFigure';

/** For admins. It holds no secret. */
export function useIntegrations(): Figure<Integration[]> {
  return useFigure('integrations', (api) => api.listIntegrations());
}

/** What is set up, for any role. Undefined until the server has answered once. */
export function useIntegrationFeatures(): IntegrationFeatures | undefined {
  return useFigure('integration-features', (api) => api.getIntegrationFeatures()).data;
}

/** Integrations are not synced records, so no pull reports a change to them. */
export function useIntegrationWrite(): WriteDirectly {
  const writeDirectly = useDirectWrite();
  const { queryClient } = useWorkspace();
  return async (write) => {
    const result = await writeDirectly(write);
    await queryClient.invalidateQueries();
    return result;
  };
}

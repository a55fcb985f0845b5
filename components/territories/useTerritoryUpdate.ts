import { useDirectUpdate } from '@/components/sync/useDirectUpdate';
import type { Territory, UpdatePayload } from '@/services/api/types';

/** What each action's sheet takes. `territory` is the copy that the menu opened with. */
export interface TerritorySheetProps {
  territory: Territory;
  onClose: () => void;
}

export function useTerritoryUpdate(territory: Territory) {
  const { updateDirectly, conflictSheet } = useDirectUpdate();
  const updateTerritory = (changes: UpdatePayload<'territories'>) =>
    updateDirectly(territory.version, (api, version) =>
      api.updateRecord('territories', territory.id, { ...changes, version }),
    );
  return { updateTerritory, conflictSheet };
}

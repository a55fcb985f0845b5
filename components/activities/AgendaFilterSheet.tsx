import { useTranslation } from 'react-i18next';

import { FilterSheet } from '@/components/common/FilterSheet';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Select } from '@/components/form/Select';
import { useActivityOptions } from '@/hooks/useActivityOptions';
import { WHOLE_TEAM, type AgendaFilters } from '@/hooks/useAgenda';
import { useTeamOptions } from '@/hooks/useOptions';
import { useCurrentUser, useUserName } from '@/hooks/useRecords';
import type { RouteFilters } from '@/hooks/useRouteFilters';
import { hasManagerRights } from '@/utils/scope';

type AgendaFilterSheetProps = RouteFilters<AgendaFilters> & { onClose: () => void };

export function AgendaFilterSheet({ filters, changeFilters, clearFilters, onClose }: AgendaFilterSheetProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { typeOptions } = useActivityOptions();
  const ownerOptions = [{ value: WHOLE_TEAM, label: t('activities.wholeTeam') }, ...useTeamOptions()];
  const ownerName = useUserName(filters.ownerId);
  return (
    <FilterSheet onClear={clearFilters} onClose={onClose}>
      <ChoiceChips
        label={t('fields.type')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => changeFilters({ type })}
        isClearable
      />
      {hasManagerRights(user) && (
        <Select
          label={t('fields.ownerId')}
          options={ownerOptions}
          fallbackLabel={ownerName}
          value={filters.ownerId ?? user.id}
          onChange={(ownerId) => changeFilters({ ownerId: ownerId === user.id ? null : ownerId })}
        />
      )}
    </FilterSheet>
  );
}

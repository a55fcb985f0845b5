import { useTranslation } from 'react-i18next';

import { FilterSheet } from '@/components/common/FilterSheet';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Select } from '@/components/form/Select';
import { NO_TERRITORY, type CustomerFilters } from '@/hooks/useCustomerList';
import { useLifecycleOptions } from '@/hooks/useLifecycleOptions';
import { useTerritoryOptions } from '@/hooks/useOptions';
import { useAllRecords } from '@/hooks/useRecords';
import type { RouteFilters } from '@/hooks/useRouteFilters';
import { compareByName } from '@/utils/sorting';

export function CustomerFilterSheet({
  filters,
  changeFilters,
  clearFilters,
  onClose,
}: RouteFilters<CustomerFilters> & { onClose: () => void }) {
  const { t } = useTranslation();
  // A rep also sees colleagues' customers, so every active user is a possible owner.
  const owners = useAllRecords('users')
    .filter((user) => user.active)
    .sort(compareByName('users'));
  const territoryOptions = [
    ...useTerritoryOptions(),
    { value: NO_TERRITORY, label: t('customers.noTerritory') },
  ];
  return (
    <FilterSheet onClear={clearFilters} onClose={onClose}>
      <ChoiceChips
        label={t('fields.lifecycle')}
        options={useLifecycleOptions()}
        value={filters.lifecycle}
        onChange={(lifecycle) => changeFilters({ lifecycle })}
        isClearable
      />
      <Select
        label={t('fields.ownerId')}
        placeholder={t('common.all')}
        options={owners.map((user) => ({ value: user.id, label: user.displayName }))}
        value={filters.ownerId}
        onChange={(ownerId) => changeFilters({ ownerId })}
        isClearable
      />
      <Select
        label={t('fields.territoryId')}
        placeholder={t('common.all')}
        options={territoryOptions}
        value={filters.territoryId}
        onChange={(territoryId) => changeFilters({ territoryId })}
        isClearable
      />
    </FilterSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { FilterSheet } from '@/components/common/FilterSheet';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Select } from '@/components/form/Select';
import { Toggle } from '@/components/form/Toggle';
import { useTeamOptions, useTerritoryOptions } from '@/hooks/useOptions';
import { useHasManagerRights, useUserName } from '@/hooks/useRecords';
import {
  CLOSE_PERIODS,
  NO_PIPELINE_FILTERS,
  SORT_NAMES,
  type PipelineFilters,
  type SortName,
} from '@/utils/pipelineFilters';

interface PipelineFilterSheetProps {
  filters: PipelineFilters;
  sortName: SortName;
  onChangeFilters: (changes: Partial<PipelineFilters>) => void;
  onChangeSort: (sortName: SortName) => void;
  onClose: () => void;
}

export function PipelineFilterSheet(props: PipelineFilterSheetProps) {
  const { filters, sortName, onChangeFilters, onChangeSort, onClose } = props;
  const { t } = useTranslation();
  const hasManagerRights = useHasManagerRights();
  const ownerOptions = useTeamOptions();
  const territoryOptions = useTerritoryOptions();
  const ownerName = useUserName(filters.ownerId);

  return (
    <FilterSheet onClear={() => onChangeFilters(NO_PIPELINE_FILTERS)} onClose={onClose}>
      {hasManagerRights && (
        <Select
          label={t('fields.ownerId')}
          placeholder={t('common.all')}
          options={ownerOptions}
          fallbackLabel={ownerName}
          value={filters.ownerId}
          onChange={(ownerId) => onChangeFilters({ ownerId })}
          isClearable
        />
      )}
      {(territoryOptions.length > 1 || filters.territoryId !== null) && (
        <Select
          label={t('fields.territoryId')}
          placeholder={t('common.all')}
          options={territoryOptions}
          value={filters.territoryId}
          onChange={(territoryId) => onChangeFilters({ territoryId })}
          isClearable
        />
      )}
      <ChoiceChips
        label={t('opportunities.filters.closePeriod')}
        options={CLOSE_PERIODS.map((value) => ({ value, label: t(`opportunities.filters.${value}`) }))}
        value={filters.closePeriod}
        onChange={(closePeriod) => onChangeFilters({ closePeriod })}
        isClearable
      />
      <Toggle
        label={t('opportunities.filters.stale')}
        hint={t('opportunities.filters.staleHint')}
        value={filters.stale === 'true'}
        onChange={(isOn) => onChangeFilters({ stale: isOn ? 'true' : null })}
      />
      <ChoiceChips
        label={t('opportunities.filters.sort')}
        options={SORT_NAMES.map((value) => ({ value, label: t(`opportunities.filters.${value}`) }))}
        value={sortName}
        onChange={(name) => onChangeSort(name ?? sortName)}
      />
    </FilterSheet>
  );
}

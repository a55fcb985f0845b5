import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { FilterSheet } from '@/components/common/FilterSheet';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { Toggle } from '@/components/form/Toggle';
import { useFormat } from '@/hooks/useFormat';
import { useTeamOptions, useTerritoryOptions } from '@/hooks/useOptions';
import { useHasManagerRights, useUserName } from '@/hooks/useRecords';
import { addDays } from '@/utils/dates';
import {
  CLOSE_PERIODS,
  NO_PIPELINE_FILTERS,
  parseDay,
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
  const { formatDate } = useFormat();
  const hasManagerRights = useHasManagerRights();
  const ownerOptions = useTeamOptions();
  const territoryOptions = useTerritoryOptions();
  const ownerName = useUserName(filters.ownerId);
  const [firstDay, endDay] = [filters.closedFrom, filters.closedTo].map(parseDay);
  const closedDays = [firstDay, endDay && addDays(endDay, -1)];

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
        onChange={(closePeriod) => onChangeFilters({ closePeriod, closedFrom: null, closedTo: null })}
        isClearable
      />
      {closedDays.some(Boolean) && (
        <Field label={t('opportunities.filters.closedBetween')}>
          <ChipGroup>
            <Chip
              isSelected
              icon="close"
              label={closedDays.map((day) => (day ? formatDate(day) : '…')).join(' – ')}
              onPress={() => onChangeFilters({ closedFrom: null, closedTo: null })}
            />
          </ChipGroup>
        </Field>
      )}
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

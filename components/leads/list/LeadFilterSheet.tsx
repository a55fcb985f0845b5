import { useTranslation } from 'react-i18next';

import { FilterSheet } from '@/components/common/FilterSheet';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Select } from '@/components/form/Select';
import type { LeadFilters, LeadSort } from '@/hooks/useLeadList';
import { useTeamOptions } from '@/hooks/useOptions';
import { useHasManagerRights, useUserName } from '@/hooks/useRecords';
import type { RouteFilters } from '@/hooks/useRouteFilters';
import { LEAD_SOURCES } from '@/utils/leads';

const SORTS: LeadSort[] = ['dueAt', '-createdAt', 'name'];

export function LeadFilterSheet(props: RouteFilters<LeadFilters> & { onClose: () => void }) {
  const { filters, changeFilters, clearFilters, onClose } = props;
  const { t } = useTranslation();
  const hasManagerRights = useHasManagerRights();
  const teamOptions = useTeamOptions();
  const ownerName = useUserName(filters.ownerId);
  return (
    <FilterSheet onClear={clearFilters} onClose={onClose}>
      {hasManagerRights && (
        <Select
          label={t('fields.ownerId')}
          placeholder={t('common.all')}
          options={teamOptions}
          value={filters.ownerId}
          fallbackLabel={ownerName}
          onChange={(ownerId) => changeFilters({ ownerId })}
          isClearable
        />
      )}
      <ChoiceChips
        label={t('leads.filters.due')}
        options={[{ value: 'today' as const, label: t('leads.filters.dueToday') }]}
        value={filters.due}
        onChange={(due) => changeFilters({ due })}
        isClearable
      />
      <ChoiceChips
        label={t('leads.sourceLabel')}
        options={LEAD_SOURCES.map((value) => ({ value, label: t(`leads.source.${value}`) }))}
        value={filters.source}
        onChange={(source) => changeFilters({ source })}
        isClearable
      />
      <ChoiceChips
        label={t('leads.filters.sort')}
        options={SORTS.map((value) => ({ value, label: t(`leads.filters.sortOptions.${value}`) }))}
        value={filters.sort}
        onChange={(sort) => sort && changeFilters({ sort })}
      />
    </FilterSheet>
  );
}

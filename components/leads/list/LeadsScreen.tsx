import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chevrons } from '@/components/common/Chevrons';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { ExportButton } from '@/components/exports/ExportButton';
import { Selectable, SelectButton, SelectionScope } from '@/components/reassignment/Selection';
import { useFormat } from '@/hooks/useFormat';
import { useLeadCounts, useLeadList, type LeadFilters, type StatusFilter } from '@/hooks/useLeadList';
import { useRecordsState } from '@/hooks/useRecords';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import type { Lead } from '@/services/api/types';
import { LEAD_STATUSES } from '@/utils/leads';

import { AddLeadsSheet } from './AddLeadsSheet';
import { LeadCard } from './LeadCard';
import { LeadFilterSheet } from './LeadFilterSheet';

const DEFAULT_FILTERS: LeadFilters = {
  status: 'open',
  ownerId: null,
  due: null,
  source: null,
  sort: 'dueAt',
};
const STATUS_FILTERS: StatusFilter[] = ['open', ...LEAD_STATUSES];

function renderLead(lead: Lead) {
  return (
    <Selectable record={lead}>
      <LeadCard lead={lead} />
    </Selectable>
  );
}

export function LeadsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<'add' | 'filters' | null>(null);
  const routeFilters = useRouteFilters(DEFAULT_FILTERS);
  const { filters, changeFilters, clearFilters } = routeFilters;
  const list = useLeadList(query, filters);
  const counts = useLeadCounts(query, filters);
  const hasLeads = useRecordsState((state) => state.tables.leads.size > 0);
  // The chevrons show the status, and the order hides nothing.
  const sheetFilterCount = [filters.ownerId, filters.due, filters.source].filter(Boolean).length;
  const isFiltered = query !== '' || sheetFilterCount > 0 || filters.status !== 'open';
  const selectedCount = counts?.[filters.status];

  function clearSearch(): void {
    setQuery('');
    clearFilters();
  }

  return (
    <Screen>
      <SelectionScope entity="leads" records={list.records}>
        <Hero
          isTabScreen
          title={t('leads.title')}
          count={selectedCount ? formatNumber(selectedCount) : undefined}
          actions={
            <>
              {filters.status !== 'converted' && <SelectButton />}
              <IconButton
                variant="primary"
                icon="add"
                label={t('leads.add')}
                onPress={() => setOpenSheet('add')}
              />
            </>
          }
        >
          <SearchBar
            query={query}
            onChangeQuery={setQuery}
            placeholder={t('leads.search')}
            activeFilterCount={sheetFilterCount}
            onOpenFilters={() => setOpenSheet('filters')}
            actions={<ExportButton entity="leads" params={list.serverParams} />}
          />
          {hasLeads && (
            <Chevrons
              items={STATUS_FILTERS.map((value) => ({
                value,
                label: value === 'open' ? t('leads.open') : t(`labels.leadStatus.${value}`),
                detail: counts ? formatNumber(counts[value]) : '–',
              }))}
              selectedValue={filters.status}
              onSelect={(status) => changeFilters({ status })}
            />
          )}
        </Hero>
        <RecordList
          list={list}
          renderItem={renderLead}
          onClearFilters={isFiltered ? clearSearch : undefined}
          emptyState={{
            icon: 'people',
            title: t(hasLeads ? 'leads.noOpenTitle' : 'leads.emptyTitle'),
            prompt: t(hasLeads ? 'leads.noOpenPrompt' : 'leads.emptyPrompt'),
            action: { label: t('leads.new'), icon: 'add', onPress: () => router.push('/leads/new') },
          }}
        />
      </SelectionScope>
      {openSheet === 'add' && <AddLeadsSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'filters' && <LeadFilterSheet {...routeFilters} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

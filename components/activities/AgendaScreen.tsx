import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Chevrons } from '@/components/common/Chevrons';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { ExportButton } from '@/components/exports/ExportButton';
import { Selectable, SelectButton, SelectionScope } from '@/components/reassignment/Selection';
import { useAgendaCounts, useAgendaList, WHOLE_TEAM, type AgendaFilters } from '@/hooks/useAgenda';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { AGENDA_SECTIONS, type AgendaSection } from '@/utils/agenda';
import { joinParts } from '@/utils/text';

import { AgendaCard } from './AgendaCard';
import { AgendaFilterSheet } from './AgendaFilterSheet';
import { openNewActivity } from './openActivity';
import { useActivityActions } from './useActivityActions';

const NO_FILTERS: AgendaFilters = { ownerId: null, type: null };

function useSection(): [AgendaSection, (section: AgendaSection) => void] {
  const { filters, changeFilters } = useRouteFilters<{ section: string | null }>({ section: null });
  const section = AGENDA_SECTIONS.find((name) => name === filters.section) ?? 'today';
  return [section, (nextSection) => changeFilters({ section: nextSection })];
}

export function AgendaScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [query, setQuery] = useState('');
  const [section, selectSection] = useSection();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const routeFilters = useRouteFilters(NO_FILTERS);
  const { filters } = routeFilters;
  const list = useAgendaList(section, filters, query);
  const counts = useAgendaCounts(filters, query);
  const ownerName = useUserName(filters.ownerId);
  const { startAction, sheet } = useActivityActions();
  const openForm = () => openNewActivity({}, filters.type);

  function clearSearch(): void {
    setQuery('');
    routeFilters.changeFilters({ type: null });
  }

  const overdueBanner = section === 'today' && Boolean(counts.overdue) && (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      text={t('activities.overdueBanner', { count: counts.overdue })}
      action={{ label: t('activities.showOverdue'), onPress: () => selectSection('overdue') }}
    />
  );

  return (
    <Screen>
      <SelectionScope entity="activities" records={list.records}>
        <Hero
          title={t('activities.title')}
          subtitle={joinParts(
            filters.ownerId === WHOLE_TEAM ? t('activities.wholeTeam') : ownerName,
            filters.type && t(`labels.activityType.${filters.type}`),
          )}
          actions={
            <>
              <SelectButton />
              <IconButton variant="primary" icon="add" label={t('activities.new')} onPress={openForm} />
            </>
          }
        >
          <SearchBar
            query={query}
            onChangeQuery={setQuery}
            placeholder={t('activities.search')}
            activeFilterCount={routeFilters.activeFilterCount}
            onOpenFilters={() => setIsFilterSheetOpen(true)}
            actions={<ExportButton entity="activities" params={list.serverParams} />}
          />
          <Chevrons
            items={AGENDA_SECTIONS.map((value) => {
              const count = counts[value];
              const detail = count === undefined ? undefined : formatNumber(count);
              return { value, label: t(`activities.sections.${value}`), detail };
            })}
            selectedValue={section}
            onSelect={selectSection}
          />
        </Hero>
        <RecordList
          key={section}
          list={list}
          header={overdueBanner}
          renderItem={(activity) => (
            <Selectable record={activity}>
              <AgendaCard activity={activity} startAction={startAction} />
            </Selectable>
          )}
          onClearFilters={query !== '' || filters.type ? clearSearch : undefined}
          emptyState={{
            icon: section === 'overdue' ? 'checkmark-done' : 'calendar',
            tone: section === 'overdue' ? 'green' : 'violet',
            title: t(`activities.emptyTitles.${section}`),
            prompt: t('activities.emptyPrompt'),
            action: { label: t('activities.new'), icon: 'add', onPress: openForm },
          }}
        />
      </SelectionScope>
      {isFilterSheetOpen && (
        <AgendaFilterSheet {...routeFilters} onClose={() => setIsFilterSheetOpen(false)} />
      )}
      {sheet}
    </Screen>
  );
}

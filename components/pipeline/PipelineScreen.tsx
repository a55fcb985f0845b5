import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { EmptyStateProps } from '@/components/common/EmptyState';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { ExportButton } from '@/components/exports/ExportButton';
import { useStageMoves } from '@/components/opportunities/moves/useStageMoves';
import { SelectButton, SelectionScope } from '@/components/reassignment/Selection';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useFormat } from '@/hooks/useFormat';
import { usePipelineList, usePipelineQuery, usePipelineTotals } from '@/hooks/usePipeline';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useStages } from '@/hooks/useStages';
import { sumOpenStages } from '@/utils/opportunityFilters';
import { NO_PIPELINE_FILTERS, type PipelineFilters, type SortName } from '@/utils/pipelineFilters';

import { Board } from './Board';
import { OpportunityList } from './OpportunityList';
import { PipelineChevrons } from './PipelineChevrons';
import { PipelineFilterSheet } from './PipelineFilterSheet';

const MIN_WIDTH_FOR_COUNT = 360;

/** `stageId` is the board's visible column, and the list's only stage. */
const DEFAULT_ROUTE_FILTERS: PipelineFilters & { stageId: string | null; layout: 'list' | null } = {
  ...NO_PIPELINE_FILTERS,
  stageId: null,
  layout: null,
};

export function PipelineScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForCount = width / fontScale >= MIN_WIDTH_FOR_COUNT;
  const stages = useStages();
  const moves = useStageMoves();
  const [searchText, setSearchText] = useState('');
  const [sortName, setSortName] = useState<SortName>('recent');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { filters, changeFilters } = useRouteFilters(DEFAULT_ROUTE_FILTERS);

  const { stageId: chosenStageId, layout, ...sheetFilters } = filters;
  const isListMode = layout === 'list';
  const activeFilterCount = Object.values(sheetFilters).filter(Boolean).length;
  const isFiltering = searchText !== '' || activeFilterCount > 0;
  const query = usePipelineQuery(searchText, filters, sortName);
  const { stageTotals, figure } = usePipelineTotals(query);

  const chosenStage = stages.find(({ id }) => id === chosenStageId);
  // Until the user picks a column, a filtered board shows the first one that has a match.
  const defaultColumnId =
    stageTotals?.find(({ count }) => isFiltering && count > 0)?.stageId ?? stages.at(0)?.id;
  const selectedStageId = chosenStage?.id ?? (isListMode ? null : (defaultColumnId ?? null));
  const list = usePipelineList(query, isListMode ? selectedStageId : null, isListMode);
  const openCount = stageTotals ? sumOpenStages(stageTotals, stages).count : 0;
  const isEmpty = stages.length === 0 || (stageTotals?.every(({ count }) => count === 0) ?? false);

  const openNewOpportunity = () => router.push('/opportunities/new');
  const selectStage = (stageId: string | null) => changeFilters({ stageId });
  const emptyState: EmptyStateProps = {
    icon: 'wallet',
    title: t(isEmpty ? 'opportunities.emptyTitle' : 'opportunities.board.emptyColumn'),
    prompt: t(isEmpty ? 'opportunities.emptyPrompt' : 'opportunities.board.emptyListPrompt'),
    action: { label: t('opportunities.new'), icon: 'add', onPress: openNewOpportunity },
  };

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (!isListMode && text !== '') selectStage(null);
  }

  function clearSearch(): void {
    setSearchText('');
    changeFilters(NO_PIPELINE_FILTERS);
  }

  return (
    <Screen>
      <SelectionScope
        key={String(isListMode)}
        entity="opportunities"
        records={isListMode ? list.records : []}
      >
        <Hero
          isTabScreen
          title={t('opportunities.title')}
          count={openCount > 0 && hasRoomForCount ? formatNumber(openCount) : undefined}
          actions={
            <>
              <IconButton
                variant="hero"
                icon={isListMode ? 'albums-outline' : 'list-outline'}
                label={t(isListMode ? 'opportunities.board.showBoard' : 'opportunities.board.showList')}
                onPress={() => changeFilters({ layout: isListMode ? null : 'list' })}
              />
              <IconButton
                variant="primary"
                icon="add"
                label={t('opportunities.new')}
                onPress={openNewOpportunity}
              />
            </>
          }
        >
          <SearchBar
            query={searchText}
            onChangeQuery={changeSearchText}
            placeholder={t('opportunities.search')}
            activeFilterCount={activeFilterCount}
            onOpenFilters={() => setIsFilterSheetOpen(true)}
            actions={
              <>
                <SelectButton />
                <ExportButton
                  entity="opportunities"
                  params={isListMode ? list.serverParams : { ...query.params, query: searchText }}
                />
              </>
            }
          />
          <PipelineChevrons
            stageTotals={stageTotals}
            selectedStageId={selectedStageId}
            hasOpenChevron={isListMode}
            onSelect={selectStage}
          />
        </Hero>
        {figure?.isStale && (
          <View className="px-3 pt-3">
            <LastUpdatedBanner figure={figure} />
          </View>
        )}
        {isListMode || isEmpty ? (
          <OpportunityList
            list={list}
            emptyState={emptyState}
            onClearFilters={isFiltering ? clearSearch : undefined}
            onMove={moves.openMoveMenu}
          />
        ) : (
          <Board
            query={query}
            stageTotals={stageTotals}
            selectedStageId={selectedStageId}
            onSelectStage={selectStage}
            onDrop={moves.requestMove}
            onMove={moves.openMoveMenu}
          />
        )}
      </SelectionScope>
      {isFilterSheetOpen && (
        <PipelineFilterSheet
          filters={filters}
          sortName={sortName}
          onChangeFilters={changeFilters}
          onChangeSort={setSortName}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {moves.overlay}
    </Screen>
  );
}

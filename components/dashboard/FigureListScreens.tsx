/** The lists that a dashboard's figures open. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { CustomerCard } from '@/components/customers/CustomerCard';
import { UnknownRouteScreen } from '@/components/navigation/UnknownRouteScreen';
import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import { useDashboardScope } from '@/hooks/useDashboard';
import { useAtRiskCustomers, useFigureOpportunities, useUncommentedVisits } from '@/hooks/useDashboardLists';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import type { RecordListResult } from '@/hooks/useRecordList';
import { useCachedRecord } from '@/hooks/useRecords';
import { joinParts } from '@/utils/text';

import { CoachingVisitCard } from './CoachingVisitCard';
import { DashboardHero } from './DashboardHero';
import { useDashboardParams, type FigureParams } from './dashboardRoutes';

const IS_PERIOD_FIGURE: Record<FigureParams['figure'], boolean> = {
  won: true,
  allWon: true,
  lost: true,
  forecast: true,
  overdue: true,
  excluded: true,
  open: false,
  stale: false,
};

interface FigureListProps<Item> {
  title: string;
  detail?: string;
  list: RecordListResult<Item>;
  renderItem: (item: Item) => ReactElement;
}

function FigureList<Item extends { id: string }>({ title, detail, list, renderItem }: FigureListProps<Item>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <DashboardHero title={title} params={useDashboardParams()} detail={detail} list={list} />
      <RecordList
        list={list}
        renderItem={renderItem}
        emptyState={{ icon: 'file-tray', title: t('home.emptyListTitle'), prompt: t('home.emptyListPrompt') }}
      />
    </Screen>
  );
}

function OpportunityList(figureParams: FigureParams) {
  const { t } = useTranslation();
  const { figure, stageId, lostReason } = figureParams;
  const params = useDashboardParams();
  const periodName = usePeriodNames().formatPeriod(useDashboardScope(params).period);
  const stage = useCachedRecord('stages', stageId);
  return (
    <FigureList
      title={stage?.name ?? t(`home.figures.${figure}`)}
      detail={joinParts(IS_PERIOD_FIGURE[figure] && periodName, lostReason)}
      list={useFigureOpportunities({ ...params, ...figureParams })}
      renderItem={(opportunity) => <OpportunityCard opportunity={opportunity} />}
    />
  );
}

function isFigure(name: string): name is FigureParams['figure'] {
  return Object.keys(IS_PERIOD_FIGURE).includes(name);
}

export function FigureOpportunitiesScreen() {
  const { figure, currency, stageId, lostReason } = useLocalSearchParams<Record<string, string>>();
  if (!isFigure(figure)) return <UnknownRouteScreen />;
  return <OpportunityList {...{ figure, currency, stageId, lostReason }} />;
}

export function UncommentedVisitsScreen() {
  const { t } = useTranslation();
  return (
    <FigureList
      title={t('home.uncommentedVisits')}
      list={useUncommentedVisits(useDashboardParams())}
      renderItem={(visit) => <CoachingVisitCard visit={visit} />}
    />
  );
}

export function AtRiskCustomersScreen() {
  const { t } = useTranslation();
  return (
    <FigureList
      title={t('home.atRiskCustomers')}
      list={useAtRiskCustomers(useDashboardParams())}
      renderItem={(customer) => <CustomerCard customer={customer} />}
    />
  );
}

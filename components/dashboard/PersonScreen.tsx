import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activities/ActivityRow';
import { Hero } from '@/components/common/Hero';
import { LinkButton } from '@/components/common/LinkButton';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { openList } from '@/components/navigation/openList';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { PeriodPicker } from '@/components/targets/PeriodPicker';
import { useDashboard, useDashboardScope } from '@/hooks/useDashboard';
import { useRecordList } from '@/hooks/useRecordList';
import { useUserName } from '@/hooks/useRecords';
import type { Activity } from '@/services/api/types';
import { compareBy } from '@/utils/sorting';

import { CoachingCard } from './CoachingCard';
import { openFigureList, useDashboardParams } from './dashboardRoutes';
import { FigurePlaceholder } from './FigurePlaceholder';
import { PipelineCard } from './PipelineCard';
import { PreviewCard } from './PreviewCard';
import { ProgressCard } from './ProgressCard';
import { WinRateCard } from './WinRateCard';

const compareLatestFirst = compareBy<Activity>((activity) => activity.completedAt ?? '', 'descending');

function RecentActivityCard({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation();
  const filter = useCallback(
    (activity: Activity) => activity.ownerId === ownerId && activity.done,
    [ownerId],
  );
  const serverParams = { ownerId, done: true, sort: '-completedAt' };
  return (
    <PreviewCard
      title={t('home.recentActivity')}
      emptyText={t('home.noActivity')}
      list={useRecordList('activities', { filter, compare: compareLatestFirst, serverParams })}
      renderRow={(activity) => <ActivityRow activity={activity} />}
      onOpenAll={() => openList('/activities', { ownerId })}
    />
  );
}

/** One team member's results, pipeline and activity. */
export function PersonScreen() {
  const { t } = useTranslation();
  const { id: ownerId } = useLocalSearchParams<{ id: string }>();
  const [period, setPeriod] = useState(useDashboardScope(useDashboardParams()).period);
  const view = { ...period, ownerId };
  const dashboard = useDashboard(view);
  const openPipeline = () => openFigureList(view, { figure: 'open' });
  return (
    <Screen>
      <Hero title={useUserName(ownerId)}>
        <PeriodPicker period={period} onChange={setPeriod} />
      </Hero>
      <ScrollContent>
        {dashboard.data ? (
          <>
            <LastUpdatedBanner figure={dashboard} />
            <ProgressCard figures={dashboard.data.totals} view={view} />
            <PipelineCard
              totals={dashboard.data.pipeline}
              view={view}
              action={
                <LinkButton
                  label={t('common.all')}
                  accessibilityLabel={t('home.figures.open')}
                  onPress={openPipeline}
                />
              }
            />
            <RecentActivityCard ownerId={ownerId} />
            <CoachingCard coaching={dashboard.data.coaching} view={view} />
            <WinRateCard winRate={dashboard.data.winRate} view={view} />
          </>
        ) : (
          <FigurePlaceholder figure={dashboard} />
        )}
      </ScrollContent>
    </Screen>
  );
}

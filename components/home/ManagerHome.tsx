import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DeferredMount } from '@/components/common/DeferredMount';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { CoachingCard } from '@/components/dashboard/CoachingCard';
import { openTargets } from '@/components/dashboard/dashboardRoutes';
import { FigurePlaceholder } from '@/components/dashboard/FigurePlaceholder';
import { PeriodSwitch } from '@/components/dashboard/PeriodSwitch';
import { PipelineCard } from '@/components/dashboard/PipelineCard';
import { ProgressCard } from '@/components/dashboard/ProgressCard';
import { TeamCard } from '@/components/dashboard/TeamCard';
import { WinRateCard } from '@/components/dashboard/WinRateCard';
import { AnalyticsLink } from '@/components/integrations/AnalyticsLink';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { RunningVisitCard } from '@/components/visits/VisitCards';
import { useCurrentPeriod } from '@/hooks/useCurrentPeriod';
import { useDashboard, useTargetProgress } from '@/hooks/useDashboard';
import { useTerritoryOptions, type Option } from '@/hooks/useOptions';
import { useAllRecords, useCompany, useCurrentUser } from '@/hooks/useRecords';
import { useRootTerritoryIds } from '@/hooks/useRootTerritoryIds';
import { getSubtreeIds } from '@/utils/scope';
import { findTarget, getAssigneeId } from '@/utils/targets';

import { SetupChecklist } from './SetupChecklist';
import { TerritorySelector } from './TerritorySelector';

const WHOLE_SCOPE = '';

/** The selector's choices. The first is everything within the user's reach. */
function useScopeOptions(): Option[] {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const territoryOptions = useTerritoryOptions();
  const rootIds = useRootTerritoryIds();
  if (isAdmin) return [{ value: WHOLE_SCOPE, label: t('home.wholeCompany') }, ...territoryOptions];
  if (rootIds.length === 0) return [{ value: WHOLE_SCOPE, label: t('home.myTeam') }];
  if (rootIds.length > 1)
    return [{ value: WHOLE_SCOPE, label: t('home.allMyTerritories') }, ...territoryOptions];
  const isRoot = (option: Option) => option.value === rootIds[0];
  return [...territoryOptions.filter(isRoot), ...territoryOptions.filter((option) => !isRoot(option))];
}

export function ManagerHome() {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const companyName = useCompany().name;
  const options = useScopeOptions();
  const [chosenValue, setChosenValue] = useState<string | null>(null);
  const option = options.find(({ value }) => value === chosenValue) ?? options[0];
  const territoryId = option.value || undefined;

  const targets = useAllRecords('targets');
  const subtreeIds = getSubtreeIds(useAllRecords('territories'), [option.value]);
  const [period, setPeriodType] = useCurrentPeriod([
    targets.filter((target) => getAssigneeId(target) === territoryId),
    targets.filter((target) => !target.ownerUserId && (!territoryId || subtreeIds.has(target.territoryId))),
    targets.filter((target) => !territoryId || subtreeIds.has(target.territoryId)),
  ]);
  const view = { ...period, territoryId };
  const target = findTarget(targets, option.value, period);
  const progress = useTargetProgress(target?.id);
  const dashboard = useDashboard(view);
  const figures = progress.data ?? dashboard.data?.totals;

  return (
    <>
      {figures && <LastUpdatedBanner figure={progress.isStale && progress.data ? progress : dashboard} />}
      {isAdmin && <SetupChecklist />}
      <RunningVisitCard />
      <View className="-my-1 flex-row items-center justify-between gap-2 pl-1">
        <TerritorySelector options={options} selectedOption={option} onChange={setChosenValue} />
        <PeriodSwitch value={period.periodType} onChange={setPeriodType} />
      </View>
      {figures && (
        <ProgressCard
          figures={figures}
          view={view}
          name={territoryId ? option.label : isAdmin ? companyName : t('home.myTeam')}
        >
          {figures.percent === null && (
            <Button
              variant="secondary"
              icon="flag-outline"
              label={t('targets.setTarget')}
              onPress={() => openTargets(territoryId, period)}
            />
          )}
        </ProgressCard>
      )}
      {dashboard.data ? (
        <>
          <TeamCard reps={dashboard.data.reps} view={view} />
          <DeferredMount>
            <PipelineCard totals={dashboard.data.pipeline} view={view} action={<AnalyticsLink />} />
            <CoachingCard coaching={dashboard.data.coaching} view={view} />
            <WinRateCard winRate={dashboard.data.winRate} view={view} />
          </DeferredMount>
        </>
      ) : (
        <>
          {(!figures || Boolean(dashboard.error)) && <FigurePlaceholder figure={dashboard} />}
          {!dashboard.error && <CardsSkeleton cardCount={3} />}
        </>
      )}
    </>
  );
}

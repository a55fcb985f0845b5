import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { FigurePlaceholder } from '@/components/dashboard/FigurePlaceholder';
import { PeriodSwitch } from '@/components/dashboard/PeriodSwitch';
import { ProgressCard } from '@/components/dashboard/ProgressCard';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { RunningVisitCard, UpcomingVisitsCard } from '@/components/visits/VisitCards';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useCurrentPeriod } from '@/hooks/useCurrentPeriod';
import { useDashboard, useTargetProgress } from '@/hooks/useDashboard';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useAllRecords, useCurrentUser } from '@/hooks/useRecords';
import { findRepTarget } from '@/utils/targets';

import { ClosingCard } from './ClosingCard';
import { LeadsDueCard } from './LeadsDueCard';

export function RepHome() {
  const user = useCurrentUser();
  const { formatPeriod } = usePeriodNames();
  const targets = useAllRecords('targets');
  const [period, setPeriodType] = useCurrentPeriod([
    targets.filter(({ ownerUserId }) => ownerUserId),
    targets,
  ]);
  const target = findRepTarget(targets, user, period);
  const territoryId = target && !target.ownerUserId ? target.territoryId : undefined;
  const territoryName = useAssigneeName(territoryId);
  const progress = useTargetProgress(target?.id);
  const dashboard = useDashboard(period, !target);
  const figure = target ? progress : dashboard;
  const figures = target ? progress.data : dashboard.data?.totals;

  return (
    <>
      {figures && <LastUpdatedBanner figure={figure} />}
      <RunningVisitCard />
      <View className="-my-1 flex-row items-center justify-between gap-2 pl-1">
        <Text variant="section" numberOfLines={1} className="shrink">
          {formatPeriod(period)}
        </Text>
        <PeriodSwitch value={period.periodType} onChange={setPeriodType} />
      </View>
      {figures ? (
        <ProgressCard figures={figures} view={{ ...period, territoryId }} name={territoryName} />
      ) : (
        <FigurePlaceholder figure={figure} />
      )}
      <LeadsDueCard />
      <UpcomingVisitsCard />
      <ClosingCard />
    </>
  );
}

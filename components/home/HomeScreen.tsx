import { ErrorState } from '@/components/common/ErrorState';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { ProgressSkeleton } from '@/components/dashboard/FigurePlaceholder';
import { BlockedChangesBanner } from '@/components/sync/SyncBanners';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useHasCache, useHasManagerRights } from '@/hooks/useRecords';
import { useRefresh, useSyncStatus } from '@/hooks/useSync';

import { HomeHero } from './HomeHero';
import { ManagerHome } from './ManagerHome';
import { RepHome } from './RepHome';

function FirstLoad() {
  const error = useSyncStatus((status) => status.error);
  const { refresh } = useRefresh();
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  return (
    <>
      <ProgressSkeleton />
      <CardsSkeleton cardCount={3} />
    </>
  );
}

export function HomeScreen() {
  const RoleHome = useHasManagerRights() ? ManagerHome : RepHome;
  // Home stays mounted for days. Each tick also moves the cards below on to a new day.
  const nowMs = useCurrentMinute();
  return (
    <Screen>
      <HomeHero nowMs={nowMs} />
      <ScrollContent>
        <BlockedChangesBanner />
        {useHasCache() ? <RoleHome /> : <FirstLoad />}
      </ScrollContent>
    </Screen>
  );
}

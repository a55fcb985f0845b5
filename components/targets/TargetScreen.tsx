import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { goBack, Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { openTargets } from '@/components/dashboard/dashboardRoutes';
import { FigurePlaceholder } from '@/components/dashboard/FigurePlaceholder';
import { ProgressCard } from '@/components/dashboard/ProgressCard';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useTargetProgress } from '@/hooks/useDashboard';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useHasManagerRights } from '@/hooks/useRecords';
import type { Target } from '@/services/api/types';
import { getAssigneeId } from '@/utils/targets';

import { TargetMenu } from './TargetMenu';

function TargetDetails({ target }: { target: Target }) {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodNames();
  const isManager = useHasManagerRights();
  const name = useAssigneeName(getAssigneeId(target));
  const progress = useTargetProgress(target.id);
  const { periodType, periodStart, territoryId, ownerUserId } = target;
  const view = { periodType, periodStart, ...(ownerUserId ? { ownerId: ownerUserId } : { territoryId }) };
  return (
    <Screen>
      <Hero
        title={name}
        subtitle={t('targets.periodTarget', { period: formatPeriod(target) })}
        actions={isManager && <TargetMenu target={target} onDeleted={goBack} />}
      />
      <ScrollContent>
        {progress.data && <LastUpdatedBanner figure={progress} />}
        {progress.data ? (
          <ProgressCard figures={progress.data} view={view} />
        ) : (
          <FigurePlaceholder figure={progress} />
        )}
        {isManager && (
          <Button
            variant="secondary"
            icon="flag-outline"
            label={t('targets.manage')}
            onPress={() => openTargets(territoryId, target)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** One target's progress, which the notification at 100% opens. */
export function TargetScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="targets" id={id}>
      {(target) => <TargetDetails target={target} />}
    </RecordLoader>
  );
}

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { RecordList } from '@/components/common/RecordList';
import { RoleGuard } from '@/components/common/RoleGuard';
import { Screen } from '@/components/common/Screen';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useDashboard, useDashboardScope } from '@/hooks/useDashboard';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { getToday } from '@/utils/dates';

import { DashboardHero } from './DashboardHero';
import { useDashboardParams } from './dashboardRoutes';
import { ProgressBar } from './ProgressBar';
import { buildRepBars } from './repBars';
import { RepRow } from './RepRow';

export function TeamScreen() {
  const { t } = useTranslation();
  const params = useDashboardParams();
  const { period, company } = useDashboardScope(params);
  const periodName = usePeriodNames().formatPeriod(period);
  const dashboard = useDashboard(params);
  const list = {
    records: buildRepBars(dashboard.data?.reps ?? [], period, getToday(company.timeZone)),
    isPartial: false,
    isFetching: !dashboard.data,
    error: dashboard.data ? null : dashboard.error,
  };
  return (
    <RoleGuard minimumRole="manager">
      <Screen>
        <DashboardHero title={t('home.team')} params={params} detail={periodName} list={list} />
        <RecordList
          list={list}
          header={dashboard.isStale && <LastUpdatedBanner figure={dashboard} />}
          renderItem={(rep) => (
            <Card>
              <RepRow rep={rep} period={period}>
                <ProgressBar key={rep.id} percent={rep.barPercent} color={rep.color} />
              </RepRow>
            </Card>
          )}
          emptyState={{ icon: 'people', title: t('home.emptyListTitle'), prompt: t('home.noReps') }}
        />
      </Screen>
    </RoleGuard>
  );
}

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Dashboard } from '@/services/api/targetsApi';
import { RECENT_VISIT_DAYS } from '@/utils/dashboardFilters';

import { openDashboardList, openFigureList, type DashboardView } from './dashboardRoutes';

export function CoachingCard({ coaching, view }: { coaching: Dashboard['coaching']; view: DashboardView }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const rows = [
    {
      title: t('home.uncommentedVisits'),
      subtitle: t('home.uncommentedVisitsHint', { count: RECENT_VISIT_DAYS }),
      leading: <IconSquare icon="chatbubble-ellipses" tone="green" />,
      count: coaching.uncommentedVisitCount,
      onPress: () => openDashboardList('visits', view),
    },
    {
      title: t('home.staleOpportunities'),
      subtitle: t('home.staleOpportunitiesHint'),
      leading: <IconSquare icon="hourglass" tone="amber" />,
      count: coaching.staleOpportunityCount,
      onPress: () => openFigureList(view, { figure: 'stale' }),
    },
    {
      title: t('home.atRiskCustomers'),
      subtitle: t('home.atRiskCustomersHint'),
      leading: <IconSquare icon="business" tone="red" />,
      count: coaching.atRiskCustomerCount,
      onPress: () => openDashboardList('customers', view),
    },
  ].filter(({ count }) => count > 0);
  return (
    <Card title={t('home.coaching')}>
      {rows.map(({ count, ...row }) => (
        <Row
          key={row.title}
          {...row}
          hasChevron
          trailing={<Text variant="section">{formatNumber(count)}</Text>}
        />
      ))}
      {rows.length === 0 && <Text color="muted">{t('home.noCoaching')}</Text>}
    </Card>
  );
}

import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { PreviewCard } from '@/components/dashboard/PreviewCard';
import { openList } from '@/components/navigation/openList';
import { useFormat } from '@/hooks/useFormat';
import { useRecordList } from '@/hooks/useRecordList';
import { useCompany, useCurrentUser } from '@/hooks/useRecords';
import type { Opportunity } from '@/services/api/types';
import { getToday } from '@/utils/dates';
import { isCloseDatePassed } from '@/utils/opportunityFilters';
import { compareBy } from '@/utils/sorting';

const compareCloseDates = compareBy<Opportunity>((opportunity) => opportunity.expectedClose ?? '');

function ClosingRow({ opportunity }: { opportunity: Opportunity }) {
  const { formatDay, formatMoney } = useFormat();
  const { id, title, customerName, amount, currency, expectedClose } = opportunity;
  const isOverdue = isCloseDatePassed(opportunity, useCompany().timeZone);
  return (
    <Row
      title={title}
      subtitle={
        <>
          <Text variant={isOverdue ? 'metaStrong' : 'meta'} color={isOverdue ? 'red' : 'muted'}>
            {formatDay(expectedClose ?? '')}
          </Text>
          {` · ${customerName}`}
        </>
      }
      trailing={amount !== null && <Text variant="cardTitle">{formatMoney(amount, currency)}</Text>}
      onPress={() => router.push(`/opportunities/${id}`)}
    />
  );
}

export function ClosingCard() {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const monthPrefix = getToday(useCompany().timeZone).slice(0, 'YYYY-MM'.length);
  const filter = useMemo(
    () =>
      ({ ownerId, closedAt, expectedClose }: Opportunity) =>
        ownerId === userId && closedAt === null && Boolean(expectedClose?.startsWith(monthPrefix)),
    [userId, monthPrefix],
  );
  return (
    <PreviewCard
      title={t('home.closingThisMonth')}
      emptyText={t('home.nothingClosing')}
      emptyAction={{ label: t('home.addOpportunity'), onPress: () => router.push('/opportunities/new') }}
      list={useRecordList('opportunities', { filter, compare: compareCloseDates, isServerEnabled: false })}
      renderRow={(opportunity) => <ClosingRow opportunity={opportunity} />}
      onOpenAll={() => openList('/pipeline', { closePeriod: 'month', layout: 'list' })}
    />
  );
}

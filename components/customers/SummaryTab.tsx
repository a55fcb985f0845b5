import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NextStepCard, TimelineCard } from '@/components/activities/TimelineCard';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DetailRow } from '@/components/detail/DetailRow';
import { Stats } from '@/components/detail/Stats';
import { LastUpdatedBanner, RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useCall } from '@/hooks/useCall';
import { useCustomerSummary } from '@/hooks/useCustomerDetails';
import { useFormat } from '@/hooks/useFormat';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Customer } from '@/services/api/types';

const RECENT_ENTRY_COUNT = 4;
const UNKNOWN_AMOUNT = '—';

interface SummaryTabProps {
  customer: Customer;
  onSelectTab: (tabName: 'opportunities' | 'activities') => void;
}

function FiguresCard({ customer, onSelectTab }: SummaryTabProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const { summary, figure } = useCustomerSummary(customer);
  const formatTotal = (name: 'wonAmount' | 'openAmount') =>
    summary ? formatMoney(summary[name], summary.currency) : UNKNOWN_AMOUNT;
  const lastContact = customer.lastContactAt
    ? formatDay(customer.lastContactAt)
    : t('customers.summary.never');
  return (
    <>
      {figure && <LastUpdatedBanner figure={figure} />}
      <Card>
        <Stats
          stats={[
            {
              label: t('customers.summary.won'),
              value: formatTotal('wonAmount'),
              onPress: () => onSelectTab('opportunities'),
            },
            {
              label: t('customers.summary.open'),
              value: formatTotal('openAmount'),
              onPress: () => onSelectTab('opportunities'),
            },
            {
              label: t('customers.summary.lastContact'),
              value: lastContact,
              onPress: () => onSelectTab('activities'),
            },
          ]}
        />
        {summary && summary.excludedCount > 0 && (
          <Text variant="meta" color="muted">
            {t('common.excludedCurrencies', {
              count: summary.excludedCount,
              currencies: summary.excludedCurrencies.join(', '),
            })}
          </Text>
        )}
      </Card>
    </>
  );
}

export function SummaryTab({ customer, onSelectTab }: SummaryTabProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openMaps } = useOpenLink();
  const startCall = useCall();
  const { id: customerId, name, phone, address } = customer;
  return (
    <ScrollContent>
      <RecordSyncBanner recordId={customerId} />
      {customer.lifecycle === 'at_risk' && (
        <Banner tone="amber" icon="warning-outline" text={t('customers.summary.atRisk')} />
      )}
      <FiguresCard customer={customer} onSelectTab={onSelectTab} />
      <NextStepCard parent={{ customerId }} />
      <TimelineCard
        parent={{ customerId }}
        title={t('customers.summary.recent')}
        limit={RECENT_ENTRY_COUNT}
        action={
          <LinkButton label={t('customers.summary.timeline')} onPress={() => onSelectTab('activities')} />
        }
      />
      <Card
        title={t('customers.summary.details')}
        action={
          <LinkButton label={t('common.edit')} onPress={() => router.push(`/customers/${customerId}/edit`)} />
        }
      >
        <DetailRow
          icon="call-outline"
          label={t('fields.phone')}
          value={phone}
          onPress={() => startCall(phone, { name, description: phone, customerId })}
        />
        <DetailRow
          icon="navigate-outline"
          label={t('fields.address')}
          value={address}
          onPress={() => void openMaps(address)}
        />
        <DetailRow icon="briefcase-outline" label={t('fields.industry')} value={customer.industry} />
        <DetailRow
          icon="calendar-outline"
          label={t('customers.summary.added')}
          value={formatDate(customer.createdAt)}
        />
      </Card>
    </ScrollContent>
  );
}

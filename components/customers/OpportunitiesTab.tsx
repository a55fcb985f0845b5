import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RecordList } from '@/components/common/RecordList';
import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import { useCustomerOpportunities } from '@/hooks/useCustomerDetails';

export function OpportunitiesTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const list = useCustomerOpportunities(customerId);
  const action = {
    label: t('customers.opportunities.new'),
    icon: 'add' as const,
    onPress: () => router.push(`/opportunities/new?customerId=${customerId}`),
  };
  return (
    <RecordList
      list={list}
      header={list.records.length > 0 && <Button variant="secondary" {...action} />}
      renderItem={(opportunity) => <OpportunityCard opportunity={opportunity} />}
      emptyState={{
        icon: 'wallet',
        title: t('customers.opportunities.emptyTitle'),
        prompt: t('customers.opportunities.emptyPrompt'),
        action,
      }}
    />
  );
}

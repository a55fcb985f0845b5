import { useCallback } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { RecordField } from '@/components/form/fields';
import { RecordSelect } from '@/components/form/RecordSelect';
import { useAllRecords, useCurrentUser } from '@/hooks/useRecords';
import type { Activity, Opportunity } from '@/services/api/types';
import { findOnlyOpenOpportunityId } from '@/utils/activities';
import { isOpenLead } from '@/utils/leads';
import { compareByName } from '@/utils/sorting';

import type { ActivityInput, ActivityValues } from './activitySchema';

const CUSTOMER_LIST_OPTIONS = { compare: compareByName('customers'), serverParams: { sort: 'name' } };
const LEAD_LIST_OPTIONS = { filter: isOpenLead };

interface ParentFieldsProps {
  form: UseFormReturn<ActivityInput, unknown, ActivityValues>;
  activity?: Activity;
}

/** An activity is about a lead, or about a customer and optionally one of its opportunities. */
export function ParentFields({ form: { control, setValue }, activity }: ParentFieldsProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const opportunities = useAllRecords('opportunities');
  const [customerId, leadId, opportunityId] = useWatch({
    control,
    name: ['customerId', 'leadId', 'opportunityId'],
  });
  const filterOpportunities = useCallback(
    (opportunity: Opportunity) => opportunity.customerId === customerId,
    [customerId],
  );
  const customerName =
    opportunities.find(({ id }) => id === opportunityId)?.customerName ?? activity?.customerName;

  function changeCustomer(nextCustomerId: string | null): void {
    if (nextCustomerId === customerId) return;
    setValue('customerId', nextCustomerId, { shouldDirty: true });
    setValue('opportunityId', findOnlyOpenOpportunityId(opportunities, nextCustomerId, userId));
    setValue('leadId', null);
  }

  return (
    <Card title={t('activities.relatedTo')}>
      {(customerId !== null || leadId === null) && (
        <RecordSelect
          entity="customers"
          label={t('fields.customerId')}
          listOptions={CUSTOMER_LIST_OPTIONS}
          describeRecord={(customer) => customer.address}
          fallbackLabel={customerName ?? t('sync.unavailableRecord')}
          value={customerId}
          onChange={changeCustomer}
          isClearable
        />
      )}
      {customerId !== null || opportunityId !== null ? (
        <RecordField
          control={control}
          name="opportunityId"
          entity="opportunities"
          label={t('fields.opportunityId')}
          placeholder={t('common.none')}
          listOptions={{ filter: filterOpportunities, serverParams: { customerId } }}
          fallbackLabel={t('sync.unavailableRecord')}
          isClearable
        />
      ) : (
        <RecordField
          control={control}
          name="leadId"
          entity="leads"
          label={t('fields.leadId')}
          listOptions={LEAD_LIST_OPTIONS}
          describeRecord={(lead) => lead.company}
          fallbackLabel={activity?.leadName ?? t('sync.unavailableRecord')}
          isClearable
        />
      )}
    </Card>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { RecordField, SelectField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useOpportunityForm } from '@/hooks/useOpportunityForm';
import { useTeamOptions } from '@/hooks/useOptions';
import { useCompany, useCurrentUser, useRecordsState } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useStages } from '@/hooks/useStages';
import { EMPTY_OPPORTUNITY_INPUT } from '@/utils/opportunityForm';
import { hasManagerRights } from '@/utils/scope';
import { compareByName } from '@/utils/sorting';
import { getOpenStages } from '@/utils/stageRules';

import { OpportunityFields } from './OpportunityFields';

const CUSTOMERS_BY_NAME = { compare: compareByName('customers'), serverParams: { sort: 'name' } };

export function NewOpportunityScreen() {
  const { t } = useTranslation();
  const { customerId = null } = useLocalSearchParams<{ customerId?: string }>();
  const user = useCurrentUser();
  const { currency } = useCompany();
  const stages = getOpenStages(useStages());
  const teamOptions = useTeamOptions();
  const hasNoCustomers = useRecordsState(
    (state) => state.pulledAt !== null && state.tables.customers.size === 0,
  );
  const { createRecord } = useRecordWriter();
  const findStage = (stageId: string | null) => stages.find(({ id }) => id === stageId) ?? stages.at(0);

  const form = useOpportunityForm(
    { ...EMPTY_OPPORTUNITY_INPUT, customerId, currency, ownerId: user.id },
    ({ stageId }) => findStage(stageId)?.requiredFields ?? [],
  );
  const { control } = form;
  const stage = findStage(useWatch({ control, name: 'stageId' }));

  return (
    <FormScreen
      title={t('opportunities.new')}
      form={form}
      onSave={(values) => createRecord('opportunities', values)}
      onSaved={(id) => router.replace(`/opportunities/${id}`)}
    >
      {hasNoCustomers && (
        <Banner
          tone="blue"
          icon="business-outline"
          text={t('opportunities.form.noCustomers')}
          action={{ label: t('customers.new'), onPress: () => router.push('/customers/new') }}
        />
      )}
      <OpportunityFields form={form} stage={stage} isNew>
        <RecordField
          control={control}
          name="customerId"
          entity="customers"
          label={t('fields.customerId')}
          listOptions={CUSTOMERS_BY_NAME}
          describeRecord={(customer) => customer.address}
        />
      </OpportunityFields>
      {hasManagerRights(user) && (
        <Card>
          <SelectField control={control} name="ownerId" label={t('fields.ownerId')} options={teamOptions} />
          <ChoiceChips
            label={t('fields.stageId')}
            options={stages.map(({ id, name }) => ({ value: id, label: name }))}
            value={stage?.id ?? null}
            onChange={(stageId) => form.setValue('stageId', stageId, { shouldDirty: true })}
          />
        </Card>
      )}
    </FormScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoAccessState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { Screen } from '@/components/common/Screen';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { useFormat } from '@/hooks/useFormat';
import { useOpportunityForm } from '@/hooks/useOpportunityForm';
import { useCachedRecord, useCompany, useCurrentUser } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Opportunity } from '@/services/api/types';
import { buildOpportunityInput, pickOpportunityChanges } from '@/utils/opportunityForm';
import { canEditOpportunity, getChecklistFields, isFieldFilled, isResultLocked } from '@/utils/stageRules';

import { OpportunityFields } from './OpportunityFields';

function EditOpportunityForm({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const stage = useCachedRecord('stages', opportunity.stageId);
  const { updateRecord } = useRecordWriter();
  // A required field cannot be cleared, but one that the stage came to require later may stay empty.
  const form = useOpportunityForm(buildOpportunityInput(opportunity, locale), () =>
    getChecklistFields(stage ? [stage] : []).filter((field) => isFieldFilled(opportunity, field)),
  );

  if (!canEditOpportunity(user, opportunity)) {
    return (
      <Screen>
        <Hero title={t('opportunities.edit')} />
        <NoAccessState />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('opportunities.edit')}
      subtitle={opportunity.customerName}
      form={form}
      onSave={(values) =>
        updateRecord('opportunities', opportunity, pickOpportunityChanges(opportunity, values))
      }
    >
      <OpportunityFields
        form={form}
        stage={stage}
        isResultLocked={isResultLocked(user, opportunity, timeZone)}
      />
    </FormScreen>
  );
}

export function EditOpportunityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="opportunities" id={id} isSnapshot>
      {(opportunity) => <EditOpportunityForm opportunity={opportunity} />}
    </RecordLoader>
  );
}

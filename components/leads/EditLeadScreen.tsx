import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/detail/RecordLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Lead } from '@/services/api/types';
import { pickChangedFields } from '@/utils/records';

import { LeadFields, useLeadForm } from './LeadFields';

function EditLeadForm({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { updateRecord } = useRecordWriter();
  const form = useLeadForm(lead);
  return (
    <FormScreen
      title={t('leads.edit')}
      form={form}
      onSave={(values) => updateRecord('leads', lead, pickChangedFields(lead, values))}
    >
      <LeadFields form={form} lead={lead} />
    </FormScreen>
  );
}

export function EditLeadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="leads" id={id} isSnapshot>
      {(lead) =>
        lead.status === 'converted' ? <Redirect href={`/leads/${id}`} /> : <EditLeadForm lead={lead} />
      }
    </RecordLoader>
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/detail/RecordLoader';
import { useHasCache } from '@/hooks/useRecords';

import { ConvertLeadForm } from './ConvertLeadForm';

export function ConvertLeadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A link can open this screen before the first pull, which brings the stages and customers that it needs.
  const hasCache = useHasCache();
  return (
    <RecordLoader entity="leads" id={id} isSnapshot>
      {(lead) =>
        hasCache && lead.status === 'qualified' ? (
          <ConvertLeadForm lead={lead} />
        ) : (
          <Redirect href={`/leads/${id}`} />
        )
      }
    </RecordLoader>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/detail/RecordLoader';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickChangedFields } from '@/utils/records';

import { CustomerForm } from './CustomerForm';

export function EditCustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { updateRecord } = useRecordWriter();
  return (
    <RecordLoader entity="customers" id={id} isSnapshot>
      {(customer) => (
        <CustomerForm
          customer={customer}
          onSave={(values) => updateRecord('customers', customer, pickChangedFields(customer, values))}
        />
      )}
    </RecordLoader>
  );
}

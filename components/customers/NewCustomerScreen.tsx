import { router } from 'expo-router';

import { useRecordWriter } from '@/hooks/useRecordWriter';

import { CustomerForm } from './CustomerForm';

export function NewCustomerScreen() {
  const { createRecord } = useRecordWriter();
  return (
    <CustomerForm
      onSave={(values) => createRecord('customers', values)}
      onSaved={(id) => router.replace(`/customers/${id}`)}
    />
  );
}

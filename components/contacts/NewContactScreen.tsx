import { useLocalSearchParams } from 'expo-router';

import { useRecordWriter } from '@/hooks/useRecordWriter';

import { ContactForm } from './ContactForm';

export function NewContactScreen() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const { createRecord } = useRecordWriter();
  return (
    <ContactForm
      customerId={customerId}
      onSave={(values) => createRecord('contacts', { ...values, customerId })}
    />
  );
}

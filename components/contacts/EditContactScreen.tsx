import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/common/Hero';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickChangedFields } from '@/utils/records';

import { ContactForm } from './ContactForm';

export function EditContactScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { updateRecord, deleteRecord } = useRecordWriter();
  return (
    <RecordLoader entity="contacts" id={id} isSnapshot>
      {(contact) => (
        <ContactForm
          customerId={contact.customerId}
          contact={contact}
          onSave={(values) => updateRecord('contacts', contact, pickChangedFields(contact, values))}
          onDelete={() => deleteRecord('contacts', contact).then(goBack)}
        />
      )}
    </RecordLoader>
  );
}

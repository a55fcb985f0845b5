import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { goBack } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickChangedFields } from '@/utils/records';

import { ContactForm } from './ContactForm';

export function EditContactScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <RecordLoader entity="contacts" id={id} isSnapshot>
      {(contact) => (
        <>
          <ContactForm
            customerId={contact.customerId}
            contact={contact}
            onSave={(values) => updateRecord('contacts', contact, pickChangedFields(contact, values))}
            actions={
              <IconButton
                variant="hero"
                icon="trash-outline"
                label={t('common.delete')}
                onPress={() => setIsDeleting(true)}
              />
            }
          />
          {isDeleting && (
            <ConfirmSheet
              title={t('customers.deleteTitle', { name: contact.name })}
              message={t('customers.contacts.deleteMessage')}
              confirmLabel={t('common.delete')}
              onConfirm={() => deleteRecord('contacts', contact).then(goBack)}
              onClose={() => setIsDeleting(false)}
            />
          )}
        </>
      )}
    </RecordLoader>
  );
}

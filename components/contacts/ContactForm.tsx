import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useCachedRecord } from '@/hooks/useRecords';
import type { Contact } from '@/services/api/types';
import { buildOptionalText, buildRequiredText, MAX_PHONE_LENGTH, optionalEmail } from '@/utils/validation';

const CONTACT_SCHEMA = z.object({
  name: buildRequiredText(),
  title: buildOptionalText(),
  phone: buildOptionalText(MAX_PHONE_LENGTH),
  email: optionalEmail,
});

interface ContactFormProps {
  customerId: string;
  /** Absent for a new contact. */
  contact?: Contact;
  onSave: (values: z.output<typeof CONTACT_SCHEMA>) => Promise<unknown>;
  onDelete?: () => Promise<void>;
}

export function ContactForm({ customerId, contact, onSave, onDelete }: ContactFormProps) {
  const { t } = useTranslation();
  const customer = useCachedRecord('customers', customerId);
  const form = useForm({
    resolver: zodResolver(CONTACT_SCHEMA),
    defaultValues: contact ?? { name: '', title: '', phone: '', email: '' },
  });
  const { control, setFocus } = form;
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteContact(): Promise<void> {
    // A dirty form would ask to discard the changes of a contact that no longer exists.
    form.reset(form.getValues());
    await onDelete?.();
  }

  return (
    <FormScreen
      title={t(contact ? 'customers.contacts.edit' : 'customers.contacts.new')}
      subtitle={customer?.name}
      form={form}
      onSave={onSave}
      actions={
        onDelete && (
          <IconButton
            variant="hero"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      {contact && <RecordSyncBanner recordId={contact.id} />}
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
          autoFocus={!contact}
          onNext={() => setFocus('title')}
        />
        <TextField
          control={control}
          name="title"
          label={t('customers.contacts.jobTitle')}
          onNext={() => setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          onNext={() => setFocus('email')}
        />
        <TextField control={control} name="email" kind="email" label={t('fields.email')} />
      </Card>
      {contact && isDeleting && (
        <ConfirmSheet
          icon="trash"
          title={t('customers.deleteTitle', { name: contact.name })}
          message={t('customers.contacts.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteContact}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

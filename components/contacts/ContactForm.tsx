import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/common/Card';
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
  actions?: ReactNode;
}

export function ContactForm({ customerId, contact, onSave, actions }: ContactFormProps) {
  const { t } = useTranslation();
  const customer = useCachedRecord('customers', customerId);
  const form = useForm({
    resolver: zodResolver(CONTACT_SCHEMA),
    defaultValues: contact ?? { name: '', title: '', phone: '', email: '' },
  });
  const { control, setFocus } = form;
  return (
    <FormScreen
      title={t(contact ? 'customers.contacts.edit' : 'customers.contacts.new')}
      subtitle={customer?.name}
      form={form}
      onSave={onSave}
      actions={actions}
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
    </FormScreen>
  );
}

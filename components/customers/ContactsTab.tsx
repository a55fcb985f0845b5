import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RecordList } from '@/components/common/RecordList';
import { ContactCard } from '@/components/contacts/ContactCard';
import { useCustomerContacts } from '@/hooks/useCustomerDetails';
import type { Customer } from '@/services/api/types';

export function ContactsTab({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const list = useCustomerContacts(customer.id);
  const action = {
    label: t('customers.contacts.new'),
    icon: 'add' as const,
    onPress: () => router.push(`/contacts/new?customerId=${customer.id}`),
  };
  return (
    <RecordList
      list={list}
      header={list.records.length > 0 && <Button variant="secondary" {...action} />}
      renderItem={(contact) => <ContactCard contact={contact} customerName={customer.name} />}
      emptyState={{
        icon: 'people',
        title: t('customers.contacts.emptyTitle'),
        prompt: t('customers.contacts.emptyPrompt'),
        action,
      }}
    />
  );
}

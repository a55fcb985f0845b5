import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openNewActivity } from '@/components/activities/openActivity';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { QuickActions } from '@/components/detail/HeroDetails';
import { AddDocumentSheet } from '@/components/documents/AddDocumentSheet';
import { useCall } from '@/hooks/useCall';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useCustomerContacts } from '@/hooks/useCustomerDetails';
import { useIntegrationFeatures } from '@/hooks/useIntegrations';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Customer } from '@/services/api/types';
import { joinParts } from '@/utils/text';

const MAX_RECIPIENT_COUNT = 30;

type OpenSheet = 'call' | 'email' | 'add' | 'document' | null;

function useRecipients({
  id: customerId,
  name: customerName,
  phone: mainPhone,
}: Customer): Record<'call' | 'email', MenuItem[]> {
  const { t } = useTranslation();
  const startCall = useCall();
  const { openMail } = useOpenLink();
  const contacts = useCustomerContacts(customerId).records;
  const mainNumber = { name: customerName, title: t('customers.mainNumber'), phone: mainPhone };
  return {
    call: [mainNumber, ...contacts]
      .filter(({ phone }) => phone !== '')
      .map(({ name, title, phone }) => ({
        label: name,
        description: joinParts(title, phone),
        icon: 'call',
        onPress: () =>
          startCall(phone, { name, description: name === customerName ? phone : customerName, customerId }),
      })),
    email: contacts
      .filter(({ email }) => email !== '')
      .map(({ name, email }) => ({
        label: name,
        description: email,
        icon: 'mail',
        tone: 'violet',
        onPress: () => void openMail(email),
      })),
  };
}

/** Call and Email appear when there is someone to reach, and ask whom when there are several. */
export function CustomerActions({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { checkIn } = useCheckIn();
  const canBrowse = useIntegrationFeatures()?.canBrowseDocuments;
  const recipients = useRecipients(customer);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = () => setOpenSheet(null);
  const customerId = customer.id;

  function chooseRecipient(channel: 'call' | 'email'): void {
    if (recipients[channel].length === 1) recipients[channel][0].onPress();
    else setOpenSheet(channel);
  }

  const addItems: MenuItem[] = [
    {
      label: t('labels.entity.opportunities'),
      icon: 'wallet',
      tone: 'green',
      onPress: () => router.push(`/opportunities/new?customerId=${customerId}`),
    },
    {
      label: t('labels.entity.activities'),
      icon: 'calendar',
      tone: 'violet',
      onPress: () => openNewActivity({ customerId }),
    },
    {
      label: t('labels.entity.contacts'),
      icon: 'person-add',
      onPress: () => router.push(`/contacts/new?customerId=${customerId}`),
    },
    {
      label: t('labels.entity.documents'),
      icon: 'document-text',
      tone: 'amber',
      onPress: () => setOpenSheet('document'),
    },
  ];
  return (
    <>
      <QuickActions
        actions={[
          recipients.call.length > 0 && {
            label: t('common.call'),
            icon: 'call-outline',
            onPress: () => chooseRecipient('call'),
          },
          recipients.email.length > 0 && {
            label: t('common.email'),
            icon: 'mail-outline',
            onPress: () => chooseRecipient('email'),
          },
          { label: t('customers.checkIn'), icon: 'location-outline', onPress: () => checkIn({ customerId }) },
          { label: t('common.add'), icon: 'add-circle-outline', onPress: () => setOpenSheet('add') },
        ]}
      />
      {(openSheet === 'call' || openSheet === 'email') && (
        <MenuSheet
          title={t(openSheet === 'call' ? 'customers.whoToCall' : 'customers.whoToEmail')}
          items={recipients[openSheet].slice(0, MAX_RECIPIENT_COUNT)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'add' && (
        <MenuSheet
          title={t('customers.addTitle', { name: customer.name })}
          items={addItems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'document' && (
        <AddDocumentSheet canBrowse={canBrowse} customerId={customerId} onClose={closeSheet} />
      )}
    </>
  );
}

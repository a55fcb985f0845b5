import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/common/MenuSheet';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { useAddressBookPermission } from '@/hooks/useAddressBook';

export function AddLeadsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isAddressBookDenied = useAddressBookPermission() === 'denied';
  return (
    <MenuSheet
      title={t('leads.add')}
      onClose={onClose}
      items={[
        {
          label: t('leads.addSheet.form'),
          description: t('leads.addSheet.formDescription'),
          icon: 'create',
          onPress: () => router.push('/leads/new'),
        },
        !isAddressBookDenied && {
          label: t('leads.addSheet.contacts'),
          description: t('leads.addSheet.contactsDescription'),
          icon: 'people',
          tone: 'violet',
          onPress: () => router.push('/leads/contacts'),
        },
        {
          label: t('leads.addSheet.file'),
          description: t('leads.addSheet.fileDescription'),
          icon: 'document-text',
          tone: 'green',
          onPress: () => router.push('/imports/leads'),
        },
      ]}
    >
      {isAddressBookDenied && (
        <PermissionBanner icon="people-outline" text={t('leads.addSheet.contactsDenied')} />
      )}
    </MenuSheet>
  );
}

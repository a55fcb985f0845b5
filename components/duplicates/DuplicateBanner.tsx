import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCustomerDuplicates } from '@/hooks/useDuplicates';

export function DuplicateWarning(details: { name: string; phone: string; excludedId?: string }) {
  const { t } = useTranslation();
  const [duplicate] = useCustomerDuplicates(details);
  if (!duplicate) return null;
  const action = { label: t('customers.open'), onPress: () => router.push(`/customers/${duplicate.id}`) };
  return (
    <Banner
      tone="amber"
      icon="copy-outline"
      text={t('customers.duplicate', { name: duplicate.name })}
      action={action}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useUserName } from '@/hooks/useRecords';

/** Warns that `count` opportunities go to an owner who cannot read their customer. */
export function HiddenCustomersBanner({ ownerId, count }: { ownerId: string | null; count: number }) {
  const { t } = useTranslation();
  const name = useUserName(ownerId);
  if (count === 0) return null;
  return (
    <Banner tone="amber" icon="eye-off-outline" text={t('reassignment.hiddenCustomers', { name, count })} />
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCustomerAccess } from '@/hooks/useCustomerAccess';
import { useUserName } from '@/hooks/useRecords';
import type { Opportunity } from '@/services/api/types';

interface CustomerAccessWarningProps {
  opportunity: Opportunity;
  ownerId: string;
}

/** Shows when `opportunity` is about to go to an owner who cannot read its customer. */
export function CustomerAccessWarning({ opportunity, ownerId }: CustomerAccessWarningProps) {
  const { t } = useTranslation();
  const name = useUserName(ownerId);
  const access = useCustomerAccess(opportunity, ownerId);
  if (access === 'readable' || ownerId === opportunity.ownerId) return null;
  const text = t(`reassignment.customerAccess.${access}`, { name, customer: opportunity.customerName });
  return <Banner tone="amber" icon="eye-off-outline" text={text} />;
}

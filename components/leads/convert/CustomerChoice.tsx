import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { RadioCards } from '@/components/form/RadioCards';
import { useCustomerDescription } from '@/hooks/useCustomerDescription';
import type { Customer, Schemas } from '@/services/api/types';

/** Says that a customer matches. Of an unreadable one, it says nothing more. */
export function MatchBanner({ matches }: { matches: Schemas['CustomerMatches'] }) {
  const { t } = useTranslation();
  const hasReadableMatch = matches.matchingCustomers.length > 0;
  if (!hasReadableMatch && !matches.hasHiddenMatch) return null;
  return (
    <Banner
      tone="amber"
      icon="copy-outline"
      text={t(hasReadableMatch ? 'leads.convert.matchFound' : 'leads.convert.hiddenMatch')}
    />
  );
}

interface CustomerChoiceProps {
  customers: Customer[];
  /** The customer to link, or null for a new one. */
  value: string | null;
  onChange: (customerId: string | null) => void;
}

export function CustomerChoice({ customers, value, onChange }: CustomerChoiceProps) {
  const { t } = useTranslation();
  const describeCustomer = useCustomerDescription();
  if (customers.length === 0) return null;
  const options = [
    ...customers.map((customer) => ({
      value: customer.id,
      label: t('leads.convert.linkTo', { name: customer.name }),
      description: describeCustomer(customer),
    })),
    { value: null, label: t('leads.convert.createNew') },
  ];
  return <RadioCards options={options} value={value} onChange={onChange} />;
}

import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/common/Hero';
import { HeroPill } from '@/components/common/Pill';
import { HeroFact, HeroFacts } from '@/components/detail/HeroDetails';
import { useCachedRecord, useUserName } from '@/hooks/useRecords';
import type { Customer } from '@/services/api/types';
import { LIFECYCLE_TONES } from '@/theme/tones';
import { joinParts } from '@/utils/text';

import { CustomerActions } from './CustomerActions';
import { CustomerMenu } from './CustomerMenu';

export function CustomerHero({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const ownerName = useUserName(customer.ownerId);
  const territory = useCachedRecord('territories', customer.territoryId);
  const [street] = customer.address.split(/[,\n]/);
  return (
    <Hero
      title={customer.name}
      subtitle={joinParts(customer.industry, street)}
      actions={<CustomerMenu customer={customer} />}
    >
      <HeroFacts>
        <HeroPill
          tone={LIFECYCLE_TONES[customer.lifecycle]}
          label={t(`labels.lifecycle.${customer.lifecycle}`)}
        />
        <HeroFact icon="person-outline" text={ownerName} />
        <HeroFact icon="map-outline" text={territory?.name ?? t('customers.noTerritory')} />
      </HeroFacts>
      <CustomerActions customer={customer} />
    </Hero>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openNewActivity } from '@/components/activities/openActivity';
import { TimelineCard } from '@/components/activities/TimelineCard';
import { Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { QuickActions } from '@/components/detail/HeroDetails';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { DocumentsCard } from '@/components/documents/DocumentsCard';
import { SendEmailSheet } from '@/components/integrations/SendEmailSheet';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useMayReadCustomer } from '@/hooks/useMayReadCustomer';
import { useCompany, useCurrentUser } from '@/hooks/useRecords';
import type { Opportunity } from '@/services/api/types';
import { canMoveOpportunity } from '@/utils/stageRules';

import { ClosingFooter } from './ClosingFooter';
import { LineItemsCard } from './LineItemsCard';
import { useStageMoves } from './moves/useStageMoves';
import { OpportunityBanners } from './OpportunityBanners';
import { OpportunityMenu } from './OpportunityMenu';
import { OpportunitySummary } from './OpportunitySummary';
import { StageChevrons } from './StageChevrons';

function OpportunityDetails({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const moves = useStageMoves();
  const { checkIn } = useCheckIn();
  const canMove = canMoveOpportunity(useCurrentUser(), opportunity, useCompany().timeZone);
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const mayReadCustomer = useMayReadCustomer(opportunity.customerId);
  const parent = { opportunityId: opportunity.id };

  return (
    <Screen>
      <Hero
        title={opportunity.title}
        subtitle={opportunity.customerName}
        actions={<OpportunityMenu opportunity={opportunity} onMove={moves.openMoveMenu} />}
      >
        <StageChevrons
          opportunity={opportunity}
          onSelect={canMove ? (stage) => moves.requestMove(opportunity, stage) : undefined}
        />
        <QuickActions
          actions={[
            {
              label: t('integrations.email.title'),
              icon: 'mail-outline',
              onPress: () => setIsEmailOpen(true),
            },
            {
              label: t('opportunities.detail.checkIn'),
              icon: 'location-outline',
              onPress: () => checkIn(parent),
            },
            {
              label: t('opportunities.detail.addActivity'),
              icon: 'add-circle-outline',
              onPress: () => openNewActivity(parent),
            },
          ]}
        />
      </Hero>
      <ScrollContent>
        <RecordSyncBanner recordId={opportunity.id} />
        <OpportunityBanners opportunity={opportunity} />
        <OpportunitySummary
          opportunity={opportunity}
          onMove={(stage) => moves.requestMove(opportunity, stage)}
        />
        <LineItemsCard opportunity={opportunity} />
        <TimelineCard parent={parent} title={t('opportunities.detail.timeline')} />
        {mayReadCustomer && (
          <DocumentsCard customerId={opportunity.customerId} opportunityId={opportunity.id} />
        )}
      </ScrollContent>
      {canMove && <ClosingFooter opportunity={opportunity} moves={moves} />}
      {isEmailOpen && <SendEmailSheet opportunity={opportunity} onClose={() => setIsEmailOpen(false)} />}
      {moves.overlay}
    </Screen>
  );
}

export function OpportunityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="opportunities" id={id}>
      {(opportunity) => <OpportunityDetails opportunity={opportunity} />}
    </RecordLoader>
  );
}

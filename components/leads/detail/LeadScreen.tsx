import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimelineCard } from '@/components/activities/TimelineCard';
import { Banner } from '@/components/common/Banner';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { RoutingPendingBanner } from '@/components/integrations/RoutingPendingBanner';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import type { Lead } from '@/services/api/types';
import { isOpenLead } from '@/utils/leads';

import { ConversionCard } from './ConversionCard';
import { LeadDetailsCard } from './LeadDetailsCard';
import { LeadHero } from './LeadHero';
import { LeadSheets, type LeadSheetName } from './LeadSheets';
import { LeadStatusActions } from './LeadStatusActions';
import { NextFollowUpCard } from './NextFollowUpCard';

function LeadDetail({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<LeadSheetName | null>(null);
  return (
    <Screen>
      <LeadHero lead={lead} onOpenMenu={() => setOpenSheet('menu')} />
      <ScrollContent>
        <RecordSyncBanner recordId={lead.id} />
        <RoutingPendingBanner lead={lead} />
        {lead.status === 'disqualified' && (
          <Banner
            tone="slate"
            icon="close-circle-outline"
            lead={`${t('labels.leadStatus.disqualified')}.`}
            text={lead.disqualifyReason ?? ''}
          />
        )}
        {lead.status === 'converted' && <ConversionCard lead={lead} />}
        {isOpenLead(lead) && <NextFollowUpCard lead={lead} />}
        <TimelineCard parent={{ leadId: lead.id }} title={t('leads.followUp.history')} />
        <LeadDetailsCard lead={lead} />
      </ScrollContent>
      <LeadStatusActions lead={lead} />
      <LeadSheets lead={lead} openSheet={openSheet} onChangeSheet={setOpenSheet} />
    </Screen>
  );
}

export function LeadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="leads" id={id}>
      {(lead) => <LeadDetail lead={lead} />}
    </RecordLoader>
  );
}

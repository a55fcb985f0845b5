import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimelineCard } from '@/components/activities/TimelineCard';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { goBack, Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { RoutingPendingBanner } from '@/components/integrations/RoutingPendingBanner';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useRecordsState } from '@/hooks/useRecords';
import type { Lead } from '@/services/api/types';
import { isOpenLead } from '@/utils/leads';

import { ConversionCard } from './ConversionCard';
import { LeadDetailsCard } from './LeadDetailsCard';
import { LeadHero } from './LeadHero';
import { LeadSheets, type LeadSheetName } from './LeadSheets';
import { LeadStatusActions } from './LeadStatusActions';
import { NextFollowUpCard } from './NextFollowUpCard';

function LeadDetail({ lead, onOpenSheet }: { lead: Lead; onOpenSheet: (sheetName: LeadSheetName) => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <LeadHero lead={lead} onOpenMenu={() => onOpenSheet('menu')} />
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
        {isOpenLead(lead) && <NextFollowUpCard lead={lead} onLogFollowUp={() => onOpenSheet('followUp')} />}
        <TimelineCard parent={{ leadId: lead.id }} title={t('leads.followUp.history')} />
        <LeadDetailsCard lead={lead} />
      </ScrollContent>
      <LeadStatusActions lead={lead} onDisqualify={() => onOpenSheet('disqualify')} />
    </Screen>
  );
}

function RoutedLeadNotice({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title={lead.name} subtitle={lead.company} />
      <ScrollContent>
        <EmptyState
          icon="git-branch"
          title={t('leads.detail.routedAwayTitle')}
          prompt={t('leads.detail.routedAwayMessage')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function LeadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [openSheet, setOpenSheet] = useState<LeadSheetName | null>(null);
  // Routing can move a new lead while its creator types in a sheet. The server still accepts that work.
  const isRoutedAway = useRecordsState(
    ({ tables }) =>
      !tables.leads.has(id) &&
      [...tables.notifications.values()].some(
        ({ kind, recordId }) => kind === 'lead_routed_away' && recordId === id,
      ),
  );
  return (
    <RecordLoader entity="leads" id={id} isSnapshot={isRoutedAway}>
      {(lead) => (
        <>
          {isRoutedAway ? (
            <RoutedLeadNotice lead={lead} />
          ) : (
            <LeadDetail lead={lead} onOpenSheet={setOpenSheet} />
          )}
          <LeadSheets lead={lead} openSheet={openSheet} onChangeSheet={setOpenSheet} />
        </>
      )}
    </RecordLoader>
  );
}

import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Card, CardFooter } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { SwipeActions, type SwipeAction } from '@/components/common/SwipeActions';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { buildLeadTarget, useCall } from '@/hooks/useCall';
import { useDueText } from '@/hooks/useDueText';
import { useCurrentUser, useUserName } from '@/hooks/useRecords';
import { useStartSelection } from '@/hooks/useSelection';
import type { Lead } from '@/services/api/types';
import { LEAD_STATUS_TONES } from '@/theme/tones';

/** The sync state, pending routing, a colleague's name or the source: the first that applies. */
function LeadBadge({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const ownerName = useUserName(lead.ownerId);
  const isOwnLead = useCurrentUser().id === lead.ownerId;
  return (
    <SyncBadge recordId={lead.id}>
      {lead.routingStatus === 'pending' ? (
        <Pill tone="amber" label={t('leads.routingPending')} />
      ) : (
        <Text variant="meta" color="muted" numberOfLines={1} className="max-w-[35%]">
          {isOwnLead ? t(`leads.source.${lead.source}`) : ownerName}
        </Text>
      )}
    </SyncBadge>
  );
}

function LeadFooter({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const describeDueTime = useDueText();
  const trailing = <LeadBadge lead={lead} />;
  if (lead.status === 'converted')
    return <CardFooter icon="business-outline" text={t('leads.detail.nowCustomer')} trailing={trailing} />;
  if (lead.status === 'disqualified')
    return <CardFooter icon="close-circle-outline" text={lead.disqualifyReason ?? ''} trailing={trailing} />;
  const { text, isOverdue } = describeDueTime(lead.dueAt);
  return (
    <CardFooter icon="time-outline" text={text} color={isOverdue ? 'red' : undefined} trailing={trailing} />
  );
}

export const LeadCard = memo(function LeadCard({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const startCall = useCall();
  const startSelection = useStartSelection(lead.id);
  const callAction: SwipeAction = {
    label: t('common.call'),
    icon: 'call',
    tone: 'green',
    onSwipe: () => startCall(lead.phone, buildLeadTarget(lead)),
  };
  return (
    <SwipeActions recordId={lead.id} leftAction={lead.phone ? callAction : undefined}>
      <Card onPress={() => router.push(`/leads/${lead.id}`)} onLongPress={startSelection}>
        <Row
          title={lead.name}
          subtitle={lead.company || lead.phone || lead.email}
          leading={<Avatar name={lead.name} />}
          trailing={
            <Pill tone={LEAD_STATUS_TONES[lead.status]} label={t(`labels.leadStatus.${lead.status}`)} />
          }
        />
        <LeadFooter lead={lead} />
      </Card>
    </SwipeActions>
  );
});

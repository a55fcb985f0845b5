import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { PreviewCard } from '@/components/dashboard/PreviewCard';
import { openList } from '@/components/navigation/openList';
import { buildLeadTarget, useCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { useRecordList } from '@/hooks/useRecordList';
import { useCompany, useCurrentUser } from '@/hooks/useRecords';
import type { Lead } from '@/services/api/types';
import { addDays, getStartOfDay, getToday } from '@/utils/dates';
import { compareByDueTime, isOpenLead } from '@/utils/leads';
import { moment } from '@/utils/moment';

function LeadDueRow({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const startCall = useCall();
  const dueText = moment(lead.dueAt).isBefore() ? (
    <Text variant="metaStrong" color="red">
      {t('home.overdueLead')}
    </Text>
  ) : (
    formatTime(lead.dueAt ?? '')
  );
  const callButton = (
    <IconButton
      icon="call-outline"
      color="blue"
      label={t('home.callName', { name: lead.name })}
      onPress={() => startCall(lead.phone, buildLeadTarget(lead))}
    />
  );
  return (
    <Row
      leading={<Avatar name={lead.name} />}
      title={lead.name}
      subtitle={
        <>
          {dueText}
          {lead.company && ` · ${lead.company}`}
        </>
      }
      action={lead.phone !== '' && callButton}
      onPress={() => router.push(`/leads/${lead.id}`)}
    />
  );
}

export function LeadsDueCard() {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { timeZone } = useCompany();
  const today = getToday(timeZone);
  const filter = useMemo(() => {
    const endOfDayMs = Date.parse(getStartOfDay(addDays(today, 1), timeZone));
    return (lead: Lead) =>
      lead.ownerId === userId && isOpenLead(lead) && Date.parse(lead.dueAt ?? '') < endOfDayMs;
  }, [userId, today, timeZone]);
  return (
    <PreviewCard
      title={t('home.leadsDue')}
      emptyText={t('home.noLeadsDue')}
      emptyAction={{ label: t('home.addLead'), onPress: () => router.push('/leads/new') }}
      list={useRecordList('leads', { filter, compare: compareByDueTime, isServerEnabled: false })}
      renderRow={(lead) => <LeadDueRow lead={lead} />}
      onOpenAll={() => openList('/leads', { due: 'today' })}
    />
  );
}

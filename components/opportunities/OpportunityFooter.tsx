import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { CardFooter } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useFormat } from '@/hooks/useFormat';
import { useNextActivity } from '@/hooks/useNextActivity';
import { useCompany } from '@/hooks/useRecords';
import type { Opportunity, Stage } from '@/services/api/types';
import { countDaysFromToday } from '@/utils/dates';
import { countStaleDays } from '@/utils/opportunityFilters';
import { joinParts } from '@/utils/text';

type FooterLine = Omit<ComponentProps<typeof CardFooter>, 'trailing'>;

interface OpportunityFooterProps {
  opportunity: Opportunity;
  stage: Stage | undefined;
  ownerName: string | undefined;
}

function useFooterLines(opportunity: Opportunity, stage: Stage | undefined): FooterLine[] {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useFormat();
  const staleDayCount = countStaleDays(opportunity, stage, useCompany().timeZone);
  const nextActivity = useNextActivity(opportunity.id);
  if (stage?.kind === 'won') return [{ icon: 'trophy-outline', text: stage.name, color: 'green' }];
  if (stage?.kind === 'lost')
    return [{ icon: 'close-circle-outline', text: opportunity.lostReason ?? stage.name }];

  const lines: FooterLine[] = [];
  if (staleDayCount !== null) {
    lines.push({
      icon: 'time-outline',
      text: t('opportunities.card.stale', { count: staleDayCount }),
      color: 'amber',
    });
  }
  if (nextActivity) {
    const { type, dueAt, subject } = nextActivity;
    const isOverdue = dueAt !== null && countDaysFromToday(dueAt) < 0;
    const text = joinParts(t(`labels.activityType.${type}`), dueAt ? formatDateTime(dueAt) : subject);
    lines.push({ icon: `${ACTIVITY_ICONS[type]}-outline`, text, color: isOverdue ? 'red' : undefined });
  }
  const text = t('opportunities.card.lastActivity', { day: formatDay(opportunity.lastActivityAt) });
  return lines.length > 0 ? lines : [{ icon: 'time-outline', text }];
}

/** The outcome of a closed opportunity. For an open one: whether it is stale, and what comes next. */
export function OpportunityFooter({ opportunity, stage, ownerName }: OpportunityFooterProps) {
  const lines = useFooterLines(opportunity, stage);
  const trailing = (
    <SyncBadge recordId={opportunity.id}>
      {ownerName !== undefined && (
        <Text variant="meta" color="muted" numberOfLines={1} className="max-w-[35%]">
          {ownerName}
        </Text>
      )}
    </SyncBadge>
  );
  return (
    <View className="gap-1">
      {lines.map((line, index) => (
        <CardFooter key={index} {...line} trailing={index === 0 && trailing} />
      ))}
    </View>
  );
}

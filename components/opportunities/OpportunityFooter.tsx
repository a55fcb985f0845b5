import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { Avatar } from '@/components/common/Avatar';
import { CardFooter } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useFormat } from '@/hooks/useFormat';
import { useNextActivity } from '@/hooks/useNextActivity';
import { useCompany } from '@/hooks/useRecords';
import type { Opportunity, Stage } from '@/services/api/types';
import { countDaysBetween, countDaysFromToday, getDayOfInstant } from '@/utils/dates';
import { countStaleDays } from '@/utils/opportunityFilters';
import { joinParts } from '@/utils/text';

const MIN_WIDTH_FOR_OWNER_NAME = 375;

type FooterLine = Omit<ComponentProps<typeof CardFooter>, 'trailing'>;

interface OpportunityFooterProps {
  opportunity: Opportunity;
  stage: Stage | undefined;
  ownerName: string | undefined;
}

function useFooterLines(opportunity: Opportunity, stage: Stage | undefined): FooterLine[] {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useFormat();
  const { timeZone } = useCompany();
  const staleDayCount = countStaleDays(opportunity, stage, timeZone);
  const nextActivity = useNextActivity(opportunity.id);
  if (stage?.kind === 'won') {
    const { createdAt, stageEnteredAt } = opportunity;
    const count = countDaysBetween(
      getDayOfInstant(createdAt, timeZone),
      getDayOfInstant(stageEnteredAt, timeZone),
    );
    const text = count > 0 ? t('opportunities.card.wonAfter', { count }) : stage.name;
    return [{ icon: 'trophy-outline', text, color: 'green' }];
  }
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

/** On a narrow screen, initials leave room for the footer's text. */
function OwnerLabel({ name }: { name: string }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_WIDTH_FOR_OWNER_NAME) {
    return (
      <View accessible role="img" aria-label={name} className="-my-1">
        <Avatar isRound name={name} size={26} />
      </View>
    );
  }
  return (
    <Text variant="meta" color="muted" numberOfLines={1} className="max-w-[35%]">
      {name}
    </Text>
  );
}

/** The outcome of a closed opportunity. For an open one: whether it is stale, and what comes next. */
export function OpportunityFooter({ opportunity, stage, ownerName }: OpportunityFooterProps) {
  const lines = useFooterLines(opportunity, stage);
  const trailing = (
    <SyncBadge recordId={opportunity.id}>
      {ownerName !== undefined && <OwnerLabel name={ownerName} />}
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

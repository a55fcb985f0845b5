import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCachedRecord, useCompany, useCurrentUser } from '@/hooks/useRecords';
import type { Opportunity } from '@/services/api/types';
import { STAGE_KIND_TONES } from '@/theme/tones';
import { getDayOfInstant } from '@/utils/dates';
import { isCloseDatePassed } from '@/utils/opportunityFilters';
import { hasManagerRights } from '@/utils/scope';
import { canMoveOpportunity } from '@/utils/stageRules';

import { OpportunityFooter } from './OpportunityFooter';

interface OpportunityCardProps {
  opportunity: Opportunity;
  /** For a card under a heading that already names its stage. */
  isStageHidden?: boolean;
  /** Adds a "Move to" button, when the user may move the opportunity. */
  onMove?: (opportunity: Opportunity) => void;
  onLongPress?: () => void;
  longPressDelayMs?: number;
}

function CloseDateText({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormat();
  const { timeZone } = useCompany();
  const { closedAt, expectedClose, probability } = opportunity;
  const day = closedAt ? getDayOfInstant(closedAt, timeZone) : expectedClose;
  return (
    <Text variant="meta" color="muted">
      {!closedAt && `${formatPercent(probability, 0)}${day ? ' · ' : ''}`}
      {day && isCloseDatePassed(opportunity, timeZone) ? (
        <Text variant="metaStrong" color="red">
          {t('opportunities.card.wasDue', { day: formatDate(day) })}
        </Text>
      ) : (
        day && formatDate(day)
      )}
    </Text>
  );
}

export const OpportunityCard = memo(function OpportunityCard(props: OpportunityCardProps) {
  const { opportunity, isStageHidden = false, onMove, ...longPressProps } = props;
  const { id, title, customerName, amount, currency, ownerId } = opportunity;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const stage = useCachedRecord('stages', opportunity.stageId);
  const owner = useCachedRecord('users', hasManagerRights(user) || ownerId !== user.id ? ownerId : null);
  const hasMoveButton = onMove !== undefined && canMoveOpportunity(user, opportunity, timeZone);

  return (
    <View>
      <Card onPress={() => router.push(`/opportunities/${id}`)} {...longPressProps}>
        <View className={`flex-row items-start gap-2 ${hasMoveButton ? 'pr-8' : ''}`}>
          <View className="flex-1">
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" color="muted" numberOfLines={1}>
              {customerName}
            </Text>
          </View>
          {stage && !isStageHidden && (
            <View className="max-w-[40%]">
              <Pill tone={STAGE_KIND_TONES[stage.kind]} label={stage.name} />
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant={amount === null ? 'body' : 'section'} color={amount === null ? 'muted' : 'text'}>
            {amount === null ? t('opportunities.noAmount') : formatMoney(amount, currency)}
          </Text>
          <CloseDateText opportunity={opportunity} />
        </View>
        <OpportunityFooter opportunity={opportunity} stage={stage} ownerName={owner?.displayName} />
      </Card>
      {hasMoveButton && (
        <View className="absolute right-0.5 top-0.5">
          <IconButton
            icon="arrow-forward-circle-outline"
            label={t('opportunities.card.move', { title })}
            onPress={() => onMove(opportunity)}
          />
        </View>
      )}
    </View>
  );
});

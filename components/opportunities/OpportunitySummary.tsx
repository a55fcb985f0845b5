import Big from 'big.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { DetailRow } from '@/components/detail/DetailRow';
import { Stats, type Stat } from '@/components/detail/Stats';
import { DatePrompt } from '@/components/form/DateInput';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useMayReadCustomer } from '@/hooks/useMayReadCustomer';
import { useCompany, useCurrentUser, useUserName } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useStages } from '@/hooks/useStages';
import type { Opportunity, Stage } from '@/services/api/types';
import { STAGE_KIND_TONES } from '@/theme/tones';
import { getDayOfInstant } from '@/utils/dates';
import { pickChangedFields } from '@/utils/records';
import { canEditOpportunity } from '@/utils/stageRules';

import { ProbabilitySheet } from './ProbabilitySheet';

function ForecastStats({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatPercent } = useFormat();
  const { updateRecord } = useRecordWriter();
  const canEdit = canEditOpportunity(useCurrentUser(), opportunity);
  const [editedField, setEditedField] = useState<'probability' | 'expectedClose' | null>(null);
  const closeEditor = () => setEditedField(null);
  const rescheduling = useAction((day: string) =>
    updateRecord('opportunities', opportunity, pickChangedFields(opportunity, { expectedClose: day })),
  );
  const { amount, currency, probability, expectedClose } = opportunity;

  const buildEditableStat = (field: 'probability' | 'expectedClose', value: string): Stat => ({
    label: t(`fields.${field}`),
    value,
    ...(canEdit && { color: 'blue', onPress: () => setEditedField(field) }),
  });
  const weightedAmount = amount && formatMoney(Big(amount).times(probability).div(100).round(), currency);
  return (
    <>
      <Stats
        stats={[
          buildEditableStat('probability', formatPercent(probability, 0)),
          buildEditableStat('expectedClose', expectedClose ? formatDate(expectedClose) : t('common.notSet')),
          ...(weightedAmount ? [{ label: t('opportunities.detail.weighted'), value: weightedAmount }] : []),
        ]}
      />
      {editedField === 'probability' && <ProbabilitySheet opportunity={opportunity} onClose={closeEditor} />}
      {editedField === 'expectedClose' && (
        <DatePrompt
          title={t('fields.expectedClose')}
          mode="date"
          value={expectedClose}
          onPick={rescheduling.run}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

function PeopleCard({ opportunity: { customerId, customerName, ownerId } }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const ownerName = useUserName(ownerId);
  const mayReadCustomer = useMayReadCustomer(customerId);
  return (
    <Card>
      <Row
        title={customerName}
        subtitle={t('fields.customerId')}
        leading={<Avatar name={customerName} />}
        hasChevron={mayReadCustomer}
        onPress={mayReadCustomer ? () => router.push(`/customers/${customerId}`) : undefined}
      />
      <Row title={ownerName} subtitle={t('fields.ownerId')} leading={<Avatar name={ownerName} isRound />} />
    </Card>
  );
}

interface OpportunitySummaryProps {
  opportunity: Opportunity;
  onMove: (stage: Stage) => void;
}

export function OpportunitySummary({ opportunity, onMove }: OpportunitySummaryProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { timeZone } = useCompany();
  const canEdit = canEditOpportunity(useCurrentUser(), opportunity);
  const stages = useStages();
  const stage = stages.find(({ id }) => id === opportunity.stageId);
  const nextStage = stage && stages.find(({ kind, order }) => kind === 'open' && order > stage.order);
  const { amount, currency, createdAt, closedAt, lostReason } = opportunity;
  const formatCompanyDay = (instant: string) => formatDate(getDayOfInstant(instant, timeZone));

  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View>
            <Text variant="meta" color="muted">
              {t('fields.amount')}
            </Text>
            <Text variant="title" color={amount === null ? 'muted' : 'text'}>
              {amount === null ? t('common.notSet') : formatMoney(amount, currency)}
            </Text>
          </View>
          {stage && (
            <Pill
              tone={STAGE_KIND_TONES[stage.kind]}
              icon={stage.kind === 'won' ? 'trophy' : undefined}
              label={stage.name}
            />
          )}
        </View>
        <Divider />
        {closedAt ? (
          <Stats
            stats={[
              { label: t('opportunities.detail.created'), value: formatCompanyDay(createdAt) },
              { label: t('opportunities.detail.closed'), value: formatCompanyDay(closedAt) },
            ]}
          />
        ) : (
          <ForecastStats opportunity={opportunity} />
        )}
        <DetailRow label={t('fields.lostReason')} value={lostReason} />
        {canEdit && nextStage && (
          <Button
            variant="secondary"
            isCompact
            icon="arrow-forward"
            label={t('opportunities.move.toStage', { stage: nextStage.name })}
            onPress={() => onMove(nextStage)}
          />
        )}
      </Card>
      <PeopleCard opportunity={opportunity} />
    </>
  );
}

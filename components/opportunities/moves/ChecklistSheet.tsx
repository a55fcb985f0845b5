import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { DateInput } from '@/components/form/DateInput';
import { useFormat } from '@/hooks/useFormat';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useOpportunityForm } from '@/hooks/useOpportunityForm';
import { useCompany, useCurrentUser } from '@/hooks/useRecords';
import { useStages } from '@/hooks/useStages';
import type { Opportunity, Stage, UpdatePayload } from '@/services/api/types';
import { getToday } from '@/utils/dates';
import { moment } from '@/utils/moment';
import { buildOpportunityInput, pickOpportunityChanges, readTypedAmount } from '@/utils/opportunityForm';
import { hasManagerRights } from '@/utils/scope';
import {
  findMissingFields,
  getChecklistFields,
  getStagesToWin,
  getStepTowards,
  isRefusedSkip,
} from '@/utils/stageRules';
import { joinParts } from '@/utils/text';

import { ChecklistItem } from './ChecklistItem';
import { MOVE_STYLES } from './stageStyles';

interface ChecklistSheetProps {
  opportunity: Opportunity;
  /** The stages to enter, in order. */
  steps: Stage[];
  /** Replaces a refused skip with a move that the user may make. What was typed stays. */
  onChangeSteps: (steps: Stage[]) => void;
  onMove: (changes: UpdatePayload<'opportunities'>) => Promise<void>;
  onClose: () => void;
}

function useMoveText(opportunity: Opportunity, destination: Stage): { title: string; confirmLabel: string } {
  const { t } = useTranslation();
  const stage = destination.name;
  if (destination.kind !== 'open') {
    const label = t(
      destination.kind === 'won' ? 'opportunities.move.markWon' : 'opportunities.move.markLost',
    );
    return { title: label, confirmLabel: label };
  }
  return opportunity.closedAt
    ? { title: t('opportunities.move.reopenIn', { stage }), confirmLabel: t('opportunities.move.reopen') }
    : { title: t('opportunities.move.toStage', { stage }), confirmLabel: t('opportunities.move.confirm') };
}

/** What a move requires. Missing fields are highlighted, and can be filled in place. */
export function ChecklistSheet({ opportunity, steps, onChangeSteps, onMove, onClose }: ChecklistSheetProps) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const user = useCurrentUser();
  const stages = useStages();
  const { timeZone } = useCompany();
  const destination = steps[steps.length - 1];
  const { title, confirmLabel } = useMoveText(opportunity, destination);
  const fields = getChecklistFields(steps);
  const today = getToday(timeZone);
  const [closedOn, setClosedOn] = useState(today);

  const form = useOpportunityForm(buildOpportunityInput(opportunity, locale), () => fields);
  const { control, trigger } = form;
  const { isDirty } = useFormState({ control });
  const input = useWatch({ control, compute: (values) => values });
  const missingFields = findMissingFields({ ...input, amount: readTypedAmount(input, locale) }, steps);
  // What is missing is highlighted from the start. A reason for losing is a question, not yet an error.
  const isHighlighting = destination.kind !== 'lost';
  const missingFieldKey = missingFields.join();
  useEffect(() => {
    if (isHighlighting) void trigger();
  }, [trigger, isHighlighting, missingFieldKey]);

  const submission = useFormSubmit(form, async (values) => {
    if (closedOn > today) return;
    const backdating = closedOn < today && {
      occurredAt: moment.tz(closedOn, timeZone).hour(12).toISOString(),
    };
    await onMove({ ...pickOpportunityChanges(opportunity, values), ...backdating });
  });

  const isSkip = isRefusedSkip(user, stages, opportunity, steps[0]);
  const allowedStep = getStepTowards(stages, opportunity, steps[0]);
  const requirementKey = destination.kind === 'won' ? 'winRequirement' : 'requirement';
  const summary = [
    t(`opportunities.move.${requirementKey}`, { count: fields.length }),
    missingFields.length > 0
      ? t('opportunities.move.missing', { count: missingFields.length })
      : t('opportunities.move.complete'),
  ].join(' ');
  const alternative =
    destination.kind === 'won' && !opportunity.closedAt
      ? { label: confirmLabel, steps: getStagesToWin(user, stages, opportunity) }
      : { label: t('opportunities.move.toStage', { stage: allowedStep.name }), steps: [allowedStep] };

  return (
    <Sheet
      {...MOVE_STYLES[destination.kind]}
      title={title}
      subtitle={joinParts(opportunity.title, opportunity.customerName)}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {isSkip && (
        <Banner
          tone="amber"
          icon="play-skip-forward-outline"
          text={t('opportunities.move.skipRefused', { stage: allowedStep.name })}
        />
      )}
      {steps.length > 1 && <Text variant="label">{steps.map(({ name }) => name).join(' → ')}</Text>}
      {fields.length > 0 && isHighlighting && <Text color="muted">{summary}</Text>}
      {fields.map((field) => (
        <ChecklistItem
          key={field}
          {...{ form, opportunity, field }}
          stageName={(steps.find((stage) => getChecklistFields([stage]).includes(field)) ?? destination).name}
          isMissing={missingFields.includes(field)}
        />
      ))}
      {destination.kind !== 'open' && hasManagerRights(user) && (
        <DateInput
          label={t('opportunities.move.closedOn')}
          mode="date"
          value={closedOn}
          onChange={(day) => setClosedOn(day ?? today)}
          errorCode={closedOn > today ? 'future_close_date' : undefined}
          isClearable={false}
        />
      )}
      <SheetActions
        label={isSkip ? alternative.label : confirmLabel}
        variant={destination.kind === 'lost' ? 'danger' : 'primary'}
        isLoading={submission.isRunning}
        onPress={isSkip ? () => onChangeSteps(alternative.steps) : submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}

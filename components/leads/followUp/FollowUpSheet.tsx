import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { ChipsField, TextField } from '@/components/form/fields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { FOLLOW_UP_TYPES, UNCHANGED_DUE_TIME, useLogFollowUp } from '@/hooks/useLogFollowUp';
import type { FollowUpTarget } from '@/services/dialedCalls';
import { joinParts } from '@/utils/text';
import { buildOptionalText, MAX_NOTES_LENGTH } from '@/utils/validation';

import { DuePresetInput } from './DuePresetInput';

const CALL_OUTCOMES = ['connected', 'no_answer', 'voicemail', 'wrong_number'] as const;

function buildFollowUpSchema(isOutcomeRequired: boolean) {
  return z.object({
    type: z.enum(FOLLOW_UP_TYPES),
    outcome: z
      .nullable(z.enum(CALL_OUTCOMES))
      .check(z.refine((outcome) => outcome !== null || !isOutcomeRequired, 'outcome_required')),
    note: buildOptionalText(MAX_NOTES_LENGTH),
    nextDueAt: z.nullable(z.string()),
  });
}

interface FollowUpSheetProps {
  target: FollowUpTarget;
  /** Set after a dialled call: the sheet then asks how that call went. */
  dialedAt?: string;
  onClose: () => void;
}

export function FollowUpSheet({ target, dialedAt, onClose }: FollowUpSheetProps) {
  const { t } = useTranslation();
  const isAfterCall = dialedAt !== undefined;
  const logFollowUp = useLogFollowUp(target, dialedAt);
  const form = useForm({
    resolver: zodResolver(buildFollowUpSchema(isAfterCall)),
    defaultValues: { type: 'call', outcome: null, note: '', nextDueAt: UNCHANGED_DUE_TIME },
  });
  const { control, formState } = form;
  const type = useWatch({ control, name: 'type' });
  const submission = useFormSubmit(form, (values) => logFollowUp(values).then(onClose));

  return (
    <Sheet
      title={t(isAfterCall ? 'leads.followUp.callTitle' : 'leads.followUp.log')}
      subtitle={joinParts(target.name, target.description)}
      icon={isAfterCall ? 'call' : 'chatbubbles'}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {!isAfterCall && (
        <ChipsField
          control={control}
          name="type"
          label={t('fields.type')}
          options={FOLLOW_UP_TYPES.map((value) => ({ value, label: t(`labels.activityType.${value}`) }))}
        />
      )}
      {type === 'call' && (
        <ChipsField
          control={control}
          name="outcome"
          label={t('fields.outcome')}
          isLabelHidden={isAfterCall}
          isClearable={!isAfterCall}
          options={CALL_OUTCOMES.map((value) => ({ value, label: t(`labels.callOutcome.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="note"
        kind="multiline"
        label={t('leads.followUp.note')}
        isLabelHidden
        placeholder={t('leads.followUp.notePlaceholder')}
      />
      <Controller
        control={control}
        name="nextDueAt"
        render={({ field }) => <DuePresetInput value={field.value} onChange={field.onChange} />}
      />
      <SheetActions
        label={t(isAfterCall ? 'leads.followUp.saveCall' : 'common.save')}
        cancelLabel={isAfterCall ? t('leads.followUp.skip') : undefined}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}

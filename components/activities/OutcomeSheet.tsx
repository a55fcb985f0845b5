import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { ChipsField, TextField } from '@/components/form/fields';
import { useActivityOptions } from '@/hooks/useActivityOptions';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Activity } from '@/services/api/types';
import { ACTIVITY_TONES } from '@/theme/tones';
import { ACTIVITY_TYPES, CALL_OUTCOMES } from '@/utils/activities';
import { buildOptionalText, MAX_NOTES_LENGTH } from '@/utils/validation';

import { ACTIVITY_ICONS } from './activityIcons';
import { FollowUpChips } from './FollowUpChips';

const outcomeSchema = z
  .object({
    type: z.enum(ACTIVITY_TYPES),
    outcome: z.nullable(z.enum(CALL_OUTCOMES)),
    result: buildOptionalText(MAX_NOTES_LENGTH),
    followUpAt: z.nullable(z.string()),
  })
  .check(
    z.refine(({ type, outcome }) => type !== 'call' || outcome !== null, {
      path: ['outcome'],
      error: 'required',
    }),
  );

export interface OutcomeValues extends Pick<Activity, 'type' | 'outcome' | 'result'> {
  /** Null is the choice "None". Undefined means that the user made no choice. */
  followUpAt: string | null | undefined;
}

interface OutcomeSheetProps {
  type: Activity['type'];
  /** Defaults to a question about the type, such as "How did the call go?". */
  title?: string;
  subtitle?: string;
  saveLabel: string;
  cancelLabel?: string;
  canChooseType?: boolean;
  initialResult?: string | null;
  /** The sheet closes when this resolves. */
  onSave: (values: OutcomeValues) => Promise<unknown>;
  onClose: () => void;
}

/** Asks how an activity went, and when to follow up. A call needs its outcome; none is preselected. */
export function OutcomeSheet(props: OutcomeSheetProps) {
  const { title, subtitle, saveLabel, cancelLabel, canChooseType, initialResult, onSave, onClose } = props;
  const { t } = useTranslation();
  const { typeOptions, outcomeOptions } = useActivityOptions();
  const form = useForm({
    resolver: zodResolver(outcomeSchema),
    defaultValues: { type: props.type, outcome: null, result: initialResult ?? '', followUpAt: '' },
  });
  const { control, formState } = form;
  const type = useWatch({ control, name: 'type' });
  const submission = useFormSubmit(form, async (values) => {
    await onSave({
      ...values,
      outcome: type === 'call' ? values.outcome : null,
      result: values.result || null,
      followUpAt: values.followUpAt === '' ? undefined : values.followUpAt,
    });
    onClose();
  });

  return (
    <Sheet
      title={title ?? t(`activities.outcomeTitles.${type}`)}
      subtitle={subtitle}
      icon={ACTIVITY_ICONS[type]}
      tone={ACTIVITY_TONES[type]}
      hasUnsavedInput={Boolean(formState.dirtyFields.result)}
      onClose={onClose}
    >
      {canChooseType && (
        <ChipsField control={control} name="type" label={t('fields.type')} options={typeOptions} />
      )}
      {type === 'call' && (
        <ChipsField
          control={control}
          name="outcome"
          label={t('fields.outcome')}
          isLabelHidden={!canChooseType}
          errorText={t('activities.chooseOutcome')}
          options={outcomeOptions}
        />
      )}
      <TextField
        control={control}
        name="result"
        kind="multiline"
        label={t('activities.note')}
        isLabelHidden
        placeholder={t('activities.addNote')}
      />
      <Controller
        control={control}
        name="followUpAt"
        render={({ field }) => <FollowUpChips value={field.value} onChange={field.onChange} />}
      />
      <SheetActions
        label={saveLabel}
        cancelLabel={cancelLabel}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { ChipsField, TextField } from '@/components/form/fields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Lead } from '@/services/api/types';
import { joinParts } from '@/utils/text';
import { buildOptionalText, MAX_MEDIUM_TEXT_LENGTH } from '@/utils/validation';

const REASON_KEYS = [
  'noBudget',
  'notInterested',
  'unreachable',
  'poorFit',
  'competitor',
  'duplicate',
] as const;
// The chosen reason and the details share one stored field.
const MAX_PRESET_LENGTH = 50;

const disqualifySchema = z
  .object({
    reason: z.nullable(z.string()),
    details: buildOptionalText(MAX_MEDIUM_TEXT_LENGTH - MAX_PRESET_LENGTH),
  })
  .check(
    z.refine(({ reason, details }) => reason !== null || details !== '', {
      error: 'disqualify_reason_required',
      path: ['reason'],
    }),
  );

export function DisqualifySheet({ lead, onClose }: { lead: Lead; onClose: () => void }) {
  const { t } = useTranslation();
  const { updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: zodResolver(disqualifySchema),
    defaultValues: { reason: null, details: '' },
  });
  const { control, formState } = form;
  const submission = useFormSubmit(form, async ({ reason, details }) => {
    const disqualifyReason = [reason, details].filter(Boolean).join(': ');
    await updateRecord('leads', lead, { status: 'disqualified', disqualifyReason });
    onClose();
  });
  const options = REASON_KEYS.map((key) => t(`leads.disqualify.reasons.${key}`)).map((label) => ({
    value: label,
    label,
  }));

  return (
    <Sheet
      title={t('leads.disqualify.title')}
      subtitle={joinParts(lead.name, lead.company)}
      icon="close-circle"
      tone="red"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="reason"
        label={t('leads.disqualify.reason')}
        options={options}
        isClearable
      />
      <TextField
        control={control}
        name="details"
        kind="multiline"
        label={t('leads.disqualify.details')}
        placeholder={t('leads.disqualify.detailsPlaceholder')}
        onFocus={() => form.clearErrors('reason')}
      />
      <SheetActions
        variant="danger"
        label={t('leads.detail.disqualify')}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}

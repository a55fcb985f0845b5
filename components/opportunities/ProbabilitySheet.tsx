import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { TextField } from '@/components/form/fields';
import { useFormat } from '@/hooks/useFormat';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCachedRecord } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Opportunity } from '@/services/api/types';
import { pickChangedFields } from '@/utils/records';
import { requiredPercent } from '@/utils/validation';

const PROBABILITY_SCHEMA = z.object({ probability: requiredPercent });

export function ProbabilitySheet(props: { opportunity: Opportunity; onClose: () => void }) {
  const { onClose } = props;
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { updateRecord } = useRecordWriter();
  // The edit is based on the version that the sheet opened with.
  const [opportunity] = useState(props.opportunity);
  const stage = useCachedRecord('stages', opportunity.stageId);
  const form = useForm({
    resolver: zodResolver(PROBABILITY_SCHEMA),
    defaultValues: { probability: String(opportunity.probability) },
  });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, async (values) => {
    await updateRecord('opportunities', opportunity, pickChangedFields(opportunity, values));
    onClose();
  });

  return (
    <Sheet
      title={t('fields.probability')}
      subtitle={opportunity.title}
      icon="speedometer"
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="probability"
        kind="integer"
        label={t('fields.probability')}
        isLabelHidden
        suffix="%"
        selectTextOnFocus
        hint={
          stage &&
          t('opportunities.detail.probabilityHint', {
            stage: stage.name,
            percent: formatPercent(stage.defaultProbability, 0),
          })
        }
        onSubmitEditing={() => submission.run()}
      />
      <SheetActions
        label={t('common.save')}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Hero';
import { Text } from '@/components/common/Text';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Toggle } from '@/components/form/Toggle';
import { useServices } from '@/hooks/useApp';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useCachedRecord } from '@/hooks/useRecords';
import { useStages } from '@/hooks/useStages';
import type { Stage } from '@/services/api/types';
import { pickChangedFields } from '@/utils/records';
import { DEFAULT_STALE_DAYS, getOpenStages, REQUIRABLE_FIELDS } from '@/utils/stageRules';
import { buildRequiredInteger, buildRequiredText, requiredPercent } from '@/utils/validation';

import { DeleteStageSheet } from './DeleteStageSheet';

const MAX_STAGE_NAME_LENGTH = 60;
const MAX_STALE_DAYS = 365;

const STAGE_SCHEMA = z.object({
  name: buildRequiredText(MAX_STAGE_NAME_LENGTH),
  defaultProbability: requiredPercent,
  staleDays: buildRequiredInteger(1, MAX_STALE_DAYS, 'invalid_day_count'),
  requiredFields: z.array(z.enum(REQUIRABLE_FIELDS)),
});

function StageForm({ stage, onDeleted }: { stage?: Stage; onDeleted: () => void }) {
  const { t } = useTranslation();
  const writeDirectly = useDirectWrite();
  const [newId] = useState(useServices().createId);
  const openStageCount = getOpenStages(useStages()).length;
  const currentStage = useCachedRecord('stages', stage?.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const isOpenStage = (stage?.kind ?? 'open') === 'open';

  const form = useForm({
    resolver: zodResolver(STAGE_SCHEMA),
    defaultValues: {
      name: stage?.name ?? '',
      defaultProbability: String(stage?.defaultProbability ?? ''),
      staleDays: String(stage?.staleDays ?? DEFAULT_STALE_DAYS),
      requiredFields: stage?.requiredFields ?? [],
    },
  });
  const { control, setFocus } = form;
  const { value: requiredFields, onChange } = useController({ control, name: 'requiredFields' }).field;

  async function saveStage(values: z.output<typeof STAGE_SCHEMA>): Promise<unknown> {
    if (!stage) return writeDirectly((api) => api.createRecord('stages', { ...values, id: newId }));
    const changes = pickChangedFields(stage, values);
    // Another admin's edit is a conflict only when it touched one of the same fields.
    const hasOverlap = Object.keys(pickChangedFields(stage, currentStage ?? stage)).some(
      (name) => name in changes,
    );
    const { version } = hasOverlap ? stage : (currentStage ?? stage);
    return writeDirectly((api) => api.updateRecord('stages', stage.id, { ...changes, version }));
  }

  return (
    <FormScreen title={t(stage ? 'stages.edit' : 'stages.new')} form={form} onSave={saveStage}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoFocus={!stage}
          onNext={() => setFocus('defaultProbability')}
        />
        <TextField
          control={control}
          name="defaultProbability"
          kind="integer"
          label={t('stages.probability')}
          suffix="%"
        />
        {isOpenStage && (
          <TextField
            control={control}
            name="staleDays"
            kind="integer"
            label={t('stages.staleDays')}
            hint={t('stages.staleDaysHint')}
            suffix={t('stages.days')}
          />
        )}
      </Card>
      <Card title={t('stages.requiredFields')}>
        {REQUIRABLE_FIELDS.map((field) => (
          <Toggle
            key={field}
            label={t(`fields.${field}`)}
            value={requiredFields.includes(field)}
            onChange={(isOn) =>
              onChange(
                REQUIRABLE_FIELDS.filter((name) => (name === field ? isOn : requiredFields.includes(name))),
              )
            }
          />
        ))}
        {stage && (
          <Text variant="meta" color="muted">
            {t('stages.requiredFieldsHint')}
          </Text>
        )}
      </Card>
      {stage && isOpenStage && openStageCount > 1 && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('stages.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {stage && isDeleting && (
        <DeleteStageSheet
          stage={currentStage ?? stage}
          onDeleted={onDeleted}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

/** Edits the stage that the route names, or creates one. */
export function StageFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [isDeleted, setIsDeleted] = useState(false);
  // The form unmounts first, so that its discard guard does not ask about a stage that is gone.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);
  if (isDeleted) return null;
  const onDeleted = () => setIsDeleted(true);
  if (!id) return <StageForm onDeleted={onDeleted} />;
  return (
    <RecordLoader entity="stages" id={id} isSnapshot>
      {(stage) => <StageForm stage={stage} onDeleted={onDeleted} />}
    </RecordLoader>
  );
}

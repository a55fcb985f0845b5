import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ChipsField, DateField, SelectField, TextField, ToggleField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useActivityOptions } from '@/hooks/useActivityOptions';
import { useTeamOptions } from '@/hooks/useOptions';
import { useHasManagerRights, useUserName } from '@/hooks/useRecords';
import type { Activity } from '@/services/api/types';

import { buildActivitySchema, type ActivityInput, type ActivityValues } from './activitySchema';
import { ActivityTypeTiles } from './ActivityTypeTiles';
import { ParentFields } from './ParentFields';

interface ActivityFormProps {
  /** Absent for a new activity. */
  activity?: Activity;
  /** A visit with a check-in or photos stays a visit. */
  isTypeFixed?: boolean;
  defaultValues: ActivityInput;
  onSave: (values: ActivityValues) => Promise<unknown>;
}

export function ActivityForm({ activity, isTypeFixed = false, defaultValues, onSave }: ActivityFormProps) {
  const { t } = useTranslation();
  const { outcomeOptions } = useActivityOptions();
  const hasManagerRights = useHasManagerRights();
  const teamOptions = useTeamOptions();
  const ownerName = useUserName(defaultValues.ownerId);
  const form = useForm({
    resolver: zodResolver(buildActivitySchema(activity, hasManagerRights)),
    defaultValues,
  });
  const { control } = form;
  const [type, done] = useWatch({ control, name: ['type', 'done'] });

  return (
    <FormScreen title={t(activity ? 'activities.edit' : 'activities.new')} form={form} onSave={onSave}>
      <Card>
        {!isTypeFixed && (
          <Controller
            control={control}
            name="type"
            render={({ field }) => <ActivityTypeTiles value={field.value} onChange={field.onChange} />}
          />
        )}
        <TextField control={control} name="subject" label={t('fields.subject')} autoFocus={!activity} />
        {!done && <DateField control={control} name="dueAt" mode="datetime" label={t('fields.dueAt')} />}
        {done && !activity && (
          <DateField
            control={control}
            name="completedAt"
            mode="datetime"
            label={t('activities.when')}
            isClearable={false}
          />
        )}
        {!activity && (
          <ToggleField
            control={control}
            name="done"
            label={t('activities.alreadyDone')}
            hint={t('activities.alreadyDoneHint')}
          />
        )}
        {done && type === 'call' && (
          <ChipsField
            control={control}
            name="outcome"
            label={t('fields.outcome')}
            errorText={t('activities.chooseOutcome')}
            options={outcomeOptions}
          />
        )}
        {done && <TextField control={control} name="result" kind="multiline" label={t('fields.result')} />}
      </Card>
      <ParentFields form={form} activity={activity} />
      <Card>
        <TextField control={control} name="notes" kind="multiline" label={t('fields.notes')} />
        {hasManagerRights && (
          <SelectField
            control={control}
            name="ownerId"
            label={t('fields.ownerId')}
            options={teamOptions}
            fallbackLabel={ownerName}
          />
        )}
      </Card>
    </FormScreen>
  );
}

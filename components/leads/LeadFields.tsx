import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { FollowUpChips } from '@/components/activities/FollowUpChips';
import { Card } from '@/components/common/Card';
import { DuplicateBanner } from '@/components/duplicates/DuplicateBanner';
import { SelectField, TextField } from '@/components/form/fields';
import { useLeadDuplicates } from '@/hooks/useDuplicates';
import { useTeamOptions } from '@/hooks/useOptions';
import { useCurrentUser, useHasManagerRights, useUserName } from '@/hooks/useRecords';
import type { Lead } from '@/services/api/types';
import { joinParts } from '@/utils/text';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_NOTES_LENGTH,
  MAX_PHONE_LENGTH,
  optionalEmail,
  requiredChoice,
} from '@/utils/validation';

const leadSchema = z.object({
  name: buildRequiredText(),
  company: buildOptionalText(),
  phone: buildOptionalText(MAX_PHONE_LENGTH),
  email: optionalEmail,
  notes: buildOptionalText(MAX_NOTES_LENGTH),
  dueAt: z.nullable(z.string()),
  ownerId: requiredChoice,
});

export function useLeadForm(lead?: Lead) {
  const user = useCurrentUser();
  const emptyValues = {
    name: '',
    company: '',
    phone: '',
    email: '',
    notes: '',
    dueAt: null,
    ownerId: user.id,
  };
  return useForm({ resolver: zodResolver(leadSchema), defaultValues: lead ?? emptyValues });
}

interface LeadFieldsProps {
  form: ReturnType<typeof useLeadForm>;
  /** Absent for a new lead. */
  lead?: Lead;
}

function DuplicateWarning({ form, lead }: LeadFieldsProps) {
  const { t } = useTranslation();
  const [name, company, phone, email] = useWatch({
    control: form.control,
    name: ['name', 'company', 'phone', 'email'],
  });
  const duplicate = useLeadDuplicates({ name, company, phone, email }, lead?.id).at(0);
  if (!duplicate) return null;
  return (
    <DuplicateBanner
      control={form.control}
      description={joinParts(duplicate.name, duplicate.company, t(`labels.leadStatus.${duplicate.status}`))}
      href={`/leads/${duplicate.id}`}
    />
  );
}

export function LeadFields({ form, lead }: LeadFieldsProps) {
  const { t } = useTranslation();
  const hasManagerRights = useHasManagerRights();
  const teamOptions = useTeamOptions();
  const ownerName = useUserName(lead?.ownerId);
  const { control, setFocus } = form;
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
          autoFocus={!lead}
          onNext={() => setFocus('company')}
        />
        <TextField
          control={control}
          name="company"
          kind="name"
          label={t('fields.company')}
          onNext={() => setFocus('phone')}
        />
        <DuplicateWarning form={form} lead={lead} />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          onNext={() => setFocus('email')}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('fields.email')}
          onNext={() => setFocus('notes')}
        />
      </Card>
      <Card>
        <TextField control={control} name="notes" kind="multiline" label={t('fields.notes')} />
        <Controller
          control={control}
          name="dueAt"
          render={({ field }) => <FollowUpChips value={field.value} onChange={field.onChange} />}
        />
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
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/common/Card';
import { ChipsField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import type { User } from '@/services/api/types';
import { buildRequiredText, requiredEmail } from '@/utils/validation';

import { TerritoriesInput } from './TerritoriesInput';

const ROLES = ['rep', 'manager', 'admin'] as const;

const USER_SCHEMA = z.object({
  displayName: buildRequiredText(),
  email: requiredEmail,
  role: z.enum(ROLES),
  territoryIds: z.array(z.string()),
});

export type UserValues = z.output<typeof USER_SCHEMA>;

interface UserFormProps<Result> {
  /** Absent for an invitation. */
  user?: User;
  confirmSave?: (values: UserValues) => Promise<boolean>;
  onSave: (values: UserValues) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

export function UserForm<Result>({ user, ...saveProps }: UserFormProps<Result>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(USER_SCHEMA),
    defaultValues: user ?? { displayName: '', email: '', role: 'rep', territoryIds: [] },
  });
  const { control, setFocus } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <FormScreen
      title={t(user ? 'users.edit' : 'users.invite')}
      subtitle={user?.displayName}
      saveLabel={user ? undefined : t('users.submitInvitation')}
      form={form}
      {...saveProps}
    >
      <ConnectionBanner />
      <Card>
        <TextField
          control={control}
          name="displayName"
          kind="name"
          label={t('fields.name')}
          autoFocus={!user}
          onNext={() => setFocus('email')}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('fields.email')}
          hint={t(user?.firstSignedInAt ? 'users.boundEmailHint' : 'users.emailHint')}
        />
      </Card>
      <Card>
        <ChipsField
          control={control}
          name="role"
          label={t('users.role')}
          hint={t(`users.roleHints.${role}`)}
          options={ROLES.map((value) => ({ value, label: t(`labels.role.${value}`) }))}
        />
        <Controller
          control={control}
          name="territoryIds"
          render={({ field }) => <TerritoriesInput value={field.value} onChange={field.onChange} />}
        />
      </Card>
    </FormScreen>
  );
}

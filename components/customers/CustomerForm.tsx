import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/common/Card';
import { ChipsField, SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { LIFECYCLES, useLifecycleOptions } from '@/hooks/useLifecycleOptions';
import { useTeamOptions, useTerritoryOptions } from '@/hooks/useOptions';
import { useAllRecords, useCurrentUser, useUserName } from '@/hooks/useRecords';
import type { Customer } from '@/services/api/types';
import { findTerritoryIds, hasManagerRights } from '@/utils/scope';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_MEDIUM_TEXT_LENGTH,
  MAX_PHONE_LENGTH,
  requiredChoice,
} from '@/utils/validation';

import { DuplicateWarning } from './DuplicateWarning';

function buildCustomerSchema(isTerritoryRequired: boolean) {
  return z.object({
    name: buildRequiredText(),
    phone: buildOptionalText(MAX_PHONE_LENGTH),
    industry: buildOptionalText(),
    address: buildOptionalText(MAX_MEDIUM_TEXT_LENGTH),
    lifecycle: z.enum(LIFECYCLES),
    ownerId: requiredChoice,
    territoryId: isTerritoryRequired ? requiredChoice : z.nullable(z.string()),
  });
}

type CustomerValues = z.output<ReturnType<typeof buildCustomerSchema>>;

interface CustomerFormProps<Result> {
  /** Absent for a new customer. */
  customer?: Customer;
  onSave: (values: CustomerValues) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

export function CustomerForm<Result>({ customer, onSave, onSaved }: CustomerFormProps<Result>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isManager = hasManagerRights(user);
  const teamOptions = useTeamOptions();
  const territoryOptions = useTerritoryOptions();
  const lifecycleOptions = useLifecycleOptions();
  const ownerName = useUserName(customer?.ownerId);
  const territories = useAllRecords('territories');
  const ownTerritoryIds = findTerritoryIds(territories, user.id);
  const mustChooseTerritory = !customer && ownTerritoryIds.length > 1;
  const defaultTerritoryId = ownTerritoryIds.length === 1 ? ownTerritoryIds[0] : null;

  const form = useForm({
    resolver: zodResolver(buildCustomerSchema(mustChooseTerritory)),
    defaultValues: customer ?? {
      name: '',
      phone: '',
      industry: '',
      address: '',
      lifecycle: 'prospect',
      ownerId: user.id,
      territoryId: defaultTerritoryId,
    },
  });
  const { control, setFocus } = form;
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });

  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.new')}
      form={form}
      onSave={onSave}
      onSaved={onSaved}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
          autoFocus={!customer}
          onNext={() => setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          onNext={() => setFocus('industry')}
        />
        <DuplicateWarning name={name} phone={phone} excludedId={customer?.id} />
        <TextField
          control={control}
          name="industry"
          label={t('fields.industry')}
          onNext={() => setFocus('address')}
        />
        <TextField
          control={control}
          name="address"
          kind="multiline"
          label={t('fields.address')}
          autoComplete="street-address"
        />
      </Card>
      <Card>
        {(isManager || mustChooseTerritory) && (
          <SelectField
            control={control}
            name="territoryId"
            label={t('fields.territoryId')}
            options={territoryOptions}
            fallbackLabel={territories.find(({ id }) => id === customer?.territoryId)?.name}
            isClearable={isManager}
          />
        )}
        {isManager && (
          <SelectField
            control={control}
            name="ownerId"
            label={t('fields.ownerId')}
            options={teamOptions}
            fallbackLabel={ownerName}
          />
        )}
        <ChipsField
          control={control}
          name="lifecycle"
          label={t('fields.lifecycle')}
          options={lifecycleOptions}
        />
      </Card>
    </FormScreen>
  );
}

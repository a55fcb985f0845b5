import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/common/Card';
import { DuplicateBanner } from '@/components/duplicates/DuplicateBanner';
import { ChipsField, SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useCustomerDescription } from '@/hooks/useCustomerDescription';
import { useCustomerDuplicates } from '@/hooks/useDuplicates';
import { LIFECYCLES, useLifecycleOptions } from '@/hooks/useLifecycleOptions';
import { useTeamOptions, useTerritoryOptions } from '@/hooks/useOptions';
import { useAllRecords, useCurrentUser, useHasManagerRights, useUserName } from '@/hooks/useRecords';
import type { Customer } from '@/services/api/types';
import { findTerritoryIds } from '@/utils/scope';
import { joinParts } from '@/utils/text';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_MEDIUM_TEXT_LENGTH,
  MAX_PHONE_LENGTH,
  requiredChoice,
} from '@/utils/validation';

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
  const hasManagerRights = useHasManagerRights();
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
  const duplicate = useCustomerDuplicates({ name, phone, excludedId: customer?.id }).at(0);
  const describeCustomer = useCustomerDescription();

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
        {duplicate && (
          <DuplicateBanner
            control={control}
            description={joinParts(duplicate.name, describeCustomer(duplicate))}
            href={`/customers/${duplicate.id}`}
          />
        )}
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
        {(hasManagerRights || mustChooseTerritory) && (
          <SelectField
            control={control}
            name="territoryId"
            label={t('fields.territoryId')}
            options={territoryOptions}
            fallbackLabel={territories.find(({ id }) => id === customer?.territoryId)?.name}
            isClearable={hasManagerRights}
          />
        )}
        {hasManagerRights && (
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

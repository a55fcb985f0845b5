import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { DateField, SelectField, TextField } from '@/components/form/fields';
import { useCurrencyOptions } from '@/hooks/useCurrencyOptions';
import type { OpportunityForm } from '@/hooks/useOpportunityForm';
import type { Stage } from '@/services/api/types';

import { AmountField } from './AmountField';
import { LineItemsField } from './LineItemsField';

interface OpportunityFieldsProps {
  form: OpportunityForm;
  stage: Stage | undefined;
  isNew?: boolean;
  /** Hides the amount, the currency and the products. */
  isResultLocked?: boolean;
  /** Fields that follow the title. */
  children?: ReactNode;
}

/** The fields that the forms for a new and an existing opportunity share. */
export function OpportunityFields({ form, stage, isNew, isResultLocked, children }: OpportunityFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [currency, lines] = useWatch({ control, name: ['currency', 'lineItems'] });
  const currencyOptions = useCurrencyOptions(currency);
  return (
    <>
      {isResultLocked && (
        <Banner tone="slate" icon="lock-closed-outline" text={t('opportunities.detail.locked')} />
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('fields.title')}
          placeholder={t('opportunities.form.titlePlaceholder')}
          autoFocus={isNew}
        />
        {children}
        {!isResultLocked && (
          <View className="flex-row gap-2.5">
            <View className="flex-1">
              <AmountField form={form} />
            </View>
            <View className="w-28">
              <SelectField
                control={control}
                name="currency"
                label={t('fields.currency')}
                options={currencyOptions}
              />
            </View>
          </View>
        )}
        <DateField control={control} name="expectedClose" mode="date" label={t('fields.expectedClose')} />
        {stage?.kind === 'open' && (
          <TextField
            control={control}
            name="probability"
            kind="integer"
            label={t('fields.probability')}
            placeholder={isNew ? String(stage.defaultProbability) : undefined}
            suffix="%"
          />
        )}
        {stage?.kind === 'lost' && (
          <TextField control={control} name="lostReason" kind="multiline" label={t('fields.lostReason')} />
        )}
      </Card>
      {!isResultLocked && (
        <Card title={t('fields.lineItems')}>
          {lines.length > 0 && currency !== form.formState.defaultValues?.currency && (
            <Banner tone="amber" icon="swap-horizontal" text={t('opportunities.form.currencyHint')} />
          )}
          <LineItemsField form={form} />
        </Card>
      )}
    </>
  );
}

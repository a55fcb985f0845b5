import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { Field, type FieldProps } from '@/components/form/Field';
import { MoneyField } from '@/components/form/fields';
import { useFormat } from '@/hooks/useFormat';
import type { OpportunityForm } from '@/hooks/useOpportunityForm';
import { computeTypedTotal } from '@/utils/opportunityForm';

interface AmountFieldProps extends Pick<FieldProps, 'isLabelHidden' | 'errorText'> {
  form: OpportunityForm;
}

/** An input, or the total of the line items while there are any. */
export function AmountField({ form: { control }, ...fieldProps }: AmountFieldProps) {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormat();
  const [lines, currency] = useWatch({ control, name: ['lineItems', 'currency'] });
  const errorCode = useFormState({ control, name: 'amount' }).errors.amount?.message;
  const label = t('fields.amount');
  if (lines.length === 0) {
    return <MoneyField {...fieldProps} control={control} name="amount" currency={currency} label={label} />;
  }
  return (
    <Field {...fieldProps} label={label} hint={t('opportunities.form.amountFromLines')} errorCode={errorCode}>
      <Text variant="heading">{formatMoney(computeTypedTotal(lines, currency, locale), currency)}</Text>
    </Field>
  );
}

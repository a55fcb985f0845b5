import Big from 'big.js';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { DateField, TextField } from '@/components/form/fields';
import { useFormat } from '@/hooks/useFormat';
import { REQUIRED_BY_STAGE, type OpportunityForm } from '@/hooks/useOpportunityForm';
import type { Opportunity } from '@/services/api/types';
import { computeTypedTotal } from '@/utils/opportunityForm';
import { isFieldFilled, type ChecklistField } from '@/utils/stageRules';

import { AmountField } from '../AmountField';
import { LineItemsField } from '../LineItemsField';

const LOST_REASONS = ['price', 'competitor', 'budget', 'timing', 'silence'] as const;
const STATUS_ICONS = {
  empty: { name: 'ellipse-outline', color: 'muted' },
  invalid: { name: 'alert-circle', color: 'red' },
  filled: { name: 'checkmark-circle', color: 'green' },
} as const;

interface ChecklistItemProps {
  form: OpportunityForm;
  opportunity: Opportunity;
  field: ChecklistField;
  /** The first stage on the way that requires `field`. */
  stageName: string;
  isMissing: boolean;
}

function LostReasonChips({ form }: { form: OpportunityForm }) {
  const { t } = useTranslation();
  const lostReason = useWatch({ control: form.control, name: 'lostReason' });
  return (
    <ChipGroup>
      {LOST_REASONS.map((reason) => t(`opportunities.move.lostReasons.${reason}`)).map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={label === lostReason}
          onPress={() => form.setValue('lostReason', label, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}

/** The amount that saving the checklist would store: the total of its products, where it has any. */
function useResultingAmount({ form, opportunity }: ChecklistItemProps): string | null {
  const { locale } = useFormat();
  const lines = useWatch({ control: form.control, name: 'lineItems' });
  return lines.length > 0 ? computeTypedTotal(lines, opportunity.currency, locale) : opportunity.amount;
}

function AmountChangeBanner(props: ChecklistItemProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { amount, currency } = props.opportunity;
  const newAmount = useResultingAmount(props);
  if (amount === null || newAmount === null || Big(amount).eq(newAmount)) return null;
  const values = { oldAmount: formatMoney(amount, currency), newAmount: formatMoney(newAmount, currency) };
  return <Banner tone="amber" icon="swap-horizontal" text={t('opportunities.move.amountChange', values)} />;
}

function ChecklistInput({ form, field, stageName }: ChecklistItemProps) {
  const { t } = useTranslation();
  const { control } = form;
  const isRequiredError = useFormState({ control, name: field }).errors[field]?.message === REQUIRED_BY_STAGE;
  const errorText = isRequiredError
    ? t(`opportunities.move.missingField.${field}`, { stage: stageName })
    : undefined;
  const fieldProps = { label: t(`fields.${field}`), isLabelHidden: true, errorText };

  if (field === 'amount') return <AmountField form={form} isLabelHidden errorText={errorText} />;
  if (field === 'lineItems') return <LineItemsField form={form} errorText={errorText} />;
  if (field === 'expectedClose')
    return <DateField {...fieldProps} control={control} name={field} mode="date" />;
  return (
    <>
      <LostReasonChips form={form} />
      <TextField
        {...fieldProps}
        control={control}
        name={field}
        kind="multiline"
        placeholder={t('opportunities.move.lostReasonPlaceholder')}
      />
    </>
  );
}

function useStoredValueText(props: ChecklistItemProps): string | null {
  const { opportunity, field } = props;
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { currency, expectedClose, lineItems } = opportunity;
  const amount = useResultingAmount(props);
  if (!isFieldFilled(opportunity, field)) return null;
  if (field === 'amount') return formatMoney(amount ?? 0, currency);
  if (field === 'lineItems') return t('opportunities.move.lineCount', { count: lineItems.length });
  return field === 'expectedClose' && expectedClose ? formatDate(expectedClose) : null;
}

/** One required field: its stored value, or an input to fill it in place. */
export function ChecklistItem(props: ChecklistItemProps) {
  const { form, field, isMissing } = props;
  const { t } = useTranslation();
  const storedValueText = useStoredValueText(props);
  const hasError = useFormState({ control: form.control, name: field }).errors[field] !== undefined;
  const status = hasError ? 'invalid' : isMissing ? 'empty' : 'filled';
  return (
    <View className={`gap-2.5 rounded-card border p-3.5 ${hasError ? 'border-red' : 'border-border'}`}>
      <View className="flex-row items-center gap-2">
        <Icon {...STATUS_ICONS[status]} size={22} />
        <Text variant="cardTitle" className="flex-1">
          {t(`fields.${field}`)}
        </Text>
        {storedValueText !== null && <Text color="muted">{storedValueText}</Text>}
      </View>
      {storedValueText === null && <ChecklistInput {...props} />}
      {field === 'lineItems' && <AmountChangeBanner {...props} />}
    </View>
  );
}

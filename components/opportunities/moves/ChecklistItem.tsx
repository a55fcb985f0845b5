import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { DateField, TextField } from '@/components/form/fields';
import { useFormat } from '@/hooks/useFormat';
import { REQUIRED_BY_STAGE, type OpportunityForm } from '@/hooks/useOpportunityForm';
import type { Opportunity } from '@/services/api/types';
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
      <ChipGroup>
        {LOST_REASONS.map((reason) => t(`opportunities.move.lostReasons.${reason}`)).map((label) => (
          <Chip
            key={label}
            label={label}
            onPress={() => form.setValue(field, label, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipGroup>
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

function useStoredValueText({ opportunity, field }: ChecklistItemProps): string | null {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { amount, currency, expectedClose, lineItems } = opportunity;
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
    </View>
  );
}

/** The inputs of this directory, bound to react-hook-form by `control` and `name`. */
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useFormat } from '@/hooks/useFormat';
import type { ListableEntity } from '@/services/api/types';
import { getCurrencySymbol } from '@/utils/money';

import { ChoiceChips, type ChoiceChipsProps } from './ChoiceChips';
import { DateInput, type DateInputProps } from './DateInput';
import { Input, type InputProps } from './Input';
import { RecordSelect, type RecordSelectProps } from './RecordSelect';
import { Select, type SelectProps } from './Select';
import { Toggle, type ToggleProps } from './Toggle';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> &
  Binding<Values, Output>;

function useBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return {
    value: field.value,
    onChange: field.onChange,
    focusRef: field.ref,
    errorCode: fieldState.error?.message,
  };
}

type TextFieldProps<Values extends FieldValues, Output> = BoundProps<InputProps, Values, Output> & {
  /** Moves the focus on, usually `() => form.setFocus('phone')`. It makes the return key "next". */
  onNext?: () => void;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...props
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const nextProps =
    onNext && ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } as const);
  return (
    <Input
      {...nextProps}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorCode={fieldState.error?.message}
    />
  );
}

/** Holds the typed text. Validate it with `buildOptionalAmount` or `buildRequiredAmount`. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...props
}: TextFieldProps<Values, Output> & { currency: string }) {
  const { locale } = useFormat();
  return <TextField {...props} kind="decimal" prefix={getCurrencySymbol(currency, locale)} />;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectProps<string>, Values, Output>) {
  return <Select {...props} {...useBinding({ control, name })} />;
}

export function RecordField<E extends ListableEntity, Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<RecordSelectProps<E>, Values, Output>) {
  return <RecordSelect {...props} {...useBinding({ control, name })} />;
}

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChoiceChipsProps<string>, Values, Output>) {
  return <ChoiceChips {...props} {...useBinding({ control, name })} />;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateInputProps, Values, Output>) {
  return <DateInput {...props} {...useBinding({ control, name })} />;
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleProps, Values, Output>) {
  const { value, onChange } = useBinding({ control, name });
  return <Toggle {...props} value={value} onChange={onChange} />;
}

import { Chip, ChipGroup } from '@/components/common/Chip';
import type { Option } from '@/hooks/useOptions';

import { Field, type FieldProps } from './Field';

export interface ChoiceChipsProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** A second tap on the chosen chip clears it. */
  isClearable?: boolean;
}

/** One choice from a few. */
export function ChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  isClearable,
  ...fieldProps
}: ChoiceChipsProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(isClearable && option.value === value ? null : option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

import { useState } from 'react';

import type { Option } from '@/hooks/useOptions';

import type { FieldProps } from './Field';
import { InputButton } from './InputButton';
import { PickerSheet } from './PickerSheet';

export interface SelectProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  placeholder?: string;
  /** Shown when `value` is not among the options, such as a deactivated owner. */
  fallbackLabel?: string;
  isClearable?: boolean;
}

/** One choice from a list, in a sheet that is searchable when the list is long. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { options, value, onChange, fallbackLabel, isClearable, ...fieldProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InputButton
        {...fieldProps}
        icon="chevron-down"
        valueText={
          value === null
            ? undefined
            : (options.find((option) => option.value === value)?.label ?? fallbackLabel)
        }
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          selectedValues={[value]}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { useServices } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { DAY_FORMAT } from '@/utils/dates';
import { moment } from '@/utils/moment';

import type { FieldProps } from './Field';
import { InputButton } from './InputButton';

interface DateValue {
  /** `date` holds a day (`YYYY-MM-DD`), `datetime` an instant. */
  mode: 'date' | 'datetime';
  value: string | null;
}

interface DatePromptProps extends DateValue {
  title: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

/** The platform's date picker, open while it is mounted. It calls `onClose` before `onPick`. */
export function DatePrompt({ title, mode, value, onPick, onClose }: DatePromptProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { presentation, Picker } = useServices().datePicker;
  const [date, setDate] = useState(() =>
    (value
      ? moment(value)
      : moment()
          .add(mode === 'date' ? 0 : 1, 'hour')
          .startOf('hour')
    ).toDate(),
  );

  function confirmDate(pickedDate: Date): void {
    onClose();
    onPick(mode === 'date' ? moment(pickedDate).format(DAY_FORMAT) : pickedDate.toISOString());
  }

  const pickerProps = { mode, value: date, language, onDismiss: onClose };
  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmDate} />;
  return (
    <Sheet title={title} icon="calendar" onClose={onClose}>
      <Picker {...pickerProps} onChange={setDate} />
      <SheetActions label={t('common.done')} onPress={() => confirmDate(date)} onCancel={onClose} />
    </Sheet>
  );
}

export interface DateInputProps extends FieldProps, DateValue {
  onChange: (value: string | null) => void;
  isClearable?: boolean;
}

export function DateInput({ mode, value, onChange, isClearable = true, ...fieldProps }: DateInputProps) {
  const { formatDay, formatDateTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDay : formatDateTime;
  return (
    <>
      <InputButton
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePrompt
          title={fieldProps.label}
          mode={mode}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { PRIMARY_COLOR } from '@/theme/tokens';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  language: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** A dialog reports one final value. An inline picker reports every change, and its host confirms. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

function InlinePicker({ mode, value, language, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display="inline"
      value={value}
      locale={language}
      accentColor={PRIMARY_COLOR}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined dialog, so a time dialog follows the date dialog. */
function DialogPicker({ mode, value, onChange, onDismiss }: DatePickerProps) {
  const [pickedDay, setPickedDay] = useState<Date | null>(null);
  const needsTime = mode === 'datetime' && pickedDay === null;
  return (
    <DateTimePicker
      key={pickedDay ? 'time' : 'date'}
      mode={pickedDay ? 'time' : 'date'}
      value={pickedDay ?? value}
      onValueChange={(_event, date) => (needsTime ? setPickedDay(date) : onChange(date))}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };

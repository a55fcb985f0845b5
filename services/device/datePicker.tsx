import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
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

/**
 * Android has no combined dialog, so a time dialog follows the date dialog. They are opened imperatively,
 * because the library's component reopens its dialog, resetting the selection, whenever a callback changes.
 */
function DialogPicker({ mode, value, onChange, onDismiss }: DatePickerProps) {
  const [dialog, setDialog] = useState<{ mode: 'date' | 'time'; value: Date }>({ mode: 'date', value });
  const handleDismiss = useEffectEvent(onDismiss);
  const handlePick = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && dialog.mode === 'date') setDialog({ mode: 'time', value: date });
    else onChange(date);
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dialog,
      onValueChange: (_event, date) => handlePick(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(dialog.mode);
  }, [dialog]);
  return null;
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };

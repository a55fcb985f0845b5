import type { DatePickerProps } from '@/services/device/datePicker';
import { RADII, TEXT_STYLES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { moment } from '@/utils/moment';

export function BrowserDatePicker({ mode, value, onChange }: DatePickerProps) {
  const colors = useColors();
  const border = `1px solid ${colors.inputBorder}`;
  return (
    <input
      aria-label="Date picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={moment(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => target.value && onChange(moment(target.value).toDate())}
      style={{
        ...TEXT_STYLES.input,
        colorScheme: 'light dark',
        padding: 14,
        border,
        borderRadius: RADII.input,
        color: colors.text,
        background: colors.card,
      }}
    />
  );
}

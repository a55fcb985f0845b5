import { Switch } from 'react-native-paper';

import { Row } from '@/components/common/Row';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  return (
    <Row
      title={label}
      subtitle={hint}
      subtitleLines={3}
      action={<Switch aria-label={label} value={value} onValueChange={onChange} />}
    />
  );
}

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
      // React Native's Switch ignores `aria-label`.
      action={<Switch accessibilityLabel={label} value={value} onValueChange={onChange} />}
    />
  );
}

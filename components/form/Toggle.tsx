import { Switch } from 'react-native-paper';

import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch is under 44 points high, so its whole row takes the press. Screen readers use the switch. */
export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      feedback="surface"
      onPress={() => onChange(!value)}
    >
      <Row
        title={label}
        subtitle={hint}
        subtitleLines={0}
        // React Native's Switch ignores `aria-label`.
        action={<Switch accessibilityLabel={label} value={value} onValueChange={onChange} />}
      />
    </Touchable>
  );
}

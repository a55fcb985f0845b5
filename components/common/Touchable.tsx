import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_OPACITY = { opacity: 0.75 };
const PRESSED_STYLES = {
  control: { ...PRESSED_OPACITY, transform: [{ scale: 0.96 }] },
  surface: { ...PRESSED_OPACITY, transform: [{ scale: 0.985 }] },
};

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A surface, such as a card or a row, shrinks less than a control. */
  feedback?: keyof typeof PRESSED_STYLES;
}

/** The one pressable. It tracks the press in state, because NativeWind drops style callbacks on the phone. */
export function Touchable({ feedback = 'control', role = 'button', style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? PRESSED_OPACITY : PRESSED_STYLES[feedback];
  return (
    <Pressable
      role={role}
      style={[style, isPressed && pressedStyle]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}

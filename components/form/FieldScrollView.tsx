import { createContext, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_GAP, PAGE_GUTTER } from '@/theme/tokens';

export const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

interface FieldScrollViewProps extends KeyboardAwareScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused text input above the keyboard, and lets any other field scroll itself into view. */
export function FieldScrollView({ children, ref, ...props }: FieldScrollViewProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useImperativeHandle(ref, () => scrollViewRef.current as KeyboardAwareScrollViewRef, []);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();
  const scrollToField = useCallback(
    (field: View) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - PAGE_GUTTER, animated }),
      );
    },
    [animated],
  );
  return (
    <KeyboardAwareScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={contentRef} collapsable={false} style={{ gap: CARD_GAP, padding: PAGE_GUTTER }}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

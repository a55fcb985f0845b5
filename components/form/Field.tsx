import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useErrorText } from '@/hooks/useErrorText';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A code under `fieldErrors` or `errorCodes` in the locales. */
  errorCode?: string;
  /** Replaces the text of `errorCode`. */
  errorText?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorCode,
  errorText,
  children,
}: FieldProps & { children: ReactNode }) {
  const { describeFieldError } = useErrorText();
  const message = errorCode ? (errorText ?? describeFieldError(errorCode)) : hint;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="metaStrong" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {Boolean(message) && (
        <Text variant="meta" color={errorCode ? 'red' : 'muted'} role={errorCode ? 'alert' : undefined}>
          {message}
        </Text>
      )}
    </View>
  );
}

export function getInputClassName(hasError: boolean, isFocused = false): string {
  const idleBorder = isFocused ? 'border-primary' : 'border-inputBorder';
  return `min-h-12 flex-row items-center rounded-input border bg-card ${hasError ? 'border-red' : idleBorder}`;
}

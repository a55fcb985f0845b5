import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorText } from '@/hooks/useErrorText';

import { ScrollToFieldContext } from './FieldScrollView';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A code under `fieldErrors` or `errorCodes` in the locales. */
  errorCode?: string;
  /** Replaces the text of `errorCode`. */
  errorText?: string;
  /** For a control that cannot take the focus: the form scrolls to it when it holds the first error. */
  focusRef?: Ref<{ focus(): void }>;
}

interface FieldLayoutProps extends FieldProps {
  /** The control announces `label` itself, so screen readers skip the visible label. */
  hasLabelledControl?: boolean;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorCode,
  errorText,
  focusRef,
  hasLabelledControl,
  children,
}: FieldLayoutProps) {
  const { describeFieldError } = useErrorText();
  const message = errorCode ? (errorText ?? describeFieldError(errorCode)) : hint;
  useAnnouncement(errorCode && `${label}: ${message}`);
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(focusRef, () => ({ focus: () => viewRef.current && scrollToField(viewRef.current) }), [
    scrollToField,
  ]);
  return (
    <View ref={viewRef} className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="metaStrong" aria-hidden={hasLabelledControl}>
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

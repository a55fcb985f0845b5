import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '@/components/common/BaseSheet';
import { MAX_FONT_SCALE, Text } from '@/components/common/Text';
import { TEXT_STYLES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Field, getInputClassName, type FieldProps } from './Field';

const PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'none', autoCorrect: false },
  secret: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  multiline: { multiline: true, textAlignVertical: 'top', returnKeyType: 'default' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends Omit<FieldProps, 'focusRef'>, Omit<TextInputProps, 'className'> {
  /** Sets the keyboard, autofill and capitalization. */
  kind?: keyof typeof PRESETS;
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

/** A labelled text input for local state. Forms use TextField. */
export function Input(props: InputProps) {
  const {
    label,
    isLabelHidden,
    hint,
    errorCode,
    errorText,
    kind = 'text',
    prefix,
    suffix,
    style,
    ...inputProps
  } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = use(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  const baseStyle = {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: colors.text,
  };
  return (
    <Field hasLabelledControl {...{ label, isLabelHidden, hint, errorCode, errorText }}>
      <View className={`gap-1.5 px-3.5 ${getInputClassName(Boolean(errorCode), isFocused)}`}>
        {Boolean(prefix) && (
          <Text variant="input" color="muted">
            {prefix}
          </Text>
        )}
        <NativeInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          returnKeyType="done"
          {...PRESETS[kind]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            TEXT_STYLES.input,
            baseStyle,
            kind === 'multiline' && { minHeight: 88, maxHeight: 200 },
            style,
          ]}
        />
        {Boolean(suffix) && (
          <Text variant="input" color="muted">
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

import { Field, getInputClassName, type FieldProps } from './Field';

interface InputButtonProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function InputButton({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: InputButtonProps) {
  const { t } = useTranslation();
  const text = valueText || (placeholder ?? t('common.select'));
  const canClear = Boolean(valueText) && onClear !== undefined;
  return (
    <Field hasLabelledControl {...fieldProps}>
      <View className={getInputClassName(Boolean(fieldProps.errorCode))}>
        <Touchable
          feedback="surface"
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={onPress}
          className="min-h-[46px] flex-1 flex-row items-center gap-2 px-3.5"
        >
          <Text variant="input" color={valueText ? 'text' : 'muted'} numberOfLines={1} className="flex-1">
            {text}
          </Text>
          {!canClear && <Icon name={icon} size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

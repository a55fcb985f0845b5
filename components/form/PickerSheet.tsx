import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Option } from '@/hooks/useOptions';
import { createSearchMatcher, joinSearchText } from '@/utils/search';

import { Input } from './Input';

const MAX_UNSEARCHED_OPTION_COUNT = 7;
export const MAX_VISIBLE_OPTION_COUNT = 30;

interface PickerSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  selectedValues: (Value | null)[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Makes the rows checkboxes. The caller toggles the value and passes a Done button as `children`. */
  isMultiple?: boolean;
  hasUnsavedInput?: boolean;
  /** Set when the caller searches, and `options` are already the matches. */
  onSearch?: (query: string) => void;
  /** Below a short list, and above a searchable one, whose end may be out of view. */
  children?: ReactNode;
}

function searchOptions<Value extends string>(options: Option<Value>[], query: string): Option<Value>[] {
  const isMatch = createSearchMatcher(query);
  return options.filter(({ label, description }) => isMatch(joinSearchText([label, description ?? null])));
}

export function PickerSheet<Value extends string>(props: PickerSheetProps<Value>) {
  const { title, options, selectedValues, onSelect, onClose, isMultiple, onSearch, children } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = onSearch || query === '' ? options : searchOptions(options, query);
  const isSearchable = onSearch !== undefined || options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    onSearch?.(nextQuery);
  }

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedInput={props.hasUnsavedInput}>
      {isSearchable && (
        <Input
          kind="code"
          label={t('common.search')}
          isLabelHidden
          placeholder={t('common.search')}
          onChangeText={changeQuery}
        />
      )}
      {isSearchable && children}
      <View className={isSearchable ? 'min-h-64' : ''}>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(({ value, label, description }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Touchable
              key={value}
              feedback="surface"
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              className="min-h-12 flex-row items-center gap-3 border-t border-border py-1.5"
            >
              <View className="flex-1">
                <Text variant="label" numberOfLines={2}>
                  {label}
                </Text>
                {Boolean(description) && (
                  <Text variant="meta" color="muted" numberOfLines={1}>
                    {description}
                  </Text>
                )}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'blue' : 'inputBorder'}
              />
            </Touchable>
          );
        })}
        {(matches.length === 0 || matches.length > MAX_VISIBLE_OPTION_COUNT) && (
          <Text color="muted" className="py-3 text-center">
            {t(matches.length === 0 ? 'common.noResults' : 'common.keepTyping')}
          </Text>
        )}
      </View>
      {!isSearchable && children}
    </Sheet>
  );
}

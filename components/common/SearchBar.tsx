import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { TEXT_STYLES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

const MAX_QUERY_LENGTH = 200;

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  placeholder: string;
  onOpenFilters?: () => void;
  activeFilterCount?: number;
  autoFocus?: boolean;
  /** IconButtons beside the field. */
  actions?: ReactNode;
}

/** The hero's search field. */
export function SearchBar({
  query,
  onChangeQuery,
  placeholder,
  onOpenFilters,
  activeFilterCount = 0,
  autoFocus,
  actions,
}: SearchBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const filterLabel =
    activeFilterCount > 0 ? t('common.activeFilters', { count: activeFilterCount }) : t('common.filters');
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row items-center rounded-input border border-heroBorder bg-heroControl pl-3">
        <Icon name="search-outline" size={18} color="heroMuted" />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          value={query}
          onChangeText={onChangeQuery}
          placeholder={placeholder}
          placeholderTextColor={colors.heroMuted}
          selectionColor={colors.heroMuted}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="min-h-11 min-w-0 flex-1 px-2.5"
          style={[TEXT_STYLES.input, { color: colors.white, fontSize: 14 }]}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            color="heroMuted"
            label={t('common.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        )}
        {onOpenFilters && (
          <IconButton
            icon="options-outline"
            color="white"
            label={filterLabel}
            badgeCount={activeFilterCount}
            onPress={onOpenFilters}
          />
        )}
      </View>
      {actions}
    </View>
  );
}

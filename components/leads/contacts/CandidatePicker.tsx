import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { goBack, Hero } from '@/components/common/Hero';
import { LinkButton } from '@/components/common/LinkButton';
import { Screen, ScreenFooter, useBottomOffset } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { MAX_SELECTION_SIZE, useCandidateSelection } from '@/hooks/useCandidateSelection';
import { useLeadIndex } from '@/hooks/useDuplicates';
import { useFormat } from '@/hooks/useFormat';
import { PAGE_GUTTER } from '@/theme/tokens';
import { isAlreadyLead, type LeadCandidate } from '@/services/leadCandidates';
import { createSearchMatcher } from '@/utils/search';

import { CandidateRow } from './CandidateRow';

export function CandidatePicker({ candidates }: { candidates: LeadCandidate[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { showMessage } = useSnackbar();
  const leadIndex = useLeadIndex();
  const [query, setQuery] = useState('');
  const { selectedIds, toggleCandidate, addCandidates, clearSelection, importSelection } =
    useCandidateSelection(candidates);
  const count = selectedIds.size;
  const matches = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return candidates.filter(({ searchText }) => isMatch(searchText));
  }, [candidates, query]);

  const importing = useAction(async () => {
    if (count === 0) return showMessage(t('leads.contacts.nothingSelected'));
    const importedCount = await importSelection();
    clearSelection();
    showMessage(t('leads.contacts.imported', { count: importedCount }));
    goBack();
  });
  const selectMatches = () =>
    addCandidates(matches.filter((candidate) => !isAlreadyLead(leadIndex, candidate)));

  return (
    <Screen>
      <Hero
        title={t('leads.contacts.title')}
        subtitle={t('leads.contacts.contactCount', {
          count: candidates.length,
          total: formatNumber(candidates.length),
        })}
      >
        <SearchBar query={query} onChangeQuery={setQuery} placeholder={t('leads.contacts.search')} />
      </Hero>
      <View className="min-h-11 flex-row items-center gap-4 border-b border-border px-4">
        <Text
          variant="metaStrong"
          color={count === MAX_SELECTION_SIZE ? 'amber' : 'muted'}
          className="flex-1"
          aria-live="polite"
        >
          {t(count === MAX_SELECTION_SIZE ? 'leads.contacts.limit' : 'leads.contacts.selectedCount', {
            count,
          })}
        </Text>
        {count > 0 && <LinkButton label={t('common.clear')} onPress={clearSelection} />}
        {matches.length > 0 && count < MAX_SELECTION_SIZE && (
          <LinkButton label={t('leads.contacts.selectAll')} onPress={selectMatches} />
        )}
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            isSelected={selectedIds.has(item.id)}
            isImported={isAlreadyLead(leadIndex, item)}
            onToggle={toggleCandidate}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="slate"
            title={t('common.noResults')}
            prompt={t('common.noResultsPrompt')}
            action={{ label: t('common.clearSearch'), variant: 'secondary', onPress: () => setQuery('') }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <KeyboardStickyView offset={{ opened: useBottomOffset() - PAGE_GUTTER }}>
        <ScreenFooter>
          <Button
            label={count === 0 ? t('leads.contacts.import') : t('leads.contacts.importCount', { count })}
            isLoading={importing.isRunning}
            onPress={importing.run}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Chip, HeroChips } from '@/components/common/Chip';
import { Hero } from '@/components/common/Hero';
import { LinkButton } from '@/components/common/LinkButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { SEARCHED_ENTITIES, useGlobalSearch, type SearchedEntity } from '@/hooks/useGlobalSearch';
import type { RecordOf } from '@/services/api/types';

import { SearchResultRow } from './SearchResultRow';

const SECTION_RESULT_COUNT = 3;

interface SectionProps {
  entity: SearchedEntity;
  records: RecordOf<SearchedEntity>[];
  query: string;
  onShowMore: () => void;
}

function Section({ entity, records, query, onShowMore }: SectionProps) {
  const { t } = useTranslation();
  const hasMore = records.length > SECTION_RESULT_COUNT;
  return (
    <Card
      title={t(`search.sections.${entity}`)}
      action={hasMore && <LinkButton label={t('search.showMore')} onPress={onShowMore} />}
    >
      {/* Keyed by index, so that a keystroke updates the rows without remounting them. */}
      {records.slice(0, SECTION_RESULT_COUNT).map((record, index) => (
        <SearchResultRow key={index} entity={entity} record={record} query={query} />
      ))}
    </Card>
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedEntity, setSelectedEntity] = useState<SearchedEntity | null>(null);
  const results = useGlobalSearch(query);
  const hasQuery = query.trim() !== '';
  const lists = Object.values(results);
  const sections = {
    records: SEARCHED_ENTITIES.filter((entity) => results[entity].records.length > 0).map((id) => ({ id })),
    isPartial: hasQuery && lists.some((list) => list.isPartial),
    isFetching: lists.some((list) => list.isFetching),
    error: lists.find((list) => list.error)?.error,
  };

  function clearSearch(): void {
    setQuery('');
    setSelectedEntity(null);
  }

  const listProps = {
    emptyState: { icon: 'search' as const, title: t('search.promptTitle'), prompt: t('search.prompt') },
    onClearFilters: hasQuery ? clearSearch : undefined,
  };
  return (
    <Screen>
      <Hero title={t('search.title')}>
        <SearchBar autoFocus query={query} onChangeQuery={setQuery} placeholder={t('search.placeholder')} />
        <HeroChips>
          {[null, ...SEARCHED_ENTITIES].map((entity) => (
            <Chip
              key={entity}
              isOnHero
              label={entity ? t(`search.sections.${entity}`) : t('common.all')}
              isSelected={entity === selectedEntity}
              onPress={() => setSelectedEntity(entity)}
            />
          ))}
        </HeroChips>
      </Hero>
      {selectedEntity && hasQuery ? (
        <RecordList<RecordOf<SearchedEntity>>
          key={selectedEntity}
          {...listProps}
          list={results[selectedEntity]}
          renderItem={(record) => (
            <Card>
              <SearchResultRow entity={selectedEntity} record={record} query={query} />
            </Card>
          )}
        />
      ) : (
        <RecordList
          {...listProps}
          list={sections}
          renderItem={({ id }) => (
            <Section
              entity={id}
              query={query}
              records={results[id].records}
              onShowMore={() => setSelectedEntity(id)}
            />
          )}
        />
      )}
    </Screen>
  );
}

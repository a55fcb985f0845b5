import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { useFormat } from '@/hooks/useFormat';
import { useRecordList } from '@/hooks/useRecordList';
import { useHasManagerRights } from '@/hooks/useRecords';
import type { Product } from '@/services/api/types';
import { compareByName, type Comparator } from '@/utils/sorting';

import { ProductCard } from './ProductCard';

const compareNames = compareByName('products');
const compareActiveFirst: Comparator<Product> = (first, second) =>
  Number(second.active) - Number(first.active) || compareNames(first, second);

export function ProductsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const canEdit = useHasManagerRights();
  const [query, setQuery] = useState('');
  const list = useRecordList('products', { query, compare: compareActiveFirst });
  const addAction = {
    label: t('products.new'),
    icon: 'add' as const,
    onPress: () => router.push('/products/new'),
  };

  return (
    <Screen>
      <Hero
        title={t('products.title')}
        count={list.records.length > 0 ? formatNumber(list.records.length) : undefined}
        actions={canEdit && <IconButton variant="primary" {...addAction} />}
      >
        <SearchBar query={query} onChangeQuery={setQuery} placeholder={t('products.search')} />
      </Hero>
      <RecordList
        list={list}
        renderItem={(product) => <ProductCard product={product} />}
        onClearFilters={query === '' ? undefined : () => setQuery('')}
        emptyState={{
          icon: 'cube',
          title: t('products.emptyTitle'),
          prompt: t(canEdit ? 'products.emptyPrompt' : 'products.emptyPromptForReps'),
          action: canEdit ? addAction : undefined,
        }}
      />
    </Screen>
  );
}

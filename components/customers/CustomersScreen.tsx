import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { ExportButton } from '@/components/exports/ExportButton';
import { Selectable, SelectButton, SelectionScope } from '@/components/reassignment/Selection';
import { useCustomerList, type CustomerFilters } from '@/hooks/useCustomerList';
import { useFormat } from '@/hooks/useFormat';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import type { Customer } from '@/services/api/types';

import { CustomerCard } from './CustomerCard';
import { CustomerFilterSheet } from './CustomerFilterSheet';

const NO_FILTERS: CustomerFilters = { lifecycle: null, ownerId: null, territoryId: null };

function renderCustomer(customer: Customer) {
  return (
    <Selectable record={customer}>
      <CustomerCard customer={customer} />
    </Selectable>
  );
}

export function CustomersScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [query, setQuery] = useState('');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const routeFilters = useRouteFilters(NO_FILTERS);
  const list = useCustomerList(query, routeFilters.filters);
  const openNewCustomer = () => router.push('/customers/new');

  function clearSearch(): void {
    setQuery('');
    routeFilters.clearFilters();
  }

  return (
    <Screen>
      <SelectionScope entity="customers" records={list.records}>
        <Hero
          isTabScreen
          title={t('customers.title')}
          count={list.isPartial || list.records.length === 0 ? undefined : formatNumber(list.records.length)}
          actions={
            <>
              <SelectButton />
              <IconButton variant="primary" icon="add" label={t('customers.new')} onPress={openNewCustomer} />
            </>
          }
        >
          <SearchBar
            query={query}
            onChangeQuery={setQuery}
            placeholder={t('customers.search')}
            activeFilterCount={routeFilters.activeFilterCount}
            onOpenFilters={() => setIsFilterSheetOpen(true)}
            actions={<ExportButton entity="customers" params={list.serverParams} />}
          />
        </Hero>
        <RecordList
          list={list}
          renderItem={renderCustomer}
          onClearFilters={query !== '' || routeFilters.activeFilterCount > 0 ? clearSearch : undefined}
          emptyState={{
            icon: 'business',
            title: t('customers.emptyTitle'),
            prompt: t('customers.emptyPrompt'),
            action: { label: t('customers.new'), icon: 'add', onPress: openNewCustomer },
          }}
        />
        {isFilterSheetOpen && (
          <CustomerFilterSheet {...routeFilters} onClose={() => setIsFilterSheetOpen(false)} />
        )}
      </SelectionScope>
    </Screen>
  );
}

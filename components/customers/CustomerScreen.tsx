import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/activities/Timeline';
import { Screen } from '@/components/common/Screen';
import { DetailTabs } from '@/components/detail/DetailTabs';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { VisitsTab } from '@/components/visits/VisitsTab';
import { usePrefetchedCustomerRecords } from '@/hooks/useCustomerDetails';

import { ContactsTab } from './ContactsTab';
import { CustomerHero } from './CustomerHero';
import { DocumentsTab } from './DocumentsTab';
import { OpportunitiesTab } from './OpportunitiesTab';
import { SummaryTab } from './SummaryTab';

const TAB_NAMES = ['summary', 'contacts', 'opportunities', 'activities', 'visits', 'documents'] as const;

export function CustomerScreen() {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const [tabName, setTabName] = useState(TAB_NAMES.find((name) => name === tab) ?? 'summary');
  usePrefetchedCustomerRecords(id);
  const tabs = TAB_NAMES.map((name) => ({ value: name, label: t(`customers.tabs.${name}`) }));
  return (
    <RecordLoader entity="customers" id={id}>
      {(customer) => (
        <Screen>
          <CustomerHero customer={customer} />
          <DetailTabs tabs={tabs} selectedValue={tabName} onSelect={setTabName} />
          {tabName === 'summary' && <SummaryTab customer={customer} onSelectTab={setTabName} />}
          {tabName === 'contacts' && <ContactsTab customer={customer} />}
          {tabName === 'opportunities' && <OpportunitiesTab customerId={id} />}
          {tabName === 'activities' && <Timeline parent={{ customerId: id }} />}
          {tabName === 'visits' && <VisitsTab customerId={id} />}
          {tabName === 'documents' && <DocumentsTab customerId={id} />}
        </Screen>
      )}
    </RecordLoader>
  );
}

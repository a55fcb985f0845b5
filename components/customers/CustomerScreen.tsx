import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { DetailRow } from '@/components/detail/DetailRow';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';

export function CustomerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const openForm = () => router.push(`/customers/${id}/edit`);
  return (
    <RecordLoader entity="customers" id={id}>
      {(customer) => (
        <Screen>
          <Hero
            title={customer.name}
            actions={
              <IconButton variant="hero" icon="create-outline" label={t('common.edit')} onPress={openForm} />
            }
          />
          <ScrollContent>
            <RecordSyncBanner recordId={id} />
            <Card>
              <DetailRow label={t('fields.industry')} value={customer.industry} />
            </Card>
          </ScrollContent>
        </Screen>
      )}
    </RecordLoader>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { Select } from '@/components/form/Select';
import { useHandoverCounts } from '@/hooks/useHandover';
import { usePeopleOptions } from '@/hooks/usePeopleOptions';
import { useUserName } from '@/hooks/useRecords';
import { sumCounts } from '@/utils/reassignment';

import { HandoverForm } from './HandoverForm';

function PreviousOwnerContent({ userId, picker }: { userId: string; picker: ReactNode }) {
  const { t } = useTranslation();
  const name = useUserName(userId);
  const { data: counts, error, refetch } = useHandoverCounts(userId);
  if (counts && sumCounts(counts) > 0)
    return <HandoverForm userId={userId} counts={counts} picker={picker} />;
  return (
    <ScrollContent>
      <Card>{picker}</Card>
      {counts && (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t('reassignment.handover.nothingTitle')}
          prompt={t('reassignment.handover.nothingPrompt', { name })}
        />
      )}
      {!counts && (error ? <ErrorState error={error} onRetry={refetch} /> : <CardsSkeleton cardCount={2} />)}
    </ScrollContent>
  );
}

export function HandoverScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ userId?: string }>();
  const [userId, setUserId] = useState(params.userId ?? null);
  const peopleOptions = usePeopleOptions();
  const picker = (
    <Select
      label={t('reassignment.handover.from')}
      options={peopleOptions}
      value={userId}
      onChange={setUserId}
    />
  );
  return (
    <Screen>
      <Hero title={t('reassignment.handover.title')} subtitle={t('reassignment.handover.subtitle')} />
      {userId ? (
        <PreviousOwnerContent key={userId} userId={userId} picker={picker} />
      ) : (
        <ScrollContent>
          <Card>{picker}</Card>
          <EmptyState
            icon="swap-horizontal"
            title={t('reassignment.handover.emptyTitle')}
            prompt={t('reassignment.handover.emptyPrompt')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

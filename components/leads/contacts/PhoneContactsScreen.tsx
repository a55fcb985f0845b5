import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { useLeadCandidates } from '@/hooks/useAddressBook';
import { useServices } from '@/hooks/useApp';

import { CandidatePicker } from './CandidatePicker';

function NoCandidatesState({ candidates, isDenied, error, retry }: ReturnType<typeof useLeadCandidates>) {
  const { t } = useTranslation();
  const { links } = useServices();
  if (isDenied) {
    return (
      <EmptyState
        icon="lock-closed"
        tone="amber"
        title={t('leads.contacts.deniedTitle')}
        prompt={t('leads.addSheet.contactsDenied')}
        action={{ label: t('common.openSettings'), onPress: () => void links.openSettings() }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!candidates) return <CardsSkeleton />;
  return (
    <EmptyState
      icon="people"
      title={t('leads.contacts.emptyTitle')}
      prompt={t('leads.contacts.emptyPrompt')}
      action={{ label: t('leads.new'), icon: 'add', onPress: () => router.replace('/leads/new') }}
    />
  );
}

export function PhoneContactsScreen() {
  const { t } = useTranslation();
  const result = useLeadCandidates();
  if (result.candidates?.length) return <CandidatePicker candidates={result.candidates} />;
  return (
    <Screen>
      <Hero title={t('leads.contacts.title')} />
      <ScrollContent>
        <NoCandidatesState {...result} />
      </ScrollContent>
    </Screen>
  );
}

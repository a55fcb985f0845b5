import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/useErrorText';
import { hasStatus } from '@/services/api/ApiError';

import { EmptyState } from './EmptyState';
import { goBack } from './Hero';

/** Fills a screen that has nothing else to show: no access, deleted, or a failure with a retry. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const prompt = useErrorText().describeError(error);
  if (hasStatus(error, 403)) return <NoAccessState />;
  if (hasStatus(error, 404, 422)) {
    const action = { label: t('common.goBack'), onPress: goBack };
    const title = t('errors.notFoundTitle');
    return (
      <EmptyState
        icon="trash"
        tone="slate"
        title={title}
        prompt={t('errors.errorCodes.not_found')}
        action={action}
      />
    );
  }
  const action = { label: t('common.retry'), icon: 'refresh' as const, onPress: onRetry };
  return (
    <EmptyState
      icon="cloud-offline"
      tone="amber"
      title={t('errors.loadFailedTitle')}
      prompt={prompt}
      action={action}
    />
  );
}

export function NoAccessState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed"
      tone="slate"
      title={t('errors.noAccessTitle')}
      prompt={t('errors.errorCodes.forbidden')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}

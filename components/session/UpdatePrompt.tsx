import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useSyncStatus } from '@/hooks/useSync';
import { hasStatus } from '@/services/api/ApiError';

/** Shown once per launch while the server refuses this version of the app. */
export function UpdatePrompt() {
  const { t } = useTranslation();
  const isOutdated = useSyncStatus((status) => hasStatus(status.error, 426));
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isOutdated || isDismissed) return null;
  return (
    <Sheet title={t('session.updateTitle')} icon="arrow-up-circle" onClose={() => setIsDismissed(true)}>
      <Text color="muted">{t('session.updateMessage')}</Text>
      <Button label={t('session.continue')} onPress={() => setIsDismissed(true)} />
    </Sheet>
  );
}

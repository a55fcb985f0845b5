import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAllRecords, useCurrentUser } from '@/hooks/useRecords';
import { ApiError } from '@/services/api/ApiError';

const MAX_NAMED_ADMIN_COUNT = 3;

function SetupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const names = useAllRecords('users')
    .filter((user) => user.role === 'admin' && user.active)
    .slice(0, MAX_NAMED_ADMIN_COUNT)
    .map((user) => user.displayName)
    .join(', ');

  function openSettings(): void {
    onClose();
    router.push('/admin/integrations/analytics');
  }

  return (
    <Sheet title={t('integrations.analytics.notSetUp')} icon="bar-chart" tone="green" onClose={onClose}>
      <Text color="muted">
        {isAdmin ? t('integrations.analytics.setUpPrompt') : t('integrations.analytics.askAdmin', { names })}
      </Text>
      {isAdmin ? (
        <SheetActions label={t('integrations.analytics.setUp')} onPress={openSettings} onCancel={onClose} />
      ) : (
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      )}
    </Sheet>
  );
}

/** "Open in analytics". The address is fetched on the tap, because a signed one expires. */
export function AnalyticsLink() {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { openUrl } = useOpenLink();
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const opening = useAction(async () => {
    try {
      const { url } = await api.getAnalyticsLink();
      void openUrl(url);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'integration_disabled') throw error;
      setIsSetupOpen(true);
    }
  });
  return (
    <>
      <LinkButton
        label={t('integrations.analytics.open')}
        icon={opening.isRunning ? 'hourglass-outline' : 'open-outline'}
        onPress={opening.run}
      />
      {isSetupOpen && <SetupSheet onClose={() => setIsSetupOpen(false)} />}
    </>
  );
}

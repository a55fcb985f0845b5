import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useIsOnline } from '@/hooks/useApp';

export function OfflineFileBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      lead={t('sync.offline')}
      text={t('imports.needsConnection')}
    />
  );
}

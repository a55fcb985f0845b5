import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useIsOnline } from '@/hooks/useApp';

/** For screens whose writes are not queued. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      lead={t('sync.offline')}
      text={t('admin.needsConnection')}
    />
  );
}

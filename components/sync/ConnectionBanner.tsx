import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useIsOnline } from '@/hooks/useApp';

/** For screens whose writes are not queued. */
export function ConnectionBanner({ text }: { text?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      lead={t('sync.offline')}
      text={text ?? t('admin.needsConnection')}
    />
  );
}

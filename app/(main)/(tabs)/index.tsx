import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/common/Hero';

export default function TabRoute() {
  const { t } = useTranslation();
  return <Hero isTabScreen title={t('common.tabs.index')} />;
}

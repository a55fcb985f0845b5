import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useApp';

import { Banner } from './Banner';
import type { IconName } from './Icon';

/** Says what a denied permission leaves out, and links to the phone's settings. */
export function PermissionBanner({ icon, text }: { icon: IconName; text: string }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const action = { label: t('common.openSettings'), onPress: () => void links.openSettings() };
  return <Banner tone="amber" icon={icon} text={text} action={action} />;
}

import { useTranslation } from 'react-i18next';

import { HeroPill, Pill } from '@/components/common/Pill';
import type { User } from '@/services/api/types';
import { getUserStatus } from '@/utils/userChanges';

const TONES = { active: 'green', invited: 'amber', deactivated: 'slate' } as const;

export function UserStatusPill({ user, isOnHero = false }: { user: User; isOnHero?: boolean }) {
  const { t } = useTranslation();
  const status = getUserStatus(user);
  const StatusPill = isOnHero ? HeroPill : Pill;
  return <StatusPill tone={TONES[status]} label={t(`users.status.${status}`)} />;
}

import type { IconName } from '@/components/common/Icon';
import type { Activity } from '@/services/api/types';

export const ACTIVITY_ICONS = {
  call: 'call',
  meeting: 'people',
  task: 'checkbox',
  email: 'mail',
  visit: 'location',
} as const satisfies Record<Activity['type'], IconName>;

import { IconSquare } from '@/components/common/IconSquare';
import type { Activity } from '@/services/api/types';
import { ACTIVITY_TONES } from '@/theme/tones';

import { ACTIVITY_ICONS } from './activityIcons';

export function ActivityIcon({ type }: { type: Activity['type'] }) {
  return <IconSquare icon={ACTIVITY_ICONS[type]} tone={ACTIVITY_TONES[type]} />;
}

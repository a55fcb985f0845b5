import type { IconName } from '@/components/common/Icon';
import type { Stage } from '@/services/api/types';
import type { Tone } from '@/theme/tokens';

/** How a move into each kind of stage is drawn. */
export const MOVE_STYLES: Record<Stage['kind'], { icon: IconName; tone: Tone }> = {
  open: { icon: 'arrow-forward', tone: 'amber' },
  won: { icon: 'trophy', tone: 'green' },
  lost: { icon: 'close-circle', tone: 'red' },
};

import type { Schemas } from '@/services/api/types';
import type { ColorName } from '@/theme/tokens';
import { countPeriodDays, type Period } from '@/utils/periods';

type RepFigures = Schemas['RepFigures'];

export interface RepBar extends RepFigures {
  id: string;
  /** From 0 to 100. */
  barPercent: number;
  color: ColorName;
  isBehindPace: boolean;
  /** False when nobody has a target. The bars then compare the won amounts. */
  isAgainstTarget: boolean;
}

export function buildRepBars(reps: RepFigures[], period: Period, today: string): RepBar[] {
  const { elapsedDays, dayCount } = countPeriodDays(period, today);
  const isAgainstTarget = reps.some(({ percent }) => percent !== null);
  const maxActual = Math.max(...reps.map(({ actual }) => Number(actual)), 1);
  return reps.map((rep) => {
    const isBehindPace = rep.percent !== null && rep.percent < (elapsedDays / dayCount) * 100;
    const paceColor = isBehindPace ? 'warningBar' : 'successBar';
    return {
      ...rep,
      id: rep.userId,
      barPercent: isAgainstTarget ? Math.min(rep.percent ?? 0, 100) : (Number(rep.actual) / maxActual) * 100,
      color: isAgainstTarget ? paceColor : 'primary',
      isBehindPace,
      isAgainstTarget,
    };
  });
}

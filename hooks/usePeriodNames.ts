import { useTranslation } from 'react-i18next';

import { moment } from '@/utils/moment';
import type { Period } from '@/utils/periods';

export interface PeriodNames {
  /** "Feb 2027", "Q1 2027" or "2027". */
  formatPeriod(period: Period): string;
  /** "February" or "Q1" within this year, and the same as `formatPeriod` otherwise. */
  formatShortPeriod(period: Period): string;
}

export function usePeriodNames(): PeriodNames {
  const { t, i18n } = useTranslation();

  function format({ periodType, periodStart }: Period, hasYear: boolean): string {
    const start = moment.utc(periodStart).locale(i18n.language);
    if (periodType === 'year') return start.format('YYYY');
    if (periodType === 'month') return start.format(hasYear ? 'MMM YYYY' : 'MMMM');
    const quarterName = t('targets.quarterName', { number: start.quarter() });
    return hasYear ? `${quarterName} ${start.year()}` : quarterName;
  }

  return {
    formatPeriod: (period) => format(period, true),
    formatShortPeriod: (period) => format(period, moment.utc(period.periodStart).year() !== moment().year()),
  };
}

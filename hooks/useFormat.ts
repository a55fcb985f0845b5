import type Big from 'big.js';
import { useMemo } from 'react';

import { useAppContext } from '@/context/AppContext';
import { countDaysFromToday, formatDate, formatTime } from '@/utils/dates';
import { formatAmount, formatCompactMoney, formatMoney, formatNumber } from '@/utils/money';

import { useAppState, useServices } from './useApp';
import { useQuarterHour } from './useQuarterHour';

const MINUTE_MS = 60_000;
const DAY_NAME_KEYS = { [-1]: 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' } as const;

/** Numbers follow the phone's locale, as its keypad does. Dates follow the app's language. */
export function useFormat() {
  const { i18n } = useAppContext().stores;
  const language = useAppState((state) => state.language);
  const { getLanguageTag } = useServices();
  // A memoized row would otherwise still say "Today" after midnight.
  useQuarterHour();

  return useMemo(() => {
    const t = i18n.getFixedT(language);
    const locale = getLanguageTag();

    /** "Today", "Tomorrow", "Yesterday" or "Feb 19". */
    function formatDay(dayOrInstant: string): string {
      const offset = countDaysFromToday(dayOrInstant);
      return offset in DAY_NAME_KEYS
        ? t(DAY_NAME_KEYS[offset as -1 | 0 | 1])
        : formatDate(dayOrInstant, language);
    }

    /** "Today, 2:00 PM". */
    function formatDateTime(instant: string): string {
      return `${formatDay(instant)}, ${formatTime(instant, language)}`;
    }

    /** "12 min ago", "3 h ago", then the day. */
    function formatTimeAgo(instant: string): string {
      const minutes = Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS);
      if (minutes < 1) return t('dates.justNow');
      if (minutes < 60) return t('dates.minutesAgo', { minutes });
      return minutes < 24 * 60
        ? t('dates.hoursAgo', { hours: Math.floor(minutes / 60) })
        : formatDay(instant);
    }

    return {
      locale,
      language,
      formatDay,
      formatDateTime,
      formatTimeAgo,
      formatDate: (dayOrInstant: string) => formatDate(dayOrInstant, language),
      formatTime: (instant: string | number) => formatTime(instant, language),
      formatMoney: (amount: Big.BigSource, currency: string) => formatMoney(amount, currency, locale),
      formatCompactMoney: (amount: Big.BigSource, currency: string) =>
        formatCompactMoney(amount, currency, locale),
      formatAmount: (amount: Big.BigSource, currency: string) => formatAmount(amount, currency, locale),
      formatNumber: (value: number) => formatNumber(value, locale),
      formatPercent: (percent: number, digits = 1) => `${formatNumber(percent, locale, digits)}%`,
    };
  }, [i18n, language, getLanguageTag]);
}

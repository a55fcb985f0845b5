import { useState } from 'react';

import type { Target } from '@/services/api/types';
import { getToday } from '@/utils/dates';
import { findPeriod, type Period, type PeriodType } from '@/utils/periods';
import { chooseDefaultPeriodType } from '@/utils/targets';

import { useCompany } from './useRecords';

/** The current month, quarter or year: the shortest that has a target, until the user switches. */
export function useCurrentPeriod(targetGroups: Target[][]): [Period, (periodType: PeriodType) => void] {
  const today = getToday(useCompany().timeZone);
  const [chosenType, setChosenType] = useState<PeriodType | null>(null);
  return [findPeriod(chosenType ?? chooseDefaultPeriodType(targetGroups, today), today), setChosenType];
}

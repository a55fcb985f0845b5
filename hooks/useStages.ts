import { useMemo } from 'react';

import type { Stage } from '@/services/api/types';
import { sortStages } from '@/utils/stageRules';

import { useTable } from './useRecords';

/** The company's stages in pipeline order. Empty until the first pull. */
export function useStages(): Stage[] {
  const stages = useTable('stages');
  return useMemo(() => sortStages(stages.values()), [stages]);
}

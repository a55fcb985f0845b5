import { useTranslation } from 'react-i18next';

import type { HandoverCounts, OwnedEntity } from '@/services/api/teamApi';
import { OWNED_ENTITIES } from '@/utils/reassignment';

import { useFigure, type Figure } from './useFigure';

/** How many customers, open leads, open opportunities and open activities a user owns. */
export function useHandoverCounts(userId: string): Figure<HandoverCounts> {
  return useFigure(`handover:${userId}`, async (api) => (await api.previewHandover(userId)).counts, {
    isStored: false,
  });
}

/** Returns a function that writes "3 customers, 1 lead". Counts of zero are left out. */
export function useDescribeCounts(): (counts: HandoverCounts, entities?: readonly OwnedEntity[]) => string {
  const { t } = useTranslation();
  return (counts, entities = OWNED_ENTITIES) =>
    entities
      .filter((entity) => counts[entity] > 0)
      .map((entity) => t(`reassignment.counts.${entity}`, { count: counts[entity] }))
      .join(', ');
}

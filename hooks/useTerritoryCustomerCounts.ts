import type { Schemas } from '@/services/api/types';

import { useFigure, type Figure } from './useFigure';

/** The cache may hold only part of the customers, so the server counts them. */
export function useTerritoryCustomerCounts(): Figure<Schemas['TerritoryCustomerCounts']> {
  return useFigure('territoryCustomerCounts', (api) => api.countTerritoryCustomers());
}

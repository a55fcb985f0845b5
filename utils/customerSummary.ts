import type { CustomerSummary } from '@/services/api/customersApi';
import type { Customer, Opportunity, Stage } from '@/services/api/types';

import { sumAmounts } from './money';

/** `opportunities` must hold every opportunity of `customer`. */
export function computeCustomerSummary(
  customer: Customer,
  opportunities: Opportunity[],
  stages: ReadonlyMap<string, Stage>,
  currency: string,
): CustomerSummary {
  const selectByKind = (kind: Stage['kind']) =>
    opportunities.filter(
      ({ customerId, stageId }) => customerId === customer.id && stages.get(stageId)?.kind === kind,
    );
  const wonOpportunities = selectByKind('won');
  const openOpportunities = selectByKind('open');
  const { excludedCount, excludedCurrencies } = sumAmounts(
    [...wonOpportunities, ...openOpportunities],
    currency,
  );
  return {
    currency,
    wonAmount: sumAmounts(wonOpportunities, currency).amount,
    openAmount: sumAmounts(openOpportunities, currency).amount,
    excludedCount,
    excludedCurrencies,
    lastContactAt: customer.lastContactAt,
  };
}

import type { Opportunity, Schemas } from '@/services/api/types';

import type { TestTeam } from './fakeCompany';

/** An opportunity of `team.rep`, on a new customer. The admin creates it, so any stage and time are accepted. */
export async function createTestOpportunity(
  { admin, rep, stageIds }: TestTeam,
  stageName: keyof TestTeam['stageIds'] = 'Discovery',
  fields: Partial<Schemas['OpportunityCreate']> = {},
): Promise<Opportunity> {
  const customerId =
    fields.customerId ?? (await rep.api.createRecord('customers', { name: 'Norrland Timber' })).id;
  return admin.api.createRecord('opportunities', {
    title: 'Dock cameras',
    amount: '40000',
    expectedClose: '2040-03-05',
    ownerId: rep.id,
    stageId: stageIds[stageName],
    customerId,
    ...fields,
  });
}

export function getInstantDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000).toISOString();
}

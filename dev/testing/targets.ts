import type { CreatePayload, Opportunity, Target } from '@/services/api/types';
import { getToday } from '@/utils/dates';
import { findPeriod } from '@/utils/periods';

import type { TestTeam, TestUser } from './fakeCompany';
import { createTestOpportunity } from './opportunities';

export function getCompanyToday(): string {
  return getToday('America/New_York');
}

/** A target of 100,000 for the current quarter. */
export function createTarget(
  team: TestTeam,
  territoryId: string,
  fields: Partial<CreatePayload<'targets'>> = {},
): Promise<Target> {
  const period = findPeriod('quarter', getCompanyToday());
  return team.admin.api.createRecord('targets', { territoryId, amount: '100000', ...period, ...fields });
}

/** An opportunity that is expected to close today, on a new customer of `owner`. */
export async function createDueOpportunity(
  team: TestTeam,
  owner: TestUser,
  stageName: keyof TestTeam['stageIds'],
  fields: Partial<CreatePayload<'opportunities'>>,
): Promise<Opportunity> {
  const { id: customerId } = await owner.api.createRecord('customers', { name: 'Borealis Logistics' });
  const defaults = {
    title: 'Fleet tracking',
    customerId,
    ownerId: owner.id,
    expectedClose: getCompanyToday(),
  };
  return createTestOpportunity(team, stageName, { ...defaults, ...fields });
}

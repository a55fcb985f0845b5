import type { Opportunity, UpdatePayload } from '@/services/api/types';

import type { TestTeam, TestUser } from '../../testing/fakeCompany';
import { createTestOpportunity, getInstantDaysAgo } from '../../testing/opportunities';
import { createContractTeam } from '../createContractTeam';

let team: TestTeam;

// Each test makes its own records, and the one that changes stages comes last.
beforeAll(async () => {
  team = await createContractTeam();
});

function move(
  user: TestUser,
  { id, version }: Opportunity,
  stageName: keyof TestTeam['stageIds'],
  changes: UpdatePayload<'opportunities'> = {},
) {
  return user.api.updateRecord('opportunities', id, {
    version,
    stageId: team.stageIds[stageName],
    ...changes,
  });
}

test.each([
  ['Proposal', 'required_fields_missing', { amount: 'required' }],
  ['Won', 'stage_skipped', { stageId: 'stage_skipped', amount: 'required' }],
  ['Lost', 'lost_reason_required', { lostReason: 'required' }],
] as const)(
  "a rep's move to %s without an amount is refused with %s",
  async (stageName, code, fieldErrors) => {
    const opportunity = await createTestOpportunity(team, 'Discovery', { amount: null });

    await expect(move(team.rep, opportunity, stageName)).rejects.toMatchObject({
      status: 422,
      body: { code, fieldErrors },
    });
  },
);

test('a loss remembers the stage that it left', async () => {
  const opportunity = await createTestOpportunity(team, 'Proposal');

  await expect(move(team.rep, opportunity, 'Lost', { lostReason: 'Price' })).resolves.toMatchObject({
    probability: 0,
    closedAt: expect.any(String),
    lastOpenStageId: team.stageIds.Proposal,
  });
});

test('a win activates the customer and is in the stage history', async () => {
  const { id, customerId } = await move(team.manager, await createTestOpportunity(team), 'Won');

  const { items } = await team.rep.api.listRecords('stageChanges', { opportunityId: id });
  expect(items).toMatchObject([{ fromStageName: 'Discovery', toStageKind: 'won', ownerId: team.manager.id }]);
  await expect(team.rep.api.getRecord('customers', customerId)).resolves.toMatchObject({
    lifecycle: 'active',
  });
});

test('a rep cannot reopen after the closing month', async () => {
  const opportunity = await createTestOpportunity(team, 'Won', { occurredAt: getInstantDaysAgo(40) });

  await expect(move(team.rep, opportunity, 'Negotiation')).rejects.toMatchObject({
    code: 'closing_month_ended',
  });
});

test('the amount is the sum of the rounded lines', async () => {
  const product = await team.manager.api.createRecord('products', {
    code: 'A',
    name: 'Sensor',
    unitPrice: '0.25',
  });
  const line = { productId: product.id, quantity: '0.5' };

  const opportunity = await createTestOpportunity(team, 'Discovery', { lineItems: [line, line] });

  expect(opportunity).toMatchObject({
    amount: '0.26',
    lineItems: [{ name: 'Sensor', unitPrice: '0.25' }, {}],
  });
});

test('stage totals follow the filters and leave out other currencies', async () => {
  const staleFields = { amount: '10.25', occurredAt: getInstantDaysAgo(20) };
  const { customerId } = await createTestOpportunity(team, 'Discovery', staleFields);
  await createTestOpportunity(team, 'Discovery', { ...staleFields, customerId, currency: 'EUR' });
  await createTestOpportunity(team, 'Discovery', { customerId });

  const { stages } = await team.manager.api.getStageTotals({
    customerId,
    isStale: true,
    territoryId: [team.northAId],
  });

  expect(stages[0]).toEqual({
    stageId: team.stageIds.Discovery,
    count: 2,
    amount: '10.25',
    otherCurrencyCount: 1,
  });
});

test('a stage in use is deleted only with a destination', async () => {
  const { id } = await createTestOpportunity(team, 'Proposal');
  const { Proposal, Negotiation } = team.stageIds;
  await expect(team.admin.api.deleteStage(Proposal, 1)).rejects.toMatchObject({ code: 'stage_in_use' });

  await team.admin.api.deleteStage(Proposal, 1, Negotiation);

  await expect(team.rep.api.getRecord('opportunities', id)).resolves.toMatchObject({
    stageId: Negotiation,
    version: 2,
  });
  await expect(team.rep.api.getRecord('stages', Negotiation)).resolves.toMatchObject({ order: 1 });
});

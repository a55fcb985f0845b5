import type { Target } from '@/services/api/types';
import { addPeriods } from '@/utils/periods';

import type { TestTeam } from '../../testing/fakeCompany';
import { createDueOpportunity, createTarget } from '../../testing/targets';
import { createContractTeam } from '../createContractTeam';

let team: TestTeam;
let target: Target;

function splitBetweenReps(repAmount: string, colleagueAmount: string) {
  const children = [
    { ownerUserId: team.rep.id, amount: repAmount },
    { ownerUserId: team.colleague.id, amount: colleagueAmount },
  ];
  return team.manager.api.replaceTargetChildren(target.id, { version: target.version, children });
}

beforeEach(async () => {
  team = await createContractTeam();
  target = await createTarget(team, team.northAId);
});

test('a split above its parent is refused', async () => {
  await expect(splitBetweenReps('60000', '50000')).rejects.toMatchObject({ code: 'split_exceeds_parent' });
});

test('a split on a stale version is a conflict', async () => {
  await splitBetweenReps('1', '2');

  await expect(splitBetweenReps('3', '4')).rejects.toMatchObject({ status: 409 });
});

test('a parent cannot be lowered below its split', async () => {
  const { id, version } = await splitBetweenReps('60000', '40000');

  await expect(
    team.manager.api.updateRecord('targets', id, { version, amount: '99999' }),
  ).rejects.toMatchObject({
    body: { fieldErrors: { amount: 'amount_below_split' } },
  });
});

test('a copy has the split of its source', async () => {
  await splitBetweenReps('60000', '40000');

  const copy = await team.manager.api.copyTarget(target.id, addPeriods(target, 1).periodStart);

  expect(copy.children.map(({ amount }) => Number(amount)).sort()).toEqual([40000, 60000]);
});

test('a rep reads the total of the territory and only their own share', async () => {
  await splitBetweenReps('60000', '40000');
  await createDueOpportunity(team, team.rep, 'Won', { amount: '27000' });
  await createDueOpportunity(team, team.colleague, 'Won', { amount: '13000' });

  await expect(team.rep.api.getTargetProgress(target.id)).resolves.toMatchObject({
    actual: '40000.00',
    percent: 40,
    children: [{ ownerUserId: team.rep.id, percent: 45 }],
  });
});

test('the dashboard reports the figures of the team', async () => {
  await splitBetweenReps('60000', '40000');
  await createDueOpportunity(team, team.colleague, 'Won', { amount: '10000' });
  await createDueOpportunity(team, team.rep, 'Proposal', { amount: '8000' });
  await createDueOpportunity(team, team.rep, 'Proposal', { amount: '500', currency: 'EUR' });
  await createDueOpportunity(team, team.rep, 'Lost', { lostReason: 'Price' });
  await createDueOpportunity(team, team.southRep, 'Won', { amount: '70000' });

  await expect(team.manager.api.getDashboard({ territoryId: team.northId })).resolves.toMatchObject({
    totals: { amount: '100000.00', actual: '10000.00', forecast: '14000.00', excludedCount: 1 },
    reps: [
      { userId: team.colleague.id, percent: 25 },
      { userId: team.rep.id, percent: 0 },
    ],
    pipeline: [
      { amount: '0.00' },
      { amount: '8000.00', opportunityCount: 2, excludedCount: 1 },
      { amount: '0.00' },
    ],
    winRate: { percent: 50, topLostReasons: [{ reason: 'Price', opportunityCount: 1 }] },
  });
});

test('a figure lists the opportunities that it counts', async () => {
  const { id } = await createDueOpportunity(team, team.rep, 'Won', { amount: '10000' });
  await createDueOpportunity(team, team.rep, 'Proposal', { amount: '8000' });

  await expect(team.manager.api.listDashboardOpportunities({ figure: 'won' })).resolves.toMatchObject({
    items: [{ id }],
  });
});

test('a rep cannot read the dashboard of a territory', async () => {
  await expect(team.rep.api.getDashboard({ territoryId: team.northAId })).rejects.toMatchObject({
    status: 403,
  });
});

import type { TestTeam } from '../../testing/fakeCompany';
import { createContractTeam } from '../createContractTeam';

let team: TestTeam;

beforeEach(async () => {
  team = await createContractTeam();
});

async function updateAsAdmin(entity: 'users' | 'territories', id: string, changes: object) {
  const { version } = await team.admin.api.getRecord(entity, id);
  return team.admin.api.updateRecord(entity, id, { ...changes, version });
}

async function createOpportunity() {
  const customer = await team.rep.api.createRecord('customers', { name: 'Borealis' });
  return team.rep.api.createRecord('opportunities', { customerId: customer.id, title: 'Fleet tracking' });
}

test('a user edit changes the members and the version of the territory', async () => {
  const { version } = await team.admin.api.getRecord('territories', team.southId);

  await updateAsAdmin('users', team.southRep.id, { territoryIds: [] });

  await expect(team.admin.api.getRecord('territories', team.southId)).resolves.toMatchObject({
    memberIds: [],
    version: version + 1,
  });
});

test('a territory edit changes the territories of the user', async () => {
  await updateAsAdmin('territories', team.southId, { memberIds: [team.manager.id] });

  await expect(team.admin.api.getRecord('users', team.manager.id)).resolves.toMatchObject({
    territoryIds: [team.southId],
  });
});

test('a move under a descendant is refused', async () => {
  await expect(updateAsAdmin('territories', team.northId, { parentId: team.northAId })).rejects.toMatchObject(
    {
      body: { fieldErrors: { parentId: 'territory_cycle' } },
    },
  );
});

test('the last admin cannot be demoted', async () => {
  await expect(updateAsAdmin('users', team.admin.id, { role: 'rep' })).rejects.toMatchObject({
    body: { fieldErrors: { role: 'last_admin' } },
  });
});

test('moved customers are counted in their new territory', async () => {
  await team.southRep.api.createRecord('customers', { name: 'Cobalt' });

  await team.admin.api.moveTerritoryCustomers(team.southId, team.northId);

  await expect(team.admin.api.countTerritoryCustomers()).resolves.toEqual({
    byTerritoryId: { [team.northId]: 1 },
    withoutTerritory: 0,
  });
});

test('a company update with a stale version is refused with the current record', async () => {
  const { version } = (await team.admin.api.getProfile()).company;
  await team.admin.api.updateCompany({ version, currency: 'EUR' });

  await expect(team.admin.api.updateCompany({ version, name: 'Globex' })).rejects.toMatchObject({
    body: { code: 'version_conflict', currentRecord: { currency: 'EUR' } },
  });
});

test('a reassignment reports a customer that the new owner cannot read', async () => {
  const { id } = await createOpportunity();

  await expect(
    team.admin.api.reassignRecords({ entity: 'opportunities', recordIds: [id], ownerId: team.southRep.id }),
  ).resolves.toEqual({ changedCount: 1, closedCount: 0, hiddenCustomerCount: 1 });
});

test('a handover of some entities leaves the others', async () => {
  await createOpportunity();

  await team.manager.api.handOverRecords(team.rep.id, {
    ownerId: team.colleague.id,
    entities: ['customers'],
  });

  await expect(team.manager.api.previewHandover(team.rep.id)).resolves.toEqual({
    counts: { customers: 0, leads: 0, opportunities: 1, activities: 0 },
    hiddenCustomerCount: 0,
  });
});

import type { Customer } from '@/services/api/types';

import type { TestTeam } from '../../testing/fakeCompany';
import { createContractTeam } from '../createContractTeam';

let team: TestTeam;
let customer: Customer;

beforeEach(async () => {
  team = await createContractTeam();
  customer = await team.rep.api.createRecord('customers', { name: 'Borealis' }, 'create-key');
});

test('a new customer has the defaults of its creator', () => {
  expect(customer).toMatchObject({
    version: 1,
    lifecycle: 'prospect',
    ownerId: team.rep.id,
    territoryId: team.northAId,
    phone: '',
  });
});

test('a repeated idempotency key returns the first response', async () => {
  await expect(team.rep.api.createRecord('customers', { name: 'Borealis' }, 'create-key')).resolves.toEqual(
    customer,
  );
});

test('an existing id is refused with duplicate_id', async () => {
  const creation = team.rep.api.createRecord('customers', { id: customer.id, name: 'Cobalt' });

  await expect(creation).rejects.toMatchObject({ status: 409, code: 'duplicate_id' });
});

test('a stale version is refused with the current record', async () => {
  const currentRecord = await team.colleague.api.updateRecord('customers', customer.id, {
    version: 1,
    industry: 'Food',
  });

  const update = team.rep.api.updateRecord('customers', customer.id, { version: 1, industry: 'Transport' });

  await expect(update).rejects.toMatchObject({
    status: 409,
    body: { code: 'version_conflict', currentRecord },
  });
});

test('a record outside the scope is refused with 403', async () => {
  await expect(team.southRep.api.getRecord('customers', customer.id)).rejects.toMatchObject({ status: 403 });
});

test('a deleted record is refused with 404', async () => {
  await team.manager.api.deleteRecord('customers', customer.id, 1);

  await expect(team.rep.api.getRecord('customers', customer.id)).rejects.toMatchObject({ status: 404 });
});

test('a list pages in the requested order', async () => {
  await team.rep.api.createRecord('customers', { name: 'álder' });

  const firstPage = await team.rep.api.listRecords('customers', { sort: 'name', limit: 1 });
  const secondPage = await team.rep.api.listRecords('customers', {
    sort: 'name',
    limit: 1,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(['álder', 'Borealis']);
});

test('a pull removes a record that left the scope', async () => {
  const { cursor } = await team.colleague.api.pullChanges(null);
  await team.admin.api.updateRecord('customers', customer.id, { version: 1, territoryId: team.southId });

  const page = await team.colleague.api.pullChanges(cursor);

  expect(page).toMatchObject({ isReset: false, removedIds: { customers: [customer.id] } });
});

test('a pull without differences returns the same cursor', async () => {
  const { cursor } = await team.rep.api.pullChanges(null);

  await expect(team.rep.api.pullChanges(cursor)).resolves.toMatchObject({ cursor });
});

test('a recent pull returns an edited record', async () => {
  const { cursor } = await team.colleague.api.pullChanges(null);
  const edited = await team.rep.api.updateRecord('customers', customer.id, { version: 1, industry: 'Food' });

  const page = await team.colleague.api.pullChanges(cursor, 'recent');

  expect(page.changedRecords.customers).toEqual([edited]);
});

test('a recent pull leaves a removal to the next complete pull', async () => {
  const { cursor } = await team.colleague.api.pullChanges(null);
  await team.manager.api.deleteRecord('customers', customer.id, 1);
  await team.rep.api.createRecord('customers', { name: 'Cobalt' });

  const recentPage = await team.colleague.api.pullChanges(cursor, 'recent');
  const completePage = await team.colleague.api.pullChanges(recentPage.cursor);

  expect([recentPage, completePage].map((page) => page.removedIds.customers)).toEqual([[], [customer.id]]);
});

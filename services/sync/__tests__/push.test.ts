import { randomUUID } from 'node:crypto';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { openTestWorkspace } from '@/dev/testing/openTestWorkspace';
import { ApiError, createConnectionError } from '@/services/api/ApiError';
import type { Customer, UpdatePayload } from '@/services/api/types';
import type { Workspace } from '@/stores/workspace';

import { buildCreateRequest, buildUpdateRequest } from '../changeRequests';
import { getConflictGroup } from '../pendingChange';
import { keepMine } from '../resolutions';

async function setUp() {
  const team = createFakeCompany();
  const customer = await team.rep.api.createRecord('customers', { name: 'Borealis' });
  const storage = createMemoryStorage();
  const api = { ...team.rep.api };
  const workspace = await openTestWorkspace(team.rep, { storage, api });
  await workspace.sync.syncNow();
  const getShown = () => workspace.records.getState().tables.customers.get(customer.id) as Customer;
  const getStored = () => team.server.tables.customers.get(customer.id);
  const edit = (changes: UpdatePayload<'customers'>, record = getShown()) =>
    workspace.queue.enqueue([buildUpdateRequest('customers', record, changes)]);
  const editAsColleague = () =>
    team.colleague.api.updateRecord('customers', customer.id, { version: 1, industry: 'Food' });
  return { ...team, customer, storage, api, workspace, getShown, getStored, edit, editAsColleague };
}

function getStatuses(workspace: Workspace) {
  return workspace.records.getState().changes.map((change) => change.status);
}

test('a queued change shows before it is sent', async () => {
  const { edit, getShown, getStored } = await setUp();

  await edit({ industry: 'Transport' });

  expect([getShown().industry, getStored()?.industry]).toEqual(['Transport', '']);
});

test('a queued change is sent after a restart', async () => {
  const { rep, storage, edit, getStored } = await setUp();
  await edit({ industry: 'Transport' });

  await (await openTestWorkspace(rep, { storage })).sync.syncNow();

  expect(getStored()?.industry).toBe('Transport');
});

test('a change that cannot be stored is rejected and not shown', async () => {
  const { storage, edit, getShown } = await setUp();
  jest.spyOn(storage, 'setEntries').mockRejectedValue(new Error('disk full'));

  await expect(edit({ industry: 'Transport' })).rejects.toThrow('disk full');

  expect(getShown().industry).toBe('');
});

test('consecutive own edits do not conflict', async () => {
  const { workspace, edit, getStored } = await setUp();
  await edit({ industry: 'Transport' });
  await edit({ phone: '555' });

  await workspace.sync.syncNow();

  expect(getStored()).toMatchObject({ industry: 'Transport', phone: '555', version: 3 });
});

test('a form that was open during an own write does not conflict', async () => {
  const { workspace, customer, edit, getStored } = await setUp();
  await edit({ industry: 'Transport' });
  await workspace.sync.syncNow();

  await edit({ phone: '555' }, customer);
  await workspace.sync.syncNow();

  expect(getStored()?.phone).toBe('555');
});

test('a form that was open during a colleague’s write conflicts', async () => {
  const { workspace, customer, edit, editAsColleague } = await setUp();
  await editAsColleague();
  await workspace.sync.syncNow();

  await edit({ industry: 'Transport' }, customer);
  await workspace.sync.syncNow();

  expect(getStatuses(workspace)).toEqual(['blocked']);
});

test('a change whose response was lost is applied once', async () => {
  const { workspace, rep, api, edit, getStored } = await setUp();
  jest.spyOn(api, 'updateRecord').mockImplementationOnce(async (...parameters) => {
    await rep.api.updateRecord(...parameters);
    throw createConnectionError('timeout');
  });
  await edit({ industry: 'Transport' });

  await workspace.sync.syncNow();
  await workspace.sync.syncNow();

  expect([getStored()?.version, getStatuses(workspace)]).toEqual([2, []]);
});

test('an acknowledged change stays visible while the pull fails', async () => {
  const { workspace, api, edit, getShown } = await setUp();
  jest.spyOn(api, 'pullChanges').mockRejectedValue(createConnectionError('network_error'));
  await edit({ industry: 'Transport' });

  await workspace.sync.syncNow();

  expect([getShown().industry, getShown().version, getStatuses(workspace)]).toEqual(['Transport', 2, []]);
});

test('a blocked change holds its dependants and no other change', async () => {
  const { workspace, server, customer, edit, editAsColleague } = await setUp();
  await editAsColleague();
  await edit({ industry: 'Transport' });
  await workspace.queue.enqueue([
    buildCreateRequest('contacts', randomUUID(), { customerId: customer.id, name: 'Ines' }),
    buildCreateRequest('customers', randomUUID(), { name: 'Cobalt' }),
  ]);

  await workspace.sync.syncNow();

  expect([getStatuses(workspace), server.tables.customers.size]).toEqual([['blocked', 'pending'], 2]);
});

test('Keep mine resends only the changed fields of the whole conflict group', async () => {
  const { workspace, edit, editAsColleague, getStored } = await setUp();
  await editAsColleague();
  await edit({ phone: '555' });
  await edit({ address: 'Quay Road' });
  await workspace.sync.syncNow();
  const { changes } = workspace.records.getState();

  await keepMine(workspace.queue, getConflictGroup(changes, changes[0]));
  await workspace.sync.syncNow();

  expect(getStored()).toMatchObject({ industry: 'Food', phone: '555', address: 'Quay Road' });
});

test.each([
  { status: 500, expectedStatus: 'blocked' },
  { status: 503, expectedStatus: 'pending' },
  { status: 426, expectedStatus: 'pending' },
  { status: 429, expectedStatus: 'pending' },
])('five responses with $status leave the change $expectedStatus', async ({ status, expectedStatus }) => {
  const { workspace, api, edit } = await setUp();
  jest.spyOn(api, 'updateRecord').mockRejectedValue(new ApiError(status, { code: 'failure', detail: '' }));
  await edit({ industry: 'Transport' });

  for (let attempt = 0; attempt < 5; attempt += 1) await workspace.sync.syncNow();

  expect(getStatuses(workspace)).toEqual([expectedStatus]);
});

test('a 403 page from a proxy does not block the change', async () => {
  const { workspace, api, edit } = await setUp();
  jest
    .spyOn(api, 'updateRecord')
    .mockRejectedValue(new ApiError(403, { code: 'unexpected_response', detail: '' }));
  await edit({ industry: 'Transport' });

  await workspace.sync.syncNow();

  expect(getStatuses(workspace)).toEqual(['pending']);
});

test('a change to a customer that was merged away is blocked with its text', async () => {
  const { workspace, server, customer, edit } = await setUp();
  await edit({ address: '18 Quay Road' });
  server.editTables((draft) => draft.remove('customers', customer.id));

  await workspace.sync.syncNow();

  expect(workspace.records.getState().changes).toMatchObject([
    { status: 'blocked', label: 'Borealis', payload: { address: '18 Quay Road' } },
  ]);
});

import { randomUUID } from 'node:crypto';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { openTestWorkspace } from '@/dev/testing/openTestWorkspace';
import { createConnectionError } from '@/services/api/ApiError';
import type { Workspace } from '@/stores/workspace';

import { buildCreateRequest, buildDeleteRequest } from '../changeRequests';

async function setUp() {
  const team = createFakeCompany();
  const customer = await team.rep.api.createRecord('customers', {
    id: `a${randomUUID().slice(1)}`,
    name: 'Borealis',
  });
  const otherCustomer = await team.rep.api.createRecord('customers', {
    id: `b${randomUUID().slice(1)}`,
    name: 'Cobalt',
  });
  const storage = createMemoryStorage();
  const api = { ...team.rep.api };
  const workspace = await openTestWorkspace(team.rep, { storage, api });
  await workspace.sync.syncNow();
  const renameOnServer = () =>
    team.colleague.api.updateRecord('customers', customer.id, { version: 1, name: 'Aurora' });
  return { ...team, customer, otherCustomer, storage, api, workspace, renameOnServer };
}

function getNames(workspace: Workspace) {
  return [...workspace.records.getState().tables.customers.values()].map(({ name }) => name).sort();
}

test('the cache is readable after a restart without a request', async () => {
  const { rep, storage } = await setUp();

  expect(getNames(await openTestWorkspace(rep, { storage }))).toEqual(['Borealis', 'Cobalt']);
});

test('another user of the same phone reads nothing', async () => {
  const { colleague, storage } = await setUp();

  expect(getNames(await openTestWorkspace(colleague, { storage }))).toEqual([]);
});

test('a removed record is gone from storage', async () => {
  const { workspace, manager, customer, storage } = await setUp();
  await manager.api.deleteRecord('customers', customer.id, 1);

  await workspace.sync.syncNow();

  expect([...storage.entries.values()].join()).not.toContain('Borealis');
});

test('an edit rewrites only its own chunk', async () => {
  const { workspace, storage, renameOnServer } = await setUp();
  await renameOnServer();
  const setEntries = jest.spyOn(storage, 'setEntries');

  await workspace.sync.syncNow();

  expect(JSON.stringify(setEntries.mock.calls)).not.toContain('Cobalt');
});

test('an unchanged record keeps its identity', async () => {
  const { workspace, otherCustomer, renameOnServer } = await setUp();
  const getOtherCustomer = () => workspace.records.getState().tables.customers.get(otherCustomer.id);
  const previousRecord = getOtherCustomer();
  await renameOnServer();

  await workspace.sync.syncNow();

  expect(getOtherCustomer()).toBe(previousRecord);
});

test('no stored value nears the 2 MB row limit', async () => {
  const { workspace, rep, storage } = await setUp();
  for (let index = 0; index < 60; index += 1) {
    await rep.api.createRecord('customers', {
      id: `a${randomUUID().slice(1)}`,
      name: 'Long',
      address: '华'.repeat(20_000),
    });
  }

  await workspace.sync.syncNow();

  expect(Math.max(...[...storage.entries.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1_000_000,
  );
});

test('pages are not shown until the last one arrives', async () => {
  const { workspace, server, rep, api, renameOnServer } = await setUp();
  await renameOnServer();
  await rep.api.createRecord('customers', { name: 'Delta' });
  server.pageSize = 1;
  jest
    .spyOn(api, 'pullChanges')
    .mockImplementationOnce(rep.api.pullChanges)
    .mockRejectedValue(createConnectionError('timeout'));

  await workspace.sync.syncNow();

  expect(getNames(workspace)).toEqual(['Borealis', 'Cobalt']);
});

test('a crash while chunks are written causes a reset', async () => {
  const { workspace, rep, storage, renameOnServer } = await setUp();
  await renameOnServer();
  jest.spyOn(storage, 'setEntries').mockRejectedValueOnce(new Error('crash'));
  await workspace.sync.syncNow();
  const pullChanges = jest.fn(rep.api.pullChanges);

  await (await openTestWorkspace(rep, { storage, api: { ...rep.api, pullChanges } })).sync.syncNow();

  expect(pullChanges).toHaveBeenCalledWith(null, 'complete');
});

test('a reset replaces the cache and keeps the queue', async () => {
  const { workspace, server, customer } = await setUp();
  server.switches.isForbidding = true;
  await workspace.queue.enqueue([buildCreateRequest('customers', randomUUID(), { name: 'Delta' })]);
  server.editTables((draft) => draft.remove('customers', customer.id));
  server.manifests.clear();

  await workspace.sync.syncNow();

  expect(getNames(workspace)).toEqual(['Cobalt', 'Delta']);
});

describe('a recent pull', () => {
  async function setUpWithDeletion() {
    const context = await setUp();
    await context.manager.api.deleteRecord('customers', context.otherCustomer.id, 1);
    return context;
  }

  test('brings an edit and removes nothing', async () => {
    const { workspace, renameOnServer } = await setUpWithDeletion();
    await renameOnServer();

    await workspace.sync.syncNow('recent');

    expect(getNames(workspace)).toEqual(['Aurora', 'Cobalt']);
  });

  test('does not replace a complete pull that was requested before it', async () => {
    const { workspace } = await setUpWithDeletion();

    await Promise.all([workspace.sync.syncNow(), workspace.sync.syncNow('recent')]);

    expect(getNames(workspace)).toEqual(['Borealis']);
  });

  test('does not replace a complete pull that failed', async () => {
    const { workspace, api } = await setUpWithDeletion();
    jest.spyOn(api, 'pullChanges').mockRejectedValueOnce(createConnectionError('timeout'));
    await workspace.sync.syncNow();

    await workspace.sync.syncNow('recent');

    expect(getNames(workspace)).toEqual(['Borealis']);
  });

  test('is never the first pull after a restart', async () => {
    const { rep, storage } = await setUpWithDeletion();
    const workspace = await openTestWorkspace(rep, { storage });

    await workspace.sync.syncNow('recent');

    expect(getNames(workspace)).toEqual(['Borealis']);
  });

  test('does not bring back a record that the user deleted', async () => {
    const { manager, otherCustomer } = await setUp();
    const workspace = await openTestWorkspace(manager);
    await workspace.sync.syncNow();
    await workspace.queue.enqueue([buildDeleteRequest('customers', otherCustomer)]);

    await workspace.sync.syncNow('recent');

    expect(getNames(workspace)).toEqual(['Borealis']);
  });
});

import { randomUUID } from 'node:crypto';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { openTestWorkspace } from '@/dev/testing/openTestWorkspace';

import { buildCreateRequest } from '../changeRequests';

const CHANGE_COUNT = 150;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openWorkspaceWithLongQueue() {
  const { server, rep } = createFakeCompany();
  const workspace = await openTestWorkspace(rep);
  await workspace.queue.enqueue(
    Array.from({ length: CHANGE_COUNT }, (_, index) =>
      buildCreateRequest('leads', randomUUID(), { name: `Lead ${index}` }),
    ),
  );
  return { server, workspace };
}

test('a long queue does not rebuild the visible tables for each acknowledgement', async () => {
  const { workspace } = await openWorkspaceWithLongQueue();
  const listener = jest.fn();
  workspace.records.subscribe(listener);

  await workspace.sync.syncNow();

  expect(workspace.records.getState().changes).toEqual([]);
  expect(listener.mock.calls.length).toBeLessThan(5);
});

test('the pending count falls while a long queue is sent', async () => {
  const { server, workspace } = await openWorkspaceWithLongQueue();
  server.switches.latencyMs = 100;

  workspace.sync.requestSync();
  await jest.advanceTimersByTimeAsync(3000);

  const pendingCount = workspace.records.getState().changes.length;
  expect(pendingCount).toBeGreaterThan(0);
  expect(pendingCount).toBeLessThan(CHANGE_COUNT);
});

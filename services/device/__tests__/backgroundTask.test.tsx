import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { startBackgroundPolling } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

beforeEach(() => jest.clearAllMocks());

test('the defined task is registered to run every 15 minutes', async () => {
  await startBackgroundPolling(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('offline'))],
] as const)('the task reports %s from the outcome of its poll', async (resultName, poll) => {
  await startBackgroundPolling(poll);

  const [, runTask] = jest.mocked(defineTask).mock.calls[0];
  await expect(runTask({} as never)).resolves.toBe(BackgroundTaskResult[resultName]);
});

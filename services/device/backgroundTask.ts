import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'pollNotifications';
// Android's minimum; its default is 12 hours. iOS chooses its own times.
const INTERVAL_MINUTES = 15;

/** Call at module scope: the system runs the task without mounting any component. */
export function startBackgroundPolling(poll: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    poll().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refreshReminders';
/** The least that Android allows. Both systems run the task later when they see fit. */
const MIN_INTERVAL_MINUTES = 15;

/**
 * Has the system call `refresh` while the app is closed. An entry point must call this at module
 * scope, because a background launch loads the bundle and mounts no component.
 */
export function registerBackgroundRefresh(
  refresh: () => Promise<void>,
  onError: (error: unknown) => unknown,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      await onError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(onError);
}

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { restoreStores } from '@/stores/restore';
import { takeNews } from '@/stores/seenNotices';

import { announce } from './announce';
import { currentPushToken, fetchNotifications } from './inbox';

const TASK = 'poll-notifications';
/** The least that Android allows. Both systems treat it as a wish. */
const INTERVAL_MINUTES = 15;

// Defined on import, because the system may start the code for this task alone.
TaskManager.defineTask(TASK, async () => {
  try {
    await restoreStores();
    const token = currentPushToken();
    if (token) await announce(takeNews((await fetchNotifications(token)).items));
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export function scheduleBackgroundPoll(): void {
  // Refused where background work is restricted; notices then come when the app is opened.
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
    () => undefined,
  );
}

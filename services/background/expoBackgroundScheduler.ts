import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from './BackgroundScheduler';

/** The system keeps the registration under this name across updates of the app. */
const TASK_NAME = 'sendOutbox';
/** The shortest interval that the systems allow. */
const MIN_INTERVAL_MINUTES = 15;

export const expoBackgroundScheduler: BackgroundScheduler = {
  scheduleTask(runTask) {
    defineTask(TASK_NAME, async () => {
      const controller = new AbortController();
      const subscription = addExpirationListener(() => controller.abort());
      await runTask(controller.signal).finally(() => subscription.remove());
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '@/services/interfaces/device';
import { crashReporter } from './crashReporter';

const TASK_NAME = 'daycomb-refresh';
const INTERVAL_MINUTES = 30;

export const background: BackgroundScheduler = {
  register(task) {
    defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch (error) {
        crashReporter.report(error);
        return BackgroundTaskResult.Failed;
      }
    });
    return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  },
};

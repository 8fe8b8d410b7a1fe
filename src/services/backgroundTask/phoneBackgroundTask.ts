import NativeBackgroundTask from '../../../specs/NativeBackgroundTask';
import type { BackgroundTask } from './backgroundTask';

export function createPhoneBackgroundTask(): BackgroundTask {
  let runningTaskCount = 0;
  return {
    async runTask(task) {
      runningTaskCount += 1;
      // Called for every task, because the system may have ended the earlier request.
      NativeBackgroundTask.beginTask();
      try {
        return await task();
      } finally {
        runningTaskCount -= 1;
        if (runningTaskCount === 0) {
          NativeBackgroundTask.endTask();
        }
      }
    },
  };
}

import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTaskService } from "../background-task";

const TASK_NAME = "cordon-sync";

// The shortest interval that Android allows. iOS treats it as a hint.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTaskService = {
  defineTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};

export interface BackgroundTaskService {
  /**
   * Sets the function that the OS runs. Call it from the entry module: a background launch
   * mounts no component.
   */
  defineTask(task: () => Promise<void>): void;
  register(): Promise<void>;
}

/** Runs one instance of a task at a time. Calls made during a run share a single later run. */
export class CoalescedTask<Result> {
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<Result> | null = null;

  constructor(private readonly task: () => Promise<Result>) {}

  /** Resolves with the result of a run that starts after this call. */
  run(): Promise<Result> {
    if (this.queuedRun === null) {
      this.queuedRun = this.lastRun.then(() => {
        this.queuedRun = null;
        return this.task();
      });
      this.lastRun = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  async waitUntilIdle(): Promise<void> {
    let awaitedRun: Promise<unknown>;
    do {
      awaitedRun = this.lastRun;
      await awaitedRun;
    } while (awaitedRun !== this.lastRun);
  }
}

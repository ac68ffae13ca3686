const INITIAL_BACKOFF_MS = 400;
const MAX_BACKOFF_MS = 15_000;

/** Exponential backoff with jitter. `failureCount` starts at 1. */
export function getBackoffDelay(failureCount: number): number {
  const ceilingMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Runs `work` on request, never concurrently, and retries failures with backoff. */
export class BackgroundTask {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRunning = false;
  private isRerunRequested = false;
  private isStopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Schedules a run, unless one is already scheduled or backing off. */
  requestRun(delayMs = 0): void {
    if (this.isStopped || this.timer) return;
    if (this.isRunning) this.isRerunRequested = true;
    else if (delayMs === 0) void this.runWork();
    else this.timer = setTimeout(() => this.runWork(), delayMs);
  }

  /** Runs without waiting for a pending delay or backoff. */
  runNow(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.requestRun();
  }

  /** True if the last finished run failed. */
  hasFailed(): boolean {
    return this.failureCount > 0;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runWork(): Promise<void> {
    this.timer = undefined;
    this.isRunning = true;
    this.isRerunRequested = false;
    try {
      await this.work();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      if (!this.isStopped) this.onError(error);
    }
    this.isRunning = false;

    if (this.failureCount > 0)
      this.requestRun(getBackoffDelay(this.failureCount));
    else if (this.isRerunRequested) this.requestRun();
  }
}

import { getRetryDelay } from './backoff';

/** Covers a live update that was lost without the socket closing. */
export const POLL_INTERVAL_MS = 120_000;

export interface SchedulerOptions {
  synchronize(): Promise<void>;
  /** Whether a failure can pass by itself. Any other waits for the next request. */
  isTransient(error: unknown): boolean;
  onStart(): void;
  /** `error` is null after a success. */
  onFinish(error: unknown): void;
}

/** Runs one sync at a time, retries a transient failure without end, and polls while all is well. */
export class SyncScheduler {
  private currentRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly options: SchedulerOptions) {}

  /** Resolves to whether a sync that started after this call succeeded. It never rejects. */
  requestSync(): Promise<boolean> {
    if (this.nextRun) return this.nextRun;
    const run = this.currentRun.then(() => {
      this.nextRun = null;
      return this.runSync();
    });
    this.currentRun = run;
    this.nextRun = run;
    return run;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runSync(): Promise<boolean> {
    if (this.isStopped) return false;
    clearTimeout(this.timer);
    this.options.onStart();
    const error = await this.options.synchronize().then(
      () => null,
      (reason: unknown) => reason,
    );
    if (this.isStopped) return false;

    this.failureCount = error === null ? 0 : this.failureCount + 1;
    const delay = error === null ? POLL_INTERVAL_MS : getRetryDelay(this.failureCount);
    if (error === null || this.options.isTransient(error)) {
      this.timer = setTimeout(() => void this.requestSync(), delay);
    }
    this.options.onFinish(error);
    return error === null;
  }
}

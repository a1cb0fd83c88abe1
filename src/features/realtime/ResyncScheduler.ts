import {isNotFoundError} from 'data/api/errors';

/** A change must show within 15 s, of which 2 s are left for the request and the render. */
export const POLL_INTERVAL_MS = 13_000;
// Every phone receives an event at the same moment, so their refetches are spread out.
const MAX_JITTER_MS = 3000;

/** The `refetch` of an RTK Query hook, or any function that reloads the view. */
export type Refetch = () => PromiseLike<{
  startedTimeStamp?: number;
  error?: unknown;
}> | void;

/** Refetches until a request that started after the resync was asked for has succeeded. */
export class ResyncScheduler {
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly refetch: Refetch) {}

  async runResync(): Promise<void> {
    this.clearTimer();
    const requestTime = Date.now();
    const {startedTimeStamp = requestTime, error} =
      (await this.refetch()) ?? {};
    if (this.isStopped) {
      return;
    }
    // RTK Query reuses a request in flight, whose response can predate a missed event.
    if (startedTimeStamp < requestTime) {
      this.scheduleResync(0);
    } else if (error && !isNotFoundError(error)) {
      this.scheduleResync(POLL_INTERVAL_MS);
    }
  }

  /** Calls made before the timer fires share one request. */
  scheduleResync(delayMs: number = Math.random() * MAX_JITTER_MS): void {
    this.timer ??= setTimeout(() => this.runResync(), delayMs);
  }

  stopResyncs(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}

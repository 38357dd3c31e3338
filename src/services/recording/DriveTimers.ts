import type { Clock } from '../../types/device';
import type { Unsubscribe } from '../../types/store';

const GRACE_PERIOD_MS = 1000;

interface Timer {
  dueMs: number;
  callback(): void;
  cancelClockTimer: Unsubscribe;
}

export class TimeoutError extends Error {
  constructor(operationName: string, timeoutMs: number) {
    super(`${operationName} did not settle within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Timers that also fire from `runDueTimers`, since JS timers can stop in the background. */
export class DriveTimers {
  private readonly timers = new Set<Timer>();

  constructor(private readonly clock: Clock) {}

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer: Timer = {
      dueMs: this.clock.getMonotonicMs() + delayMs,
      callback,
      cancelClockTimer: this.clock.startTimer(() => this.runTimer(timer), delayMs),
    };
    this.timers.add(timer);
    return () => {
      this.removeTimer(timer);
    };
  }

  /**
   * A timer for concluding that the recorder has failed. Its last second runs as a second timer, so
   * that after a stall of the JS thread the recorder's queued events arrive first and cancel it.
   */
  startWatchdog(callback: () => void, timeoutMs: number): Unsubscribe {
    let cancelTimer = this.startTimer(() => {
      cancelTimer = this.startTimer(callback, GRACE_PERIOD_MS);
    }, timeoutMs - GRACE_PERIOD_MS);
    return () => cancelTimer();
  }

  /** Rejects with a `TimeoutError` unless `operation` settles in time. */
  applyTimeout<Result>(
    operationName: string,
    operation: Promise<Result>,
    timeoutMs: number,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelWatchdog = this.startWatchdog(
        () => reject(new TimeoutError(operationName, timeoutMs)),
        timeoutMs,
      );
      void operation.then(resolve, reject).then(cancelWatchdog);
    });
  }

  /** Called on every recorder and location event. */
  runDueTimers(): void {
    const nowMs = this.clock.getMonotonicMs();
    for (const timer of [...this.timers]) {
      if (timer.dueMs <= nowMs) this.runTimer(timer);
    }
  }

  private runTimer(timer: Timer): void {
    if (this.removeTimer(timer)) timer.callback();
  }

  private removeTimer(timer: Timer): boolean {
    timer.cancelClockTimer();
    return this.timers.delete(timer);
  }
}

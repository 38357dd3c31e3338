import type { Clock } from '../../src/types/device';
import type { Unsubscribe } from '../../src/types/store';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Resolves after the promise chains that are already queued have run. */
export async function flushPromises(): Promise<void> {
  // Microtasks only, so that this also works under Jest's fake timers.
  for (let turn = 0; turn < 100; turn += 1) await Promise.resolve();
}

export class FakeClock implements Clock {
  utcOffsetMin = 0;
  private monotonicMs = 0;
  private wallOffsetMs = Date.UTC(2027, 0, 10, 14, 9);
  private readonly timers = new Set<Timer>();

  get timerCount(): number {
    return this.timers.size;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getWallTimeMs(): number {
    return this.wallOffsetMs + this.monotonicMs;
  }

  getUtcOffsetMin(): number {
    return this.utcOffsetMin;
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueMs: this.monotonicMs + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Changes the phone's date and time, as a user or the network would. */
  shiftWallTime(deltaMs: number): void {
    this.wallOffsetMs += deltaMs;
  }

  /** Moves time forward, running each due timer and the promises that it settles. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    await flushPromises();
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      this.timers.delete(timer);
      this.monotonicMs = timer.dueMs;
      timer.callback();
      await flushPromises();
    }
    this.monotonicMs = endMs;
  }

  private findNextTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}

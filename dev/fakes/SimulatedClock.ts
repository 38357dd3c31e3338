import type { Clock } from '../../src/types/device';
import type { Unsubscribe } from '../../src/types/store';
import { systemClock } from '../../src/utils/systemClock';

const WALL_OFFSET_KEY = 'preview.wallOffsetMs';

interface Timer {
  dueMs: number;
  callback: () => void;
  cancelSystemTimer: Unsubscribe;
}

/** Real time that the simulator can skip through. The skipped time survives a reload. */
export class SimulatedClock implements Clock {
  private skippedMs = 0;
  private wallOffsetMs = Number(localStorage.getItem(WALL_OFFSET_KEY));
  private readonly timers = new Set<Timer>();

  getMonotonicMs(): number {
    return systemClock.getMonotonicMs() + this.skippedMs;
  }

  getWallTimeMs(): number {
    return systemClock.getWallTimeMs() + this.wallOffsetMs;
  }

  getUtcOffsetMin(): number {
    return systemClock.getUtcOffsetMin();
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueMs: this.getMonotonicMs() + delayMs, callback, cancelSystemTimer: () => {} };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => {
      timer.cancelSystemTimer();
      this.timers.delete(timer);
    };
  }

  /** Sets the date and time, as the phone's settings would. */
  setWallTime(timeMs: number): void {
    this.wallOffsetMs = Math.round(timeMs - systemClock.getWallTimeMs());
    localStorage.setItem(WALL_OFFSET_KEY, String(this.wallOffsetMs));
  }

  /** Jumps forward and runs the timers that have become due. */
  skipTime(durationMs: number): void {
    this.skippedMs += durationMs;
    this.setWallTime(this.getWallTimeMs() + durationMs);
    for (const timer of [...this.timers].sort((first, second) => first.dueMs - second.dueMs)) {
      if (!this.timers.has(timer)) continue;
      if (timer.dueMs <= this.getMonotonicMs()) this.runTimer(timer);
      else this.scheduleTimer(timer);
    }
  }

  private scheduleTimer(timer: Timer): void {
    timer.cancelSystemTimer();
    const delayMs = timer.dueMs - this.getMonotonicMs();
    timer.cancelSystemTimer = systemClock.startTimer(() => this.runTimer(timer), delayMs);
  }

  private runTimer(timer: Timer): void {
    timer.cancelSystemTimer();
    this.timers.delete(timer);
    timer.callback();
  }
}

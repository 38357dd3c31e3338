import type { Clock } from '../types/device';
import type { Emitter } from './emitter';

const SLICE_DURATION_MS = 12;
/** A timer of 0 ms that has not fired after this long is suspended. */
const SUSPENDED_TIMER_DELAY_MS = 500;
/** With timers suspended no screen is drawn, and the next slice is about a second away. */
const BACKGROUND_SLICE_DURATION_MS = 250;

export interface SliceOptions {
  clock: Clock;
  signal: AbortSignal;
  /** Receives the latest fraction that `steps` yielded, once per slice. */
  onProgress?: (fraction: number) => void;
  /** Native events that start the next slice while timers are suspended in the background. */
  wakeEvents?: Emitter<void>;
}

/** Resolves with the duration of the next slice. */
function waitForNextSlice({ clock, wakeEvents }: SliceOptions): Promise<number> {
  const pausedAtMs = clock.getMonotonicMs();
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(() => startSlice(SLICE_DURATION_MS), 0);
    const unsubscribe = wakeEvents?.subscribe(() => {
      const isTimerSuspended = clock.getMonotonicMs() - pausedAtMs >= SUSPENDED_TIMER_DELAY_MS;
      if (isTimerSuspended) startSlice(BACKGROUND_SLICE_DURATION_MS);
    });

    function startSlice(durationMs: number): void {
      cancelTimer();
      unsubscribe?.();
      resolve(durationMs);
    }
  });
}

/**
 * Runs `steps` to its end, returning to the event loop after every slice so that touches and
 * recorder events are handled meanwhile. Resolves null when `signal` aborts.
 */
export async function runInSlices<Result>(
  steps: Generator<number | void, Result>,
  options: SliceOptions,
): Promise<Result | null> {
  const { clock, signal, onProgress } = options;
  let sliceEndMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
  let fraction = 0;
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (typeof step.value === 'number') fraction = step.value;
    if (clock.getMonotonicMs() < sliceEndMs) continue;

    onProgress?.(fraction);
    const durationMs = await waitForNextSlice(options);
    sliceEndMs = clock.getMonotonicMs() + durationMs;
  }
  return null;
}

/** Runs an `operation` that cannot be divided, then returns to the event loop if it filled a slice. */
export async function runAsSlice<Result>(
  operation: () => Promise<Result>,
  options: SliceOptions,
): Promise<Result> {
  const sliceEndMs = options.clock.getMonotonicMs() + SLICE_DURATION_MS;
  const result = await operation();
  if (options.clock.getMonotonicMs() >= sliceEndMs) await waitForNextSlice(options);
  return result;
}

import type { Clock } from '../../types/device';

const SLICE_DURATION_MS = 12;

interface SliceOptions {
  clock: Clock;
  signal: AbortSignal;
  /** Receives the latest fraction that `steps` yielded, once per slice. */
  onProgress: (fraction: number) => void;
}

/**
 * Runs `steps` to its end, returning to the event loop after every slice so that touches and
 * recorder events are handled meanwhile. Resolves null when `signal` aborts.
 */
export async function runInSlices<Result>(
  steps: Generator<number | void, Result>,
  { clock, signal, onProgress }: SliceOptions,
): Promise<Result | null> {
  let sliceStartMs = clock.getMonotonicMs();
  let fraction = 0;
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (typeof step.value === 'number') fraction = step.value;
    if (clock.getMonotonicMs() - sliceStartMs < SLICE_DURATION_MS) continue;

    onProgress(fraction);
    await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
    sliceStartMs = clock.getMonotonicMs();
  }
  return null;
}

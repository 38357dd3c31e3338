import type { LocationFix } from '../../types/geo';
import { estimateMotion } from './motion';

export const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DURATION_MS = 10_000;
/** A less accurate fix must be off the route by a further two of its own radii to count. */
const GOOD_ACCURACY_M = 25;

/** An unbroken run of fixes that are more than 50 m from the route. */
export interface Deviation {
  startedAtMs: number;
  /** Time spent moving since then, less the time spent standing. */
  durationMs: number;
}

/** The distance from the route beyond which `fix` is evidence of a deviation. */
export function getDeviationDistanceM({ accuracyM }: LocationFix): number {
  return OFF_ROUTE_DISTANCE_M + (accuracyM > GOOD_ACCURACY_M ? 2 * accuracyM : 0);
}

/** Adds the last of `fixes`, which is off the route, `elapsedMs` after the previous fix. */
export function extendDeviation(
  deviation: Deviation | null,
  fixes: LocationFix[],
  elapsedMs: number,
): Deviation {
  const fix = fixes[fixes.length - 1];
  if (!deviation) return { startedAtMs: fix.timestampMs, durationMs: 0 };
  const { isStanding } = estimateMotion(fixes);
  const durationMs = Math.max(0, deviation.durationMs + (isStanding ? -elapsedMs : elapsedMs));
  return { startedAtMs: Math.min(deviation.startedAtMs, fix.timestampMs), durationMs };
}

export function isDeviationConfirmed(deviation: Deviation | null, fixes: LocationFix[]): boolean {
  if (!deviation || deviation.durationMs < OFF_ROUTE_DURATION_MS) return false;
  // Without a measured speed, only travel since leaving the route tells driving from parking.
  const deviatingFixes = fixes.filter(({ timestampMs }) => timestampMs >= deviation.startedAtMs);
  return estimateMotion(deviatingFixes).speedMps > 0;
}

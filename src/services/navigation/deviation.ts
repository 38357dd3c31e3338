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
  const startedAtMs = Math.min(deviation.startedAtMs, fix.timestampMs);
  // Without a measured speed, telling driving from parking takes the fixes of several seconds.
  const motion = estimateMotion(fixes.filter(({ timestampMs }) => timestampMs >= startedAtMs));
  const canDeriveSpeed = fix.timestampMs - startedAtMs >= OFF_ROUTE_DURATION_MS;
  const isStanding = motion.isStanding || (canDeriveSpeed && motion.speedMps === 0);
  const durationMs = Math.max(0, deviation.durationMs + (isStanding ? -elapsedMs : elapsedMs));
  return { startedAtMs, durationMs };
}

export function isDeviationConfirmed(deviation: Deviation | null): boolean {
  return deviation !== null && deviation.durationMs >= OFF_ROUTE_DURATION_MS;
}

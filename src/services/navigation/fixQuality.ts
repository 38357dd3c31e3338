import type { Clock } from '../../types/device';
import type { Waypoint } from '../../types/directions';
import type { LocationFix } from '../../types/geo';

/** Below this speed a GPS heading is noise, and the device counts as standing still. */
export const MIN_MOVING_SPEED_MPS = 1;

/** GPS is off while the app is hidden, so an older fix can be from another town. */
const MAX_FIX_AGE_MS = 120_000;
const MAX_ACCURACY_M = 50;

export function isFixCurrent(fix: LocationFix | null, clock: Clock): fix is LocationFix {
  return fix !== null && clock.getWallTimeMs() - fix.timestampMs <= MAX_FIX_AGE_MS;
}

export function getReliableHeadingDeg({ headingDeg, speedMps }: LocationFix): number | null {
  return speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS ? null : headingDeg;
}

/** The first waypoint of a request, with the heading that keeps the route from starting with a U-turn. */
export function createOriginWaypoint(fix: LocationFix): Waypoint {
  const headingDeg = getReliableHeadingDeg(fix);
  const position = { lat: fix.lat, lon: fix.lon };
  return headingDeg === null ? position : { ...position, headingDeg };
}

/** A less accurate fix says nothing about the route, and counts as no fix at all. */
export function isFixUsable({ accuracyM }: LocationFix): boolean {
  return accuracyM <= MAX_ACCURACY_M;
}

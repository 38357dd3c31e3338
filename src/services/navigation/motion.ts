import type { LatLon, LocationFix } from '../../types/geo';
import { getBearingDeg, getDistanceM } from '../../utils/geo';
import { getReliableHeadingDeg, MIN_MOVING_SPEED_MPS } from './fixQuality';
import { unwrapLon } from './routeLine';

/** How many fixes are averaged on each side of a displacement. Slower travel needs more. */
const WINDOW_SIZES = [2, 3, 5, 8, 12, 16];
const HISTORY_DURATION_MS = 35_000;
const MIN_ACCURACY_M = 4;

export interface Motion {
  /** 0 while standing still. */
  speedMps: number;
  /** The speed is measured and below walking pace. A derived 0 can also be slow travel. */
  isStanding: boolean;
  headingDeg: number | null;
  /** False when the heading comes from earlier positions, and so lags in a bend. */
  isHeadingMeasured: boolean;
}

export function getMeanPosition(points: LatLon[]): LatLon {
  let latSum = 0;
  let lonSum = 0;
  for (const { lat, lon } of points) {
    latSum += lat;
    lonSum += unwrapLon(lon, points[0].lon);
  }
  return { lat: latSum / points.length, lon: lonSum / points.length };
}

/** Uses the shortest window whose displacement is too large to be position noise. */
function deriveVelocity(fixes: LocationFix[]): { speedMps: number; headingDeg: number } | null {
  const accuracyM = Math.max(MIN_ACCURACY_M, fixes[fixes.length - 1].accuracyM);
  for (const windowSize of WINDOW_SIZES) {
    if (2 * windowSize > fixes.length) break;
    const earlier = fixes.slice(-2 * windowSize, -windowSize);
    const later = fixes.slice(-windowSize);
    const from = getMeanPosition(earlier);
    const to = getMeanPosition(later);
    const distanceM = getDistanceM(from, to);
    if (distanceM < accuracyM * (1.25 + 4 / Math.sqrt(windowSize))) continue;
    const durationS = (later[0].timestampMs - earlier[0].timestampMs) / 1000;
    return { speedMps: distanceM / durationS, headingDeg: getBearingDeg(from, to) };
  }
  return null;
}

/** The recent fixes, oldest first and ending with `fix`. */
export function appendFix(fixes: LocationFix[], fix: LocationFix): LocationFix[] {
  const recentFixes = fixes.filter(({ timestampMs }) => {
    const ageMs = fix.timestampMs - timestampMs;
    return ageMs > 0 && ageMs <= HISTORY_DURATION_MS;
  });
  return [...recentFixes, fix];
}

/** The motion at the last of `fixes`. A speed or heading that it lacks is derived from the rest. */
export function estimateMotion(fixes: LocationFix[]): Motion {
  const fix = fixes[fixes.length - 1];
  const measuredHeadingDeg = getReliableHeadingDeg(fix);
  const isComplete = fix.speedMps !== null && measuredHeadingDeg !== null;
  const derived = isComplete ? null : deriveVelocity(fixes);
  const speedMps = fix.speedMps ?? derived?.speedMps ?? 0;
  const isStanding = fix.speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS;
  return {
    speedMps: isStanding ? 0 : speedMps,
    isStanding,
    headingDeg: isStanding ? null : (measuredHeadingDeg ?? derived?.headingDeg ?? null),
    isHeadingMeasured: measuredHeadingDeg !== null,
  };
}

/** The speed at the last of `fixes` or, if it has none, the mean speed from the first to it. */
export function getSustainedSpeedMps(fixes: LocationFix[]): number {
  const first = fixes[0];
  const last = fixes[fixes.length - 1];
  const durationS = (last.timestampMs - first.timestampMs) / 1000;
  return last.speedMps ?? (durationS > 0 ? getDistanceM(first, last) / durationS : 0);
}

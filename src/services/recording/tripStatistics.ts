import type { LocationFix } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import type { TripStatistics } from '../storage/TripRepository';

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 100;
const STATIONARY_SPEED_MPS = 0.5;

export interface TripProgress extends TripStatistics {
  /** The last fix that counted towards the distance. */
  anchorFix: LocationFix | null;
}

export const INITIAL_TRIP_PROGRESS: TripProgress = {
  distanceM: 0,
  topSpeedMps: null,
  anchorFix: null,
};

export function isImpossibleJump(stepM: number, intervalMs: number, accuracyM: number): boolean {
  return stepM > (MAX_SPEED_MPS * Math.abs(intervalMs)) / 1000 + accuracyM;
}

/** Ignores inaccurate fixes, impossible jumps and the drift of a parked phone. */
export function updateTripProgress(progress: TripProgress, fix: LocationFix): TripProgress {
  const { speedMps, accuracyM } = fix;
  if (accuracyM > MAX_ACCURACY_M || (speedMps ?? 0) > MAX_SPEED_MPS) return progress;
  const topSpeedMps =
    speedMps === null ? progress.topSpeedMps : Math.max(speedMps, progress.topSpeedMps ?? 0);
  const { anchorFix } = progress;
  if (!anchorFix) return { ...progress, topSpeedMps, anchorFix: fix };

  const stepM = getDistanceM(anchorFix, fix);
  const isDrift = stepM < 2 * accuracyM && (speedMps ?? 0) < STATIONARY_SPEED_MPS;
  const isJump = isImpossibleJump(stepM, fix.timestampMs - anchorFix.timestampMs, accuracyM);
  if (isDrift) return { ...progress, topSpeedMps };
  return { distanceM: progress.distanceM + (isJump ? 0 : stepM), topSpeedMps, anchorFix: fix };
}

import type { TelemetrySample, TripGap } from '../../types/footage';
import { getDistanceM } from '../../utils/geo';
import { isImpossibleJump } from '../recording/tripStatistics';

const MAX_POINT_INTERVAL_MS = 5000;
/** A fix from cell towers or Wi-Fi would draw a spike off the road. */
const MAX_ACCURACY_M = 100;

export type TrackPoint = Pick<TelemetrySample, 't' | 'lat' | 'lon' | 'accuracyM'>;

/** Splits the points wherever recording or GPS had a gap, or the position jumped. */
export function splitTrack(points: TrackPoint[], gaps: TripGap[]): TrackPoint[][] {
  const gapMidpointsMs = gaps.map((gap) => Date.parse(gap.startedAt) + (gap.durationS * 1000) / 2);
  const segments: TrackPoint[][] = [];
  let previousMs = -Infinity;
  for (const point of points) {
    if (point.accuracyM > MAX_ACCURACY_M) continue;
    const timeMs = Date.parse(point.t);
    const followsGap =
      Math.abs(timeMs - previousMs) > MAX_POINT_INTERVAL_MS ||
      gapMidpointsMs.some((midpointMs) => previousMs < midpointMs && midpointMs < timeMs);
    const previous = segments.at(-1)?.at(-1);
    const followsJump =
      previous &&
      isImpossibleJump(getDistanceM(previous, point), timeMs - previousMs, point.accuracyM);
    if (followsGap || followsJump) segments.push([]);
    segments[segments.length - 1].push(point);
    previousMs = timeMs;
  }
  return segments;
}

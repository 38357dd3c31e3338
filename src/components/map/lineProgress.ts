import type { LatLon } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import { projectPosition } from './mercator';

/** A point of a line, as the style specification's `line-progress` measures it. */
export interface LineProgress {
  segmentIndex: number;
  /** From 0 to 1 along the segment's length in Web Mercator, which differs from its true length. */
  segmentFraction: number;
}

export interface LineMeasure extends LineProgress {
  distanceM: number;
}

/** One measure per point. The gaps between segments add no distance. */
export function measureLine(segments: LatLon[][]): LineMeasure[] {
  let distanceM = 0;
  return segments.flatMap((points, segmentIndex) => {
    const projected = points.map(projectPosition);
    let projectedLength = 0;
    const lengths = projected.map(({ x, y }, index) => {
      if (index > 0) {
        distanceM += getDistanceM(points[index - 1], points[index]);
        projectedLength += Math.hypot(x - projected[index - 1].x, y - projected[index - 1].y);
      }
      return { distanceM, projectedLength };
    });
    return lengths.map((length) => ({
      segmentIndex,
      distanceM: length.distanceM,
      segmentFraction: projectedLength > 0 ? length.projectedLength / projectedLength : 0,
    }));
  });
}

export function getLineProgress(measures: LineMeasure[], travelledFraction: number): LineProgress {
  const last = measures.at(-1);
  if (!last || travelledFraction <= 0) return { segmentIndex: 0, segmentFraction: 0 };

  const distanceM = last.distanceM * travelledFraction;
  const nextIndex = measures.findIndex((measure) => measure.distanceM > distanceM);
  if (nextIndex === -1) return { segmentIndex: last.segmentIndex, segmentFraction: 1 };

  const from = measures[nextIndex - 1];
  const to = measures[nextIndex];
  const share = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {
    segmentIndex: to.segmentIndex,
    segmentFraction: from.segmentFraction + (to.segmentFraction - from.segmentFraction) * share,
  };
}

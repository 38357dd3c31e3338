import type { LatLon } from '../../types/geo';
import { MAX_DISPLAY_POINT_COUNT } from '../../types/route';
import { getDistanceM } from '../../utils/geo';
import { simplifySegmentsInSteps } from '../../utils/simplifyLine';
import { getPointPathM, interpolateTable, type RouteLine } from './routeLine';

export interface DisplayLine {
  segments: LatLon[][];
  /** For each drawn point, its position on the route line and the drawn length up to it. */
  lengths: { pathM: number; drawnM: number }[];
}

export function* buildDisplayLineInSteps(line: RouteLine): Generator<void, DisplayLine> {
  const segments = yield* simplifySegmentsInSteps(line.segments, MAX_DISPLAY_POINT_COUNT);
  const lengths: DisplayLine['lengths'] = [];
  let pointIndex = -1;
  let drawnM = 0;
  for (const segment of segments) {
    for (let index = 0; index < segment.length; index += 1) {
      pointIndex = line.points.indexOf(segment[index], pointIndex + 1);
      if (index > 0) drawnM += getDistanceM(segment[index - 1], segment[index]);
      lengths.push({ pathM: getPointPathM(line, pointIndex), drawnM });
      yield;
    }
  }
  return { segments, lengths };
}

/** The share of the drawn length that lies before `pathM`. */
export function getDrawnFraction({ lengths }: DisplayLine, pathM: number): number {
  const totalM = lengths[lengths.length - 1].drawnM;
  return totalM > 0 ? interpolateTable(lengths, 'pathM', 'drawnM', pathM) / totalM : 0;
}

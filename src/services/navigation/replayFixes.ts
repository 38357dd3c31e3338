import type { LatLon, LocationFix } from '../../types/geo';
import { reverseSegments } from '../../utils/geo';
import { buildRouteLine, getRouteDistanceM } from './routeLine';
import { createRouteProgress, type RouteProgress, updateRouteProgress } from './routeProgress';

export interface ReplayResult {
  state: RouteProgress['status'];
  /** The route's distance behind the driver, in the direction that it is being ridden. */
  progressM: number;
}

/** Follows an imported route without road data and returns one result per fix. */
export function replayFixes(segments: LatLon[][], fixes: LocationFix[]): ReplayResult[] {
  let line = buildRouteLine(segments);
  let progress = createRouteProgress({ kind: 'track' });
  return fixes.map((fix) => {
    progress = updateRouteProgress(line, progress, fix);
    if (progress.match?.isReversed) {
      line = buildRouteLine(reverseSegments(line.segments));
      progress = createRouteProgress({ kind: 'track', resumePathM: progress.match.pathM });
      progress = updateRouteProgress(line, progress, fix);
    }
    return { state: progress.status, progressM: getRouteDistanceM(line, progress.pathM) };
  });
}

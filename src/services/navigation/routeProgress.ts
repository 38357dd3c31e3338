import type { LocationFix } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import { hasArrived } from './arrival';
import {
  type Deviation,
  extendDeviation,
  getDeviationDistanceM,
  isDeviationConfirmed,
  OFF_ROUTE_DISTANCE_M,
} from './deviation';
import { isFixUsable } from './fixQuality';
import { appendFix, estimateMotion, getSustainedSpeedMps, type Motion } from './motion';
import { findNearestPathAheadM, findProjections } from './projection';
import { isRoundTrip, type RouteLine } from './routeLine';
import {
  createMatch,
  getMaxJoinPathM,
  isDirectionConfirmed,
  isFollowingNoPass,
  joinLine,
  joinTrack,
  MAX_BACKTRACK_M,
  type Observation,
  type RouteMatch,
  updateMatch,
} from './routeMatch';

/** A longer pause between usable fixes is an outage, as in a tunnel. */
export const OUTAGE_DURATION_MS = 5000;

/** After a longer outage the driver may have parked, so the last speed predicts nothing. */
const MAX_PREDICTED_OUTAGE_S = 180;
/** A rider this close to the first point is at the start, however many later passes are as close. */
const START_TOLERANCE_M = 35;
/** The part of a track that counts as its start. */
const START_LENGTH_M = 100;
/** Progress holds while the match falls back by less than this, which is noise. */
const MAX_HELD_BACKTRACK_M = 25;

export interface FollowOptions {
  /** A track is an imported route: it is off route until joined, and can be ridden in reverse. */
  kind: 'track' | 'directions';
  joinAt?: 'nearest' | 'start';
  /** Where an interrupted drive was. */
  resumePathM?: number;
}

export interface RouteProgress {
  options: FollowOptions;
  status: 'onRoute' | 'offRoute' | 'arrived';
  /** How far along the line the driver is. Kept while off the route. */
  pathM: number;
  /** Null until the driver has joined the line. */
  match: RouteMatch | null;
  motion: Motion;
  /** The recent usable fixes, oldest first. */
  fixes: LocationFix[];
  deviation: Deviation | null;
  isWrongWay: boolean;
}

export function createRouteProgress(options: FollowOptions): RouteProgress {
  return {
    options,
    status: 'onRoute',
    pathM: options.resumePathM ?? 0,
    match: null,
    motion: { speedMps: 0, isStanding: false, headingDeg: null, isHeadingMeasured: false },
    fixes: [],
    deviation: null,
    isWrongWay: false,
  };
}

function observeFix(line: RouteLine, progress: RouteProgress, fixes: LocationFix[]): Observation {
  const fix = fixes[fixes.length - 1];
  const motion = estimateMotion(fixes);
  const elapsedS = getElapsedMs(progress, fix) / 1000;
  const isAfterOutage = elapsedS * 1000 > OUTAGE_DURATION_MS;
  let stepM = motion.speedMps * elapsedS;
  if (isAfterOutage) {
    const entrySpeedMps = getSustainedSpeedMps(progress.fixes);
    const speedMps = (entrySpeedMps + (fix.speedMps ?? entrySpeedMps)) / 2;
    const predictedM = elapsedS <= MAX_PREDICTED_OUTAGE_S ? speedMps * elapsedS : 0;
    stepM = Math.max(predictedM, getDistanceM(progress.fixes[progress.fixes.length - 1], fix));
  }
  const projections = findProjections(line, fix, OFF_ROUTE_DISTANCE_M);
  return { position: fix, projections, motion, stepM, isAfterOutage };
}

function getElapsedMs({ fixes }: RouteProgress, fix: LocationFix): number {
  if (fixes.length === 0) return 0;
  return Math.max(0, fix.timestampMs - fixes[fixes.length - 1].timestampMs);
}

function findFirstMatch(
  line: RouteLine,
  { options, pathM }: RouteProgress,
  observation: Observation,
): RouteMatch | null {
  const { position, projections, motion } = observation;
  if (options.kind === 'directions' || pathM > 0) return joinLine(projections, motion, pathM);
  const maxStartPathM = Math.min(getMaxJoinPathM(line, position), START_LENGTH_M);
  const startPasses = projections.filter((projection) => projection.pathM <= maxStartPathM);
  const startMatch = joinLine(startPasses, motion, 0);
  const isAtStart = getDistanceM(position, line.vertices[0]) <= START_TOLERANCE_M;
  if (isAtStart || options.joinAt === 'start') return startMatch;
  return joinTrack(line, observation) ?? startMatch;
}

function updateDeviation(
  line: RouteLine,
  progress: RouteProgress,
  fixes: LocationFix[],
  { projections, isAfterOutage }: Observation,
): Deviation | null {
  if (projections.length > 0) return null;
  const fix = fixes[fixes.length - 1];
  const distanceM = getDeviationDistanceM(fix);
  const isInconclusive =
    distanceM > OFF_ROUTE_DISTANCE_M && findProjections(line, fix, distanceM).length > 0;
  if (isInconclusive) return null;
  // One stray fix on each side of a tunnel is no deviation.
  const elapsedMs = isAfterOutage ? OUTAGE_DURATION_MS : getElapsedMs(progress, fix);
  return extendDeviation(progress.deviation, fixes, elapsedMs);
}

function applyMatch(progress: RouteProgress, match: RouteMatch): RouteProgress {
  const { backtrackM } = match;
  const mayReverse = progress.options.kind === 'track' && !isDirectionConfirmed(match);
  const isWrongWay = progress.isWrongWay
    ? backtrackM >= MAX_BACKTRACK_M / 2
    : backtrackM >= MAX_BACKTRACK_M && progress.motion.speedMps > 0;
  return {
    ...progress,
    status: 'onRoute',
    pathM: match.pathM + Math.min(backtrackM, MAX_HELD_BACKTRACK_M),
    match,
    isWrongWay: isWrongWay && !mayReverse,
  };
}

function isOffRoute(progress: RouteProgress, match: RouteMatch | null): boolean {
  if (progress.status === 'offRoute') return true;
  if (!match && progress.options.kind === 'track') return true;
  return (
    isDeviationConfirmed(progress.deviation) ||
    (match !== null && isFollowingNoPass(match, progress.motion))
  );
}

/**
 * Applies one fix. When the result has `match.isReversed`, the caller continues on the reversed
 * line, with `match.pathM` as its `resumePathM`.
 */
export function updateRouteProgress(
  line: RouteLine,
  previous: RouteProgress,
  fix: LocationFix,
): RouteProgress {
  if (previous.status === 'arrived' || !isFixUsable(fix)) return previous;
  const fixes = appendFix(previous.fixes, fix);
  const observation = observeFix(line, previous, fixes);
  const match = previous.match
    ? updateMatch(line, previous.match, observation, previous.options.kind === 'track')
    : findFirstMatch(line, previous, observation);
  const deviation = updateDeviation(line, previous, fixes, observation);
  const progress = { ...previous, motion: observation.motion, fixes, deviation };

  if (match && !match.isReversed && hasArrived(line, match, observation)) {
    return { ...progress, match, status: 'arrived', pathM: line.pathLengthM, isWrongWay: false };
  }
  if (match?.isMatched) return applyMatch(progress, match);
  const status = isOffRoute(progress, match) ? 'offRoute' : 'onRoute';
  return { ...progress, match, status, isWrongWay: false };
}

/** The `pathM` of the point that a driver who is off the route at `fix` is led to. */
export function findRejoinPathM(
  line: RouteLine,
  progress: RouteProgress,
  fix: LocationFix,
): number {
  const isBeginning = progress.match === null && progress.pathM === 0;
  if (isBeginning && progress.options.joinAt === 'start') return 0;
  const pathM = findNearestPathAheadM(line, fix, progress.pathM);
  const isNearBothEnds =
    isRoundTrip(line) &&
    progress.pathM < line.pathLengthM / 2 &&
    pathM > getMaxJoinPathM(line, line.vertices[0]);
  return isNearBothEnds ? progress.pathM : pathM;
}

/** Puts a driver who has been led back to the line at `pathM` on it. */
export function rejoinAt(progress: RouteProgress, pathM: number): RouteProgress {
  const match = { ...createMatch(pathM), advancedM: progress.match?.advancedM ?? 0 };
  return applyMatch({ ...progress, match: null, deviation: null }, match);
}

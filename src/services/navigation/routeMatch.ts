import type { LatLon } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import type { Motion } from './motion';
import {
  accumulateSupport,
  type Candidate,
  createCandidate,
  createReversedCandidate,
  getAlignment,
  isAligned,
  NEAR_OFFSET_M,
  PATH_TOLERANCE_M,
  selectBestProjection,
} from './passSelection';
import type { Projection } from './projection';
import { clamp, getBearingAt, isRoundTrip, type RouteLine } from './routeLine';

/** Falling back this far is travel against the line, not noise. */
export const MAX_BACKTRACK_M = 60;

/** Within this distance of a track's start, a driver who is also near its end is at the start. */
const START_RADIUS_M = 200;
/** A track is not joined this close to its end: there is nothing left to follow. */
const END_ZONE_M = 50;
/** Until the driver has advanced this far, travel against a track reverses it. */
const DIRECTION_CONFIRMATION_M = 200;
/** The standard deviation of a predicted position, as a share of its tolerance. */
const PATH_SIGMA_RATIO = 0.4;
/** After this much travel near the line without a match, being near it no longer counts as on it. */
const MAX_UNMATCHED_NEAR_LINE_M = 250;
/** Where both directions fit a first fix, as on an out-and-back, the track's own is taken. */
const REVERSAL_COST = 2;
/** A skip up to this long cuts a bend; a longer one goes to another part of the route. */
const MAX_SHORT_SKIP_M = 200;
/** Travel along another pass that it takes to move there. */
const SUPPORT_M = { shortSkip: 15, withoutCurrentPass: 40, againstCurrentPass: 90 };

/** Where the driver is on the line, and the evidence for being somewhere else on it. */
export interface RouteMatch {
  pathM: number;
  /** The latest fix was near the line at `pathM`. */
  isMatched: boolean;
  /** Travel since the last matched fix. */
  unmatchedM: number;
  /** The last part of `unmatchedM` during which some pass was within 50 m. */
  unmatchedNearLineM: number;
  /** Net progress since the line was joined, without skipped parts. */
  advancedM: number;
  /** How far `pathM` has fallen back from its recent maximum, up to `MAX_BACKTRACK_M`. */
  backtrackM: number;
  candidates: Candidate[];
  /** The driver rides the line from its end to its start, and `pathM` counts from the end. */
  isReversed: boolean;
}

export interface Observation {
  position: LatLon;
  /** Every pass of the line near `position`. */
  projections: Projection[];
  motion: Motion;
  /** Estimated travel since the previous fix. */
  stepM: number;
  /** There was no usable fix for several seconds before this one. */
  isAfterOutage: boolean;
}

export function createMatch(pathM: number, isReversed = false): RouteMatch {
  return {
    pathM,
    isMatched: true,
    unmatchedM: 0,
    unmatchedNearLineM: 0,
    advancedM: 0,
    backtrackM: 0,
    candidates: [],
    isReversed,
  };
}

/** The largest `pathM` at which a driver at `position` can begin to follow a track. */
export function getMaxJoinPathM(line: RouteLine, position: LatLon): number {
  const startRadiusM = Math.min(START_RADIUS_M, line.pathLengthM / 4);
  const isNearStart = getDistanceM(position, line.vertices[0]) <= startRadiusM;
  const endZoneM = isNearStart ? startRadiusM + END_ZONE_M : END_ZONE_M;
  return line.pathLengthM - Math.min(endZoneM, line.pathLengthM / 2);
}

function getJoinCost(pathErrorM: number): number {
  return Math.log1p(Math.abs(pathErrorM) / 100);
}

/** The first match: the pass that fits best, preferring those near `expectedPathM`. */
export function joinLine(
  projections: Projection[],
  motion: Motion,
  expectedPathM: number,
): RouteMatch | null {
  const best = selectBestProjection(
    projections.filter(({ isInGap }) => !isInGap),
    motion,
    ({ pathM }) => getJoinCost(pathM - expectedPathM),
  );
  return best && createMatch(best.pathM);
}

/** The first match anywhere on a track. A rider who begins at its end rides it in reverse. */
export function joinTrack(
  line: RouteLine,
  { position, projections, motion }: Observation,
): RouteMatch | null {
  const maxPathM = getMaxJoinPathM(line, position);
  const candidates = projections
    .filter(({ isInGap }) => !isInGap)
    .map((pass) =>
      pass.pathM <= maxPathM
        ? createCandidate(pass)
        : createReversedCandidate(pass, line.pathLengthM),
    );
  const best = selectBestProjection(
    candidates,
    motion,
    ({ pathM, isReversed }) => getJoinCost(pathM) + (isReversed ? REVERSAL_COST : 0),
  );
  if (!best) return null;
  // Near the end of a round trip, only travel back along the line rules out going to its start.
  const isAlongPass = best.offsetM <= NEAR_OFFSET_M && isAligned(best, motion);
  if (best.isReversed && isRoundTrip(line) && !isAlongPass) return null;
  return createMatch(best.pathM, best.isReversed);
}

/** The projection that continues `match` without a skip. */
function findCurrentPass(
  match: RouteMatch,
  { projections, motion, stepM, isAfterOutage }: Observation,
  expectedPathM: number,
): Projection | null {
  const travelM = match.unmatchedM + stepM;
  const toleranceM = PATH_TOLERANCE_M + stepM * (isAfterOutage ? 1 : 0.5);
  // Without a heading, falling back is the only sign that the driver has rounded a turnaround.
  const turnaroundM = motion.isHeadingMeasured ? 0 : 2 * match.backtrackM;
  const maxAdvanceM = stepM + 2 * toleranceM + turnaroundM;
  const reachable = projections.filter((projection) => {
    const advanceM = projection.pathM - match.pathM;
    if (match.isMatched) return advanceM >= -toleranceM && advanceM <= maxAdvanceM;
    // The driver is either back where the line was left, or has kept pace beside it.
    if (projection.offsetM > NEAR_OFFSET_M) return false;
    if (Math.abs(advanceM) <= toleranceM) return true;
    return Math.abs(advanceM - travelM) <= toleranceM && isAligned(projection, motion);
  });
  return selectBestProjection(
    reachable,
    motion,
    ({ pathM }) =>
      ((pathM - expectedPathM - turnaroundM) / (toleranceM * PATH_SIGMA_RATIO)) ** 2 / 2,
  );
}

function listCandidates(
  line: RouteLine,
  match: RouteMatch,
  { position, projections }: Observation,
  isTrack: boolean,
): Candidate[] {
  const passes = projections.filter(({ isInGap }) => !isInGap);
  const candidates = passes.map(createCandidate);
  if (!isTrack || isDirectionConfirmed(match)) return candidates;
  const reversed = passes.map((pass) => createReversedCandidate(pass, line.pathLengthM));
  // Turning back just after the start of a round trip does not skip to its end.
  const isNearBeginning = match.pathM < line.pathLengthM / 2;
  const maxPathM = isNearBeginning ? getMaxJoinPathM(line, position) : Infinity;
  return [...candidates, ...reversed].filter(({ pathM }) => pathM <= maxPathM);
}

export function isDirectionConfirmed(match: RouteMatch): boolean {
  return match.advancedM >= DIRECTION_CONFIRMATION_M;
}

/** Near the line but along no pass of it, as when riding another part of it the wrong way. */
export function isFollowingNoPass(match: RouteMatch, motion: Motion): boolean {
  if (match.unmatchedNearLineM <= MAX_UNMATCHED_NEAR_LINE_M) return false;
  return match.candidates.every(
    (candidate) => candidate.supportM === 0 && getAlignment(candidate, motion) < 0.5,
  );
}

function getRequiredSupportM(match: RouteMatch, candidate: Candidate, isNear: boolean): number {
  if (candidate.isReversed) return SUPPORT_M.againstCurrentPass;
  const isEstablished = isNear && match.advancedM >= SUPPORT_M.withoutCurrentPass;
  const maxSupportM = isEstablished ? SUPPORT_M.againstCurrentPass : SUPPORT_M.withoutCurrentPass;
  return clamp(Math.abs(candidate.pathM - match.pathM) / 4, SUPPORT_M.shortSkip, maxSupportM);
}

/** Of several supported candidates, such as laps of one circuit, takes the first that lies ahead. */
function selectSupportedCandidate(
  match: RouteMatch,
  candidates: Candidate[],
  isNearCurrentPass: boolean,
): Candidate | null {
  const supported = candidates.find(
    (candidate) => candidate.supportM >= getRequiredSupportM(match, candidate, isNearCurrentPass),
  );
  if (!supported) return null;
  if (Math.abs(supported.pathM - match.pathM) <= MAX_SHORT_SKIP_M) return supported;
  const firstAhead = candidates.find(
    ({ pathM, isReversed, supportM }) =>
      !isReversed && pathM > match.pathM && supportM >= supported.supportM / 2,
  );
  return firstAhead ?? supported;
}

/** Averages the measured position with the predicted one, unless they disagree outright. */
function smoothPathM(expectedPathM: number, measuredPathM: number, motion: Motion): number {
  const errorM = measuredPathM - expectedPathM;
  if (Math.abs(errorM) > NEAR_OFFSET_M) return measuredPathM;
  return expectedPathM + errorM * (motion.isStanding ? 0.2 : 0.5);
}

/** A derived heading lags too much to tell, so without a measured one the positions decide. */
function isMovingAlong(match: RouteMatch, current: Projection, motion: Motion): boolean {
  if (motion.isHeadingMeasured) return getAlignment(current, motion) > 0;
  // A position before the start of the line cannot fall back, so there only the heading tells.
  if (current.pathM === 0) return getAlignment(current, motion) > 0;
  return match.backtrackM < NEAR_OFFSET_M;
}

function predictPathM(line: RouteLine, match: RouteMatch, observation: Observation): number {
  const { motion, stepM, isAfterOutage } = observation;
  if (isAfterOutage || !match.isMatched || !motion.isHeadingMeasured) return match.pathM + stepM;
  const alignment = getAlignment({ bearingDeg: getBearingAt(line, match.pathM) }, motion);
  return match.pathM + stepM * alignment;
}

/**
 * Follows the current pass as long as it explains the fixes. Another pass takes over only after
 * the driver has travelled along it, so crossing it or drifting towards it changes nothing.
 */
export function updateMatch(
  line: RouteLine,
  match: RouteMatch,
  observation: Observation,
  isTrack: boolean,
): RouteMatch {
  const { motion, stepM } = observation;
  const expectedPathM = predictPathM(line, match, observation);
  const current = findCurrentPass(match, observation, expectedPathM);
  const candidates = accumulateSupport(
    listCandidates(line, match, observation, isTrack),
    match.candidates,
    { current: current && isMovingAlong(match, current, motion) ? current : null, motion, stepM },
  );

  const supported = selectSupportedCandidate(match, candidates, current !== null);
  if (supported) {
    return { ...createMatch(supported.pathM, supported.isReversed), advancedM: match.advancedM };
  }
  if (!current) {
    const unmatchedM = match.unmatchedM + stepM;
    const unmatchedNearLineM = candidates.length > 0 ? match.unmatchedNearLineM + stepM : 0;
    return { ...match, isMatched: false, unmatchedM, unmatchedNearLineM, candidates };
  }
  const pathM = clamp(smoothPathM(expectedPathM, current.pathM, motion), 0, line.pathLengthM);
  const advancedM = isDirectionConfirmed(match)
    ? match.advancedM
    : match.advancedM + pathM - match.pathM;
  const backtrackM = clamp(match.backtrackM + match.pathM - pathM, 0, MAX_BACKTRACK_M);
  return { ...createMatch(pathM), advancedM, backtrackM, candidates };
}

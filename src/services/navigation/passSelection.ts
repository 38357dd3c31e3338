import { getTurnAngleDeg } from '../../utils/geo';
import type { Motion } from './motion';
import type { Projection } from './projection';
import { clamp } from './routeLine';

/** Position noise and the offset between a recorded track and its road, together. */
export const NEAR_OFFSET_M = 22;
/** Along-line difference that noise and cut corners explain between two fixes. */
export const PATH_TOLERANCE_M = 45;

const POSITION_SIGMA_M = 12;
const ALIGNED_ANGLE_DEG = 27;
const CROSSING_ANGLE_DEG = 40;

type Directed = Pick<Projection, 'bearingDeg'>;

/** Another pass of the line that the driver may be on. */
export interface Candidate extends Projection {
  /** `pathM` and `bearingDeg` refer to the line ridden from its end to its start. */
  isReversed: boolean;
  /** How far the driver has travelled along it while it fitted better than the current pass. */
  supportM: number;
}

/** From 0 for travel along the pass to 180 for travel against it. 0 while the heading is unknown. */
function getHeadingErrorDeg({ bearingDeg }: Directed, { headingDeg }: Motion): number {
  return headingDeg === null ? 0 : Math.abs(getTurnAngleDeg(bearingDeg, headingDeg));
}

/** The share of the travel that is along the pass, from -1 to 1. */
export function getAlignment(projection: Directed, motion: Motion): number {
  return Math.cos((getHeadingErrorDeg(projection, motion) * Math.PI) / 180);
}

export function isAligned(projection: Projection, motion: Motion): boolean {
  return motion.headingDeg !== null && getHeadingErrorDeg(projection, motion) <= ALIGNED_ANGLE_DEG;
}

/** The projection that best fits the position and heading, with `getPathCost` added to its cost. */
export function selectBestProjection(
  projections: Projection[],
  motion: Motion,
  getPathCost: (pathM: number) => number,
): Projection | null {
  const headingWeight = motion.isHeadingMeasured ? 4 : 1;
  let best: Projection | null = null;
  let bestCost = Infinity;
  for (const projection of projections) {
    const cost =
      (projection.offsetM / POSITION_SIGMA_M) ** 2 / 2 +
      headingWeight * (1 - getAlignment(projection, motion)) +
      getPathCost(projection.pathM);
    if (cost >= bestCost) continue;
    best = projection;
    bestCost = cost;
  }
  return best;
}

export function createCandidate(projection: Projection): Candidate {
  return { ...projection, isReversed: false, supportM: 0 };
}

export function createReversedCandidate(projection: Projection, pathLengthM: number): Candidate {
  return {
    ...projection,
    pathM: pathLengthM - projection.pathM,
    bearingDeg: projection.bearingDeg + 180,
    isReversed: true,
    supportM: 0,
  };
}

/** How much of an advance along `candidate` counts for it. Negative values count against it. */
function getSupportRatio(candidate: Candidate, current: Projection | null, motion: Motion): number {
  const isCurrentAsGood =
    current !== null &&
    current.offsetM <= candidate.offsetM + NEAR_OFFSET_M &&
    getAlignment(current, motion) > 0;
  if (isCurrentAsGood) return -1;
  if (getHeadingErrorDeg(candidate, motion) > CROSSING_ANGLE_DEG) return -0.5;
  if (!isAligned(candidate, motion)) return 0;
  return candidate.offsetM <= NEAR_OFFSET_M ? 1 : 0.3;
}

interface SupportContext {
  /** The projection onto the current pass, if the driver is still near it. */
  current: Projection | null;
  motion: Motion;
  stepM: number;
}

/** Carries the support of each previous candidate over to the one that continues it. */
export function accumulateSupport(
  candidates: Candidate[],
  previousCandidates: Candidate[],
  { current, motion, stepM }: SupportContext,
): Candidate[] {
  const isMoving = motion.speedMps > 0 && motion.headingDeg !== null;
  return candidates.map((candidate) => {
    const ratio = isMoving ? getSupportRatio(candidate, current, motion) : 0;
    let supportM = 0;
    for (const previous of previousCandidates) {
      const advanceM = candidate.pathM - previous.pathM;
      const isSamePass =
        previous.isReversed === candidate.isReversed &&
        Math.abs(advanceM - stepM) <= PATH_TOLERANCE_M;
      if (!isSamePass) continue;
      // No single fix can decide a change of pass.
      supportM = Math.max(supportM, previous.supportM + ratio * clamp(stepM, 0, NEAR_OFFSET_M));
    }
    return { ...candidate, supportM };
  });
}

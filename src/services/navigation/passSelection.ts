import { getTurnAngleDeg } from '../../utils/geo';
import type { Motion } from './motion';
import type { Projection } from './projection';

/** Position noise and the offset between a recorded track and its road, together. */
export const NEAR_OFFSET_M = 22;
/** Along-line difference that noise and cut corners explain between two fixes. */
export const PATH_TOLERANCE_M = 45;

const POSITION_SIGMA_M = 12;
const ALIGNED_ANGLE_DEG = 27;
const CROSSING_ANGLE_DEG = 40;
/** No single fix can decide a long skip. */
const MAX_SUPPORT_STEP_M = 35;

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

/** The projection that best fits the position and heading, with `getPriorCost` added to its cost. */
export function selectBestProjection<Pass extends Projection>(
  projections: Pass[],
  motion: Motion,
  getPriorCost: (projection: Pass) => number,
): Pass | null {
  const headingWeight = motion.isHeadingMeasured ? 4 : 0.5;
  let best: Pass | null = null;
  let bestCost = Infinity;
  for (const projection of projections) {
    const cost =
      (projection.offsetM / POSITION_SIGMA_M) ** 2 / 2 +
      headingWeight * (1 - getAlignment(projection, motion)) +
      getPriorCost(projection);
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

interface SupportContext {
  /** The projection onto the current pass, unless the driver has left it or moves against it. */
  current: Projection | null;
  motion: Motion;
  stepM: number;
}

/** How much the last step, `advanceM` along `candidate`, counts for it or against it. */
function getSupportChangeM(
  candidate: Candidate,
  advanceM: number,
  { current, motion, stepM }: SupportContext,
): number {
  if (motion.speedMps === 0 || motion.headingDeg === null) return 0;
  if (current && current.offsetM <= candidate.offsetM + NEAR_OFFSET_M) return -stepM;
  if (getHeadingErrorDeg(candidate, motion) > CROSSING_ANGLE_DEG) return -stepM / 4;
  if (!isAligned(candidate, motion)) return 0;
  return Math.min(advanceM, MAX_SUPPORT_STEP_M) * (candidate.offsetM <= NEAR_OFFSET_M ? 1 : 0.3);
}

/** Carries the support of each previous candidate over to the one that continues it. */
export function accumulateSupport(
  candidates: Candidate[],
  previousCandidates: Candidate[],
  context: SupportContext,
): Candidate[] {
  return candidates.map((candidate) => {
    let predecessor: Candidate | null = null;
    let minErrorM = PATH_TOLERANCE_M;
    for (const previous of previousCandidates) {
      const errorM = Math.abs(candidate.pathM - previous.pathM - context.stepM);
      if (previous.isReversed !== candidate.isReversed || errorM > minErrorM) continue;
      predecessor = previous;
      minErrorM = errorM;
    }
    if (!predecessor) return candidate;
    const changeM = getSupportChangeM(candidate, candidate.pathM - predecessor.pathM, context);
    return { ...candidate, supportM: Math.max(0, predecessor.supportM + changeM) };
  });
}

import type { Maneuver } from '../../types/directions';
import { findManeuverIndexAhead, type RoutePlan } from '../navigation/routePlan';

/** In order. A stage is due at whichever is farther from the maneuver: its distance or its time. */
const STAGES = [
  { name: 'continue', minDistanceM: Infinity, leadTimeS: 0 },
  { name: 'prepare', minDistanceM: 500, leadTimeS: 60 },
  { name: 'approach', minDistanceM: 150, leadTimeS: 18 },
  { name: 'now', minDistanceM: 45, leadTimeS: 6 },
] as const;
const LAST_STAGE_INDEX = STAGES.length - 1;

/** A stage is skipped when it is noticed this close to the next, as a ratio of their distances. */
const MIN_STAGE_SEPARATION_RATIO = 1.6;
/** A maneuver this soon after another is announced with it. */
const CHAIN = { minDistanceM: 60, leadTimeS: 6, maxCount: 3 };
/** A maneuver that was announced with the previous one is not repeated closer than this. */
const MIN_REPEAT = { minDistanceM: 30, leadTimeS: 2.5 };
const MAX_DELAY_MS = 8000;

export interface Prompt {
  stage: (typeof STAGES)[number]['name'];
  maneuver: Maneuver;
  distanceM: number;
  followingManeuvers: Maneuver[];
  /** After this wait the prompt is stale. */
  maxDelayMs: number;
}

/** The last prompt given on a plan. */
export interface PromptCursor {
  maneuverIndex: number;
  stageIndex: number;
  /** The last maneuver that a prompt has named, as its subject or after "then". */
  namedIndex: number;
}

export const INITIAL_PROMPT_CURSOR: PromptCursor = {
  maneuverIndex: -1,
  stageIndex: -1,
  namedIndex: -1,
};

function scaleDistanceM(
  lead: { minDistanceM: number; leadTimeS: number },
  speedMps: number,
): number {
  return Math.max(lead.minDistanceM, lead.leadTimeS * speedMps);
}

function listChainedManeuvers(
  { maneuvers }: RoutePlan,
  index: number,
  speedMps: number,
): Maneuver[] {
  const chained: Maneuver[] = [];
  for (
    let next = index + 1;
    next < maneuvers.length && chained.length < CHAIN.maxCount;
    next += 1
  ) {
    const isFirst = chained.every(({ type }) => type === 'roundaboutExit');
    // Beyond the first, a maneuver is added only if there will be no time to announce it later.
    const maxSpacingM = scaleDistanceM(isFirst ? CHAIN : MIN_REPEAT, speedMps);
    if (maneuvers[next].pathM - maneuvers[next - 1].pathM > maxSpacingM) break;
    chained.push(maneuvers[next].maneuver);
  }
  return chained;
}

/** The prompt that is due at `pathM`, if any. Each stage of a maneuver is due at most once. */
export function selectPrompt(
  plan: RoutePlan,
  cursor: PromptCursor,
  pathM: number,
  speedMps: number,
): { prompt: Prompt; cursor: PromptCursor } | null {
  const maneuverIndex = findManeuverIndexAhead(plan, pathM);
  const { maneuver, pathM: maneuverPathM } = plan.maneuvers[maneuverIndex];
  const distanceM = maneuverPathM - pathM;
  const stageDistancesM = STAGES.map((stage) => scaleDistanceM(stage, speedMps));
  const stageIndex = stageDistancesM.filter((dueM) => distanceM <= dueM).length - 1;
  const isLastStage = stageIndex === LAST_STAGE_INDEX;
  const isNamed = maneuverIndex <= cursor.namedIndex;

  if (maneuverIndex < cursor.maneuverIndex) return null;
  if (maneuverIndex === cursor.maneuverIndex && stageIndex <= cursor.stageIndex) return null;
  const isNextStageSoon =
    !isLastStage && distanceM < stageDistancesM[stageIndex + 1] * MIN_STAGE_SEPARATION_RATIO;
  // The first prompt never waits: it tells the driver that guidance has begun.
  if (isNextStageSoon && cursor !== INITIAL_PROMPT_CURSOR) return null;
  const isTooLate = maneuver.type === 'arrive' || distanceM < scaleDistanceM(MIN_REPEAT, speedMps);
  if (isLastStage && isNamed && isTooLate) return null;

  const stage = STAGES[stageIndex].name;
  const followingManeuvers = isLastStage ? listChainedManeuvers(plan, maneuverIndex, speedMps) : [];
  const maxDelayMs = Math.min(MAX_DELAY_MS, (1000 * distanceM) / 2 / Math.max(1, speedMps));
  const lastNamedIndex = stage === 'continue' ? -1 : maneuverIndex + followingManeuvers.length;
  return {
    prompt: { stage, maneuver, distanceM, followingManeuvers, maxDelayMs },
    cursor: { maneuverIndex, stageIndex, namedIndex: Math.max(cursor.namedIndex, lastNamedIndex) },
  };
}

import type { Instruction, Turn } from '../../../src/services/directions/turnCode';
import { type Access, isStricterAccess } from './accessTags';
import { type Edge, isReverseEdge } from './buildEdges';
import { classifyTurn } from './classifyTurn';
import { getClassRank, getExitAngleDeg, type Junction } from './junction';

const U_TURN_DELAY_S = 30;
const FERRY_BOARDING_DELAY_S = 600;
const BRANCH_DELAY_S = 2;
const NEAR_SIDE_TURN_DELAY_S = 5;
const FAR_SIDE_TURN_DELAY_S = 8;
const GIVE_WAY_DELAY_S = 4;

const U_TURN_PENALTY_MIN = 1;
const SERVICE_ROAD_PENALTY_MIN = 1;
/** More than any detour or toll penalty, so that such a road is entered only where it must be. */
const ENTRY_PENALTY_MIN: Record<Access, number> = {
  public: 0,
  destination: 2000,
  private: 4000,
  none: 0,
};

function getSteeringDelayS({ from, drivingSide }: Junction, to: Edge): number {
  const angleDeg = getExitAngleDeg(from, to);
  if (Math.abs(angleDeg) < 45) return BRANCH_DELAY_S;
  const crossesOncomingTraffic = drivingSide === 'right' ? angleDeg < 0 : angleDeg > 0;
  return crossesOncomingTraffic ? FAR_SIDE_TURN_DELAY_S : NEAR_SIDE_TURN_DELAY_S;
}

function getDelayS(junction: Junction, to: Edge, { kind, modifier }: Instruction): number {
  if (modifier === 'uturn') return U_TURN_DELAY_S;
  if (kind === 'ferry') return FERRY_BOARDING_DELAY_S;
  if (kind === 'passedExit' || kind === 'roundaboutExit') return 0;
  if (kind === 'roundabout' || kind === 'merge') return BRANCH_DELAY_S;
  const fromRank = getClassRank(junction.from);
  const givesWay = junction.otherEdges.some((edge) => getClassRank(edge) < fromRank);
  const steeringDelayS = kind === 'none' ? 0 : getSteeringDelayS(junction, to);
  return steeringDelayS + (givesWay ? GIVE_WAY_DELAY_S : 0);
}

function getAccessPenaltyMin({ from, obstacle }: Junction, to: Edge): number {
  const accesses = [to.travel.access, obstacle?.access ?? 'public'];
  const stricterAccesses = accesses.filter((access) =>
    isStricterAccess(access, from.travel.access),
  );
  return Math.max(0, ...stricterAccesses.map((access) => ENTRY_PENALTY_MIN[access]));
}

function getPenaltyMin(junction: Junction, to: Edge): number {
  if (isReverseEdge(junction.from, to)) return U_TURN_PENALTY_MIN;
  const entersServiceRoad =
    to.road.attributes.roadClass === 'service' &&
    junction.from.road.attributes.roadClass !== 'service';
  return getAccessPenaltyMin(junction, to) + (entersServiceRoad ? SERVICE_ROAD_PENALTY_MIN : 0);
}

/** Whether the road goes on, so that there is no need to turn around here. */
function isThroughRoad(junction: Junction): boolean {
  return junction.exits.some((exit) => getAccessPenaltyMin(junction, exit) === 0);
}

export function describeTurn(junction: Junction, to: Edge): Turn {
  const instruction = classifyTurn(junction, to);
  return {
    kind: instruction.kind,
    modifier: instruction.modifier,
    isDepartureOnly: isReverseEdge(junction.from, to) && isThroughRoad(junction),
    entersToll: to.isToll && !junction.from.isToll,
    delayS: getDelayS(junction, to, instruction),
    penaltyMin: getPenaltyMin(junction, to),
  };
}

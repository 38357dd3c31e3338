import { getTurnModifier, type Instruction } from '../../../src/services/directions/turnCode';
import { getTurnAngleDeg } from '../../../src/utils/geo';
import { type Edge, isReverseEdge } from './buildEdges';
import { getClassRank, getExitAngleDeg, isHighway, isMinorEdge, type Junction } from './junction';

const NO_INSTRUCTION: Instruction = { kind: 'none', modifier: 'straight' };

/** An exit within this angle lies ahead. Two such exits form a fork. */
const AHEAD_ANGLE_DEG = 45;
/** A road that keeps its name through a bend of up to this angle is simply followed. */
const BEND_ANGLE_DEG = 65;
/** An exit is clearly the straighter one when the other turns this much more. */
const CLEAR_ANGLE_MARGIN_DEG = 25;

function isSameRoad(first: Edge, second: Edge): boolean {
  const { name, ref, isLink } = first.road.attributes;
  const other = second.road.attributes;
  const sharesLabel = (name !== '' && name === other.name) || (ref !== '' && ref === other.ref);
  return first.road === second.road || (sharesLabel && isLink === other.isLink);
}

function getDeviationDeg(from: Edge, to: Edge): number {
  return Math.abs(getExitAngleDeg(from, to));
}

/** Whether a driver who is told nothing takes `to` rather than `rival`. */
function isPreferredExit(from: Edge, to: Edge, rival: Edge): boolean {
  const deviationDeg = getDeviationDeg(from, to);
  const marginDeg = getDeviationDeg(from, rival) - deviationDeg;
  const keepsRoad = isSameRoad(from, to);
  const rivalKeepsRoad = isSameRoad(from, rival);
  const isRivalLesser =
    getClassRank(rival) > Math.max(getClassRank(from), getClassRank(to)) ||
    (rival.road.attributes.isLink && !to.road.attributes.isLink);

  if (isRivalLesser) {
    const isBend = deviationDeg < BEND_ANGLE_DEG || getDeviationDeg(from, rival) > AHEAD_ANGLE_DEG;
    return deviationDeg < AHEAD_ANGLE_DEG || (keepsRoad && !rivalKeepsRoad && isBend);
  }
  if (keepsRoad && !rivalKeepsRoad) {
    return deviationDeg < BEND_ANGLE_DEG && marginDeg > (isHighway(rival) ? 10 : -10);
  }
  const isRivalMainRoad = rivalKeepsRoad && !keepsRoad && getClassRank(rival) < getClassRank(to);
  return deviationDeg < AHEAD_ANGLE_DEG && marginDeg > CLEAR_ANGLE_MARGIN_DEG && !isRivalMainRoad;
}

/** The side on which `to` leaves the straightest of `rivals`. */
function getBranchModifier(from: Edge, to: Edge, rivals: Edge[]): Instruction['modifier'] {
  const angleDeg = getExitAngleDeg(from, to);
  const anglesAhead = rivals
    .map((rival) => getExitAngleDeg(from, rival))
    .filter((rivalAngleDeg) => Math.abs(rivalAngleDeg) < AHEAD_ANGLE_DEG);
  if (anglesAhead.length === 0 || Math.abs(angleDeg) >= AHEAD_ANGLE_DEG) {
    return getTurnModifier(angleDeg);
  }
  if (anglesAhead.every((rivalAngleDeg) => rivalAngleDeg >= angleDeg)) return 'slightLeft';
  return anglesAhead.every((other) => other <= angleDeg) ? 'slightRight' : 'straight';
}

function classifyRoundaboutTurn({ from, exits }: Junction, to: Edge): Instruction {
  const modifier = getTurnModifier(getExitAngleDeg(from, to));
  if (!from.road.attributes.isRoundabout) return { kind: 'roundabout', modifier };
  if (!to.road.attributes.isRoundabout) return { kind: 'roundaboutExit', modifier };
  const hasExit = exits.some(
    (exit) => !exit.road.attributes.isRoundabout && exit.travel.access !== 'private',
  );
  return hasExit ? { kind: 'passedExit', modifier } : NO_INSTRUCTION;
}

/** With no choice of exit, only joining another road is worth an instruction. */
function classifyForcedTurn({ from, otherEdges, drivingSide }: Junction, to: Edge): Instruction {
  const joinedEdge = otherEdges.find(
    (edge) => edge !== to && !isReverseEdge(edge, to) && !isMinorEdge(edge),
  );
  if (!joinedEdge) return NO_INSTRUCTION;
  if (from.road.attributes.isLink && isHighway(to)) {
    const sideDeg =
      getTurnAngleDeg(from.endBearingDeg, joinedEdge.endBearingDeg) ||
      (drivingSide === 'left' ? -1 : 1);
    // A ramp that points left of the highway's direction comes from its right, and merges left.
    return { kind: 'merge', modifier: sideDeg > 0 ? 'slightLeft' : 'slightRight' };
  }
  const angleDeg = getExitAngleDeg(from, to);
  const isTurn = Math.abs(angleDeg) >= BEND_ANGLE_DEG && !isSameRoad(from, to);
  return isTurn ? { kind: 'turn', modifier: getTurnModifier(angleDeg) } : NO_INSTRUCTION;
}

function classifyChoice(from: Edge, to: Edge, rivals: Edge[]): Instruction {
  const modifier = getBranchModifier(from, to, rivals);
  const { isLink, roadClass } = to.road.attributes;
  if (isLink && !from.road.attributes.isLink) {
    if (roadClass === 'motorway' && from.road.attributes.roadClass !== 'motorway') {
      return { kind: 'onRamp', modifier };
    }
    if (isHighway(from)) return { kind: 'offRamp', modifier };
    if (roadClass === 'trunk') return { kind: 'onRamp', modifier };
  }
  if (rivals.every((rival) => isPreferredExit(from, to, rival))) return NO_INSTRUCTION;
  const isAhead = (exit: Edge): boolean => getDeviationDeg(from, exit) < AHEAD_ANGLE_DEG;
  return { kind: isAhead(to) && rivals.some(isAhead) ? 'fork' : 'turn', modifier };
}

/** What to tell a driver who leaves `junction` on `to`. */
export function classifyTurn(junction: Junction, to: Edge): Instruction {
  const { from, exits } = junction;
  if (isReverseEdge(from, to)) return { kind: 'turn', modifier: 'uturn' };

  const wasOnFerry = from.road.attributes.roadClass === 'ferry';
  if (wasOnFerry !== (to.road.attributes.roadClass === 'ferry')) {
    return { kind: wasOnFerry ? 'turn' : 'ferry', modifier: 'straight' };
  }
  if (from.road.attributes.isRoundabout || to.road.attributes.isRoundabout) {
    return classifyRoundaboutTurn(junction, to);
  }

  const ignoresMinorExits = !isMinorEdge(from) && !isMinorEdge(to);
  const rivals = exits.filter((exit) => exit !== to && !(ignoresMinorExits && isMinorEdge(exit)));
  return rivals.length === 0 ? classifyForcedTurn(junction, to) : classifyChoice(from, to, rivals);
}

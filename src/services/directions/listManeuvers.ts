import type { Maneuver, ManeuverModifier } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '../../utils/geo';
import type { RoadEdge } from './roadEdge';
import type { RouteSegment, RouteTrace } from './traceRoute';
import { getTurnModifier } from './turnCode';

export interface RouteManeuver extends Maneuver {
  /** The maneuver happens at the start of this segment. */
  segmentIndex: number;
}

/** A road curves into a junction over this distance, so its direction is taken farther out. */
const FLARE_LENGTH_M = 25;
const U_TURN_ANGLE_DEG = 150;
/** Two turns this close, such as across the median of a divided road, are driven as one. */
const COMPOUND_TURN_LENGTH_M = 25;

function getLabel(edge: RoadEdge): string {
  return edge.name || edge.ref;
}

/** An unnamed ramp takes the name of the road that it leads to. */
function findRoadName(segments: RouteSegment[], segmentIndex: number): string {
  let index = segmentIndex;
  const isUnnamedLink = ({ edge }: RouteSegment): boolean => edge.isLink && getLabel(edge) === '';
  while (index < segments.length - 1 && isUnnamedLink(segments[index])) index += 1;
  return getLabel(segments[index].edge);
}

/** Walks from `startIndex` to the last point within `FLARE_LENGTH_M` that is not an end. */
function skipFlare(geometry: LatLon[], startIndex: number, step: 1 | -1): number {
  let index = startIndex;
  while (
    geometry[index + 2 * step] &&
    getDistanceM(geometry[startIndex], geometry[index + step]) < FLARE_LENGTH_M
  ) {
    index += step;
  }
  return index;
}

/** The direction in which the route leads away from a junction, backward or forward along it. */
function getOutwardBearingDeg(geometry: LatLon[], junctionIndex: number, step: 1 | -1): number {
  const nearIndex = skipFlare(geometry, junctionIndex, step);
  const farPoint = geometry[skipFlare(geometry, nearIndex, step) + step] ?? geometry[nearIndex];
  return getBearingDeg(geometry[nearIndex], farPoint);
}

/** The direction after the start of one segment, relative to that before an earlier one. */
function getNetModifier(trace: RouteTrace, fromIndex: number, toIndex: number): ManeuverModifier {
  const { geometry, segments } = trace;
  const angleDeg = getTurnAngleDeg(
    getOutwardBearingDeg(geometry, segments[fromIndex].geometryIndex, -1) + 180,
    getOutwardBearingDeg(geometry, segments[toIndex].geometryIndex, 1),
  );
  return Math.abs(angleDeg) > U_TURN_ANGLE_DEG ? 'uturn' : getTurnModifier(angleDeg);
}

export function createManeuver(
  segments: RouteSegment[],
  segmentIndex: number,
  type: Maneuver['type'],
): RouteManeuver {
  const { edge, turn } = segments[segmentIndex];
  return {
    type,
    modifier: turn?.modifier ?? 'straight',
    name: findRoadName(segments, segmentIndex),
    exitNumber: null,
    drivingSide: edge.drivesOnLeft ? 'left' : 'right',
    segmentIndex,
  };
}

/** Gives a roundabout's entry and exit the same exit number, direction and name. */
function linkRoundabout(trace: RouteTrace, entry: RouteManeuver, exit: RouteManeuver): void {
  const passedExitCount = trace.segments
    .slice(entry.segmentIndex, exit.segmentIndex)
    .filter(({ turn }) => turn?.kind === 'passedExit').length;
  const shared = {
    exitNumber: passedExitCount + 1,
    modifier: getNetModifier(trace, entry.segmentIndex, exit.segmentIndex),
    name: exit.name,
  };
  Object.assign(entry, shared);
  Object.assign(exit, shared);
}

function getSide(modifier: ManeuverModifier): string | undefined {
  return /left|right/.exec(modifier.toLowerCase())?.[0];
}

function isCompoundTurn(trace: RouteTrace, first: RouteManeuver, second: RouteManeuver): boolean {
  const side = getSide(first.modifier);
  if (first.type !== 'turn' || second.type !== 'turn') return false;
  if (side === undefined || side !== getSide(second.modifier)) return false;
  const between = trace.segments.slice(first.segmentIndex, second.segmentIndex);
  return between.reduce((sum, { lengthM }) => sum + lengthM, 0) < COMPOUND_TURN_LENGTH_M;
}

/** The maneuvers between departure and arrival. The builder has classified each turn. */
export function listManeuvers(trace: RouteTrace): RouteManeuver[] {
  const maneuvers: RouteManeuver[] = [];
  trace.segments.forEach(({ turn }, segmentIndex) => {
    if (!turn || turn.kind === 'none' || turn.kind === 'passedExit') return;
    const maneuver = createManeuver(trace.segments, segmentIndex, turn.kind);
    const previous: RouteManeuver | undefined = maneuvers[maneuvers.length - 1];
    if (previous && isCompoundTurn(trace, previous, maneuver)) {
      previous.modifier = getNetModifier(trace, previous.segmentIndex, segmentIndex);
      previous.name = maneuver.name;
      return;
    }
    if (previous?.type === 'roundabout' && maneuver.type === 'roundaboutExit') {
      linkRoundabout(trace, previous, maneuver);
    }
    maneuvers.push(maneuver);
  });
  return maneuvers;
}

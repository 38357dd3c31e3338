import type { LatLon } from '../../types/geo';
import type { Leg } from './LegSearch';
import type { RoadNetwork } from './openRoadNetwork';
import type { RoadEdge } from './roadEdge';
import { COST_PER_SECOND } from './routeCost';
import type { Snap } from './snapWaypoint';
import { decodeTurn, type Turn } from './turnCode';

/** The driven part of one edge. */
export interface RouteSegment {
  edge: RoadEdge;
  /** The turn onto the edge. Null at the start, and where the route passes through a waypoint. */
  turn: Pick<Turn, 'kind' | 'modifier' | 'delayS'> | null;
  /** Where the segment starts. */
  geometryIndex: number;
  lengthM: number;
  /** Includes the turn. */
  typicalDurationS: number;
}

export interface RouteTrace {
  segments: RouteSegment[];
  geometry: LatLon[];
  waypointIndexes: number[];
}

const WAYPOINT_U_TURN: RouteSegment['turn'] = { kind: 'turn', modifier: 'uturn', delayS: 30 };
/** A waypoint at a junction can snap to the very end of a road that the route does not use. */
const NEGLIGIBLE_LENGTH_M = 1;

function appendPoint(geometry: LatLon[], point: LatLon): void {
  const lastPoint = geometry[geometry.length - 1];
  if (point.lat !== lastPoint.lat || point.lon !== lastPoint.lon) geometry.push(point);
}

/** Appends `edge` from `start` to `end`. Null stands for that end of the edge. */
function appendSegment(
  { segments, geometry }: RouteTrace,
  edge: RoadEdge,
  turn: RouteSegment['turn'],
  start: Snap | null,
  end: Snap | null,
): void {
  const fraction = (end?.fraction ?? 1) - (start?.fraction ?? 0);
  segments.push({
    edge,
    turn,
    geometryIndex: geometry.length - 1,
    lengthM: edge.lengthM * fraction,
    typicalDurationS: (edge.durationCs * fraction) / COST_PER_SECOND + (turn?.delayS ?? 0),
  });
  const lastIndex = end?.pointIndex ?? edge.points.length - 1;
  for (let index = (start?.pointIndex ?? 0) + 1; index <= lastIndex; index += 1) {
    appendPoint(geometry, edge.points[index]);
  }
  if (end) appendPoint(geometry, end.point);
}

function findTurn(from: RoadEdge, to: RoadEdge): Turn {
  return decodeTurn(from.turnCodes[from.nextEdgeIds.indexOf(to.id)]);
}

function trimSegments(segments: RouteSegment[]): RouteSegment[] {
  let first = 0;
  let last = segments.length - 1;
  while (first < last && segments[first].lengthM < NEGLIGIBLE_LENGTH_M) first += 1;
  while (last > first && segments[last].lengthM < NEGLIGIBLE_LENGTH_M) last -= 1;
  const firstSegment = segments[first];
  // A driver who faces the other way still has to be told to turn around.
  if (firstSegment.turn?.modifier === 'uturn') return segments.slice(0, last + 1);
  const typicalDurationS = firstSegment.typicalDurationS - (firstSegment.turn?.delayS ?? 0);
  return [
    { ...firstSegment, turn: null, geometryIndex: 0, typicalDurationS },
    ...segments.slice(first + 1, last + 1),
  ];
}

/** Reads the edges of consecutive legs and joins their geometry, which has at least two points. */
export function traceRoute(network: RoadNetwork, legs: Leg[]): RouteTrace {
  const geometry = [legs[0].departure.snap.point];
  const trace: RouteTrace = { segments: [], geometry, waypointIndexes: [0] };
  legs.forEach(({ departure, arrival, edgeIds }, legIndex) => {
    const turnsAround = legIndex > 0 && legs[legIndex - 1].arrival !== departure.snap;
    const firstTurn = turnsAround ? WAYPOINT_U_TURN : null;
    const edges = edgeIds.map(network.getEdge);
    edges.forEach((edge, index) => {
      const turn = index === 0 ? firstTurn : findTurn(edges[index - 1], edge);
      const start = index === 0 ? departure.snap : null;
      appendSegment(trace, edge, turn, start, index === edges.length - 1 ? arrival : null);
    });
    trace.waypointIndexes.push(geometry.length - 1);
  });
  if (geometry.length === 1) {
    geometry.push(geometry[0]);
    trace.waypointIndexes[legs.length] = 1;
  }
  return { ...trace, segments: trimSegments(trace.segments) };
}

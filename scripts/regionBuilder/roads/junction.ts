import { ROAD_CLASSES } from '../../../src/services/directions/roadFormat';
import { getTurnAngleDeg } from '../../../src/utils/geo';
import type { Obstacle } from './accessTags';
import type { Edge } from './buildEdges';

/** A junction as a driver who arrives on `from` sees it. */
export interface Junction {
  from: Edge;
  /** The edges that the driver may take, without the U-turn. */
  exits: Edge[];
  /** Every edge that starts or ends here, except `from` and its reverse. */
  otherEdges: Edge[];
  obstacle: Obstacle | undefined;
  drivingSide: 'left' | 'right';
}

/** Positive is to the right. */
export function getExitAngleDeg(from: Edge, to: Edge): number {
  return getTurnAngleDeg(from.endBearingDeg, to.startBearingDeg);
}

/** Lower is more important. */
export function getClassRank(edge: Edge): number {
  return ROAD_CLASSES.indexOf(edge.road.attributes.roadClass);
}

/** Driveways, parking aisles and private roads, which nobody mistakes for the road ahead. */
export function isMinorEdge(edge: Edge): boolean {
  return edge.road.attributes.roadClass === 'service' || edge.travel.access === 'private';
}

/** A motorway, or a carriageway of a divided trunk road. Links are not included. */
export function isHighway(edge: Edge): boolean {
  const { roadClass, isLink, forward, backward } = edge.road.attributes;
  return !isLink && (roadClass === 'motorway' || (roadClass === 'trunk' && !(forward && backward)));
}

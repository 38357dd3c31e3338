import { COST_PER_SECOND } from '../../../src/services/directions/routeCost';
import type { LatLon } from '../../../src/types/geo';
import { getBearingDeg, getDistanceM } from '../../../src/utils/geo';
import type { NodeTable } from './NodeTable';
import type { Road, RoadData } from './readRoads';
import type { Travel } from './roadTags';
import { sortRoadsSpatially } from './sortRoadsSpatially';

/** One direction of a road between two junctions. */
export interface Edge {
  road: Road;
  travel: Travel;
  /** Offsets into `road.nodeIndexes`. They descend on an edge against the way's direction. */
  startOffset: number;
  endOffset: number;
  lengthCm: number;
  durationCs: number;
  isToll: boolean;
  startBearingDeg: number;
  endBearingDeg: number;
}

/** Bearings are taken over this distance, because the last metres at a junction often curve. */
const BEARING_DISTANCE_M = 15;

export function getStartNode(edge: Edge): number {
  return edge.road.nodeIndexes[edge.startOffset];
}

export function getEndNode(edge: Edge): number {
  return edge.road.nodeIndexes[edge.endOffset];
}

export function isReverseEdge(edge: Edge, other: Edge): boolean {
  return (
    edge.road === other.road &&
    edge.startOffset === other.endOffset &&
    edge.endOffset === other.startOffset
  );
}

/** In the direction of travel. */
export function listEdgeNodes({
  road,
  startOffset,
  endOffset,
}: Pick<Edge, 'road' | 'startOffset' | 'endOffset'>): number[] {
  return startOffset < endOffset
    ? road.nodeIndexes.slice(startOffset, endOffset + 1)
    : road.nodeIndexes.slice(endOffset, startOffset + 1).reverse();
}

/** Roads are split where they meet, and at barriers that limit access. */
function createSplitTest({ roads, nodes, obstacles }: RoadData): (nodeIndex: number) => boolean {
  const useCounts = new Uint8ClampedArray(nodes.nodeCount);
  for (const road of roads) {
    for (const nodeIndex of road.nodeIndexes) useCounts[nodeIndex] += 1;
  }
  return (nodeIndex) =>
    useCounts[nodeIndex] > 1 || (obstacles.get(nodeIndex)?.access ?? 'public') !== 'public';
}

function measureLengthM(points: LatLon[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index += 1) {
    lengthM += getDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

function measureStartBearingDeg(points: LatLon[]): number {
  const farPoint = points.find((point) => getDistanceM(points[0], point) >= BEARING_DISTANCE_M);
  return Math.round(getBearingDeg(points[0], farPoint ?? points[points.length - 1]));
}

function getSpeedMps(road: Road, travel: Travel, nodes: NodeTable): number {
  const { durationS } = road.attributes;
  if (durationS === null) return travel.speedKmh / 3.6;
  const lengthM = measureLengthM(road.nodeIndexes.map((node) => nodes.getPosition(node)));
  return Math.max(1, lengthM) / durationS;
}

function createEdge(
  { nodes, obstacles }: RoadData,
  road: Road,
  travel: Travel,
  startOffset: number,
  endOffset: number,
): Edge {
  const nodeIndexes = listEdgeNodes({ road, startOffset, endOffset });
  const points = nodeIndexes.map((nodeIndex) => nodes.getPosition(nodeIndex));
  const lengthM = measureLengthM(points);
  // The first node belongs to the preceding edge.
  const passedObstacles = nodeIndexes.slice(1).flatMap((node) => obstacles.get(node) ?? []);
  const delayS = passedObstacles.reduce((sum, obstacle) => sum + obstacle.delayS, 0);
  const durationS = lengthM / getSpeedMps(road, travel, nodes) + delayS;
  // A booth on a service road collects a parking or entrance fee.
  const passesTollPoint =
    road.attributes.roadClass !== 'service' &&
    passedObstacles.some((obstacle) => obstacle.isTollPoint);
  return {
    road,
    travel,
    startOffset,
    endOffset,
    lengthCm: Math.round(lengthM * 100),
    durationCs: Math.max(1, Math.round(durationS * COST_PER_SECOND)),
    isToll: road.attributes.isToll || passesTollPoint,
    startBearingDeg: measureStartBearingDeg(points),
    endBearingDeg: (measureStartBearingDeg(points.reverse()) + 180) % 360,
  };
}

/** Returns the edges in spatial order, which later keeps each tile to a small area. */
export function buildEdges(data: RoadData): Edge[] {
  const isSplitNode = createSplitTest(data);
  const edges: Edge[] = [];
  for (const road of sortRoadsSpatially(data)) {
    const { forward, backward } = road.attributes;
    const lastOffset = road.nodeIndexes.length - 1;
    let startOffset = 0;
    for (let offset = 1; offset <= lastOffset; offset += 1) {
      if (offset < lastOffset && !isSplitNode(road.nodeIndexes[offset])) continue;
      if (forward) edges.push(createEdge(data, road, forward, startOffset, offset));
      if (backward) edges.push(createEdge(data, road, backward, offset, startOffset));
      startOffset = offset;
    }
  }
  return edges;
}

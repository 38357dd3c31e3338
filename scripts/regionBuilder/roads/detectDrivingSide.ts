import { getBearingDeg, getTurnAngleDeg } from '../../../src/utils/geo';
import type { NodeTable } from './NodeTable';
import type { Road, RoadData } from './readRoads';

/** The total change of direction along a road. Positive is clockwise. */
function measureWindingDeg({ nodeIndexes }: Road, nodes: NodeTable): number {
  const points = nodeIndexes.map((nodeIndex) => nodes.getPosition(nodeIndex));
  const bearings = points.slice(1).map((point, index) => getBearingDeg(points[index], point));
  return bearings
    .slice(1)
    .reduce((sum, bearing, index) => sum + getTurnAngleDeg(bearings[index], bearing), 0);
}

/**
 * Traffic keeps left where most roundabouts run clockwise. Tags decide only without roundabouts,
 * because an extract also holds the boundaries of neighboring countries.
 */
export function detectDrivingSide({
  roads,
  nodes,
  taggedDrivingSides,
}: RoadData): 'left' | 'right' {
  const windingVotes = roads
    .filter(({ attributes }) => attributes.isRoundabout && !attributes.backward)
    .map((road) => Math.sign(measureWindingDeg(road, nodes)));
  const tagVotes = taggedDrivingSides.map((side) => (side === 'left' ? 1 : -1));
  const sumVotes = (votes: number[]): number => votes.reduce((sum, vote) => sum + vote, 0);
  return (sumVotes(windingVotes) || sumVotes(tagVotes)) > 0 ? 'left' : 'right';
}

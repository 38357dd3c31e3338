import type { NodeTable } from './NodeTable';
import type { Road, RoadData } from './readRoads';

/** The curve has 2^23 cells on a side, each 64 coordinate units (about 7 m) wide. */
const CURVE_SIZE = 2 ** 23;
const CELL_SHIFT = 6;

/** The position of a node along a Hilbert curve, on which neighbors are near each other. */
function getHilbertIndex(nodes: NodeTable, nodeIndex: number): number {
  let x = (nodes.lons[nodeIndex] >> CELL_SHIFT) + CURVE_SIZE / 2;
  let y = (nodes.lats[nodeIndex] >> CELL_SHIFT) + CURVE_SIZE / 2;
  let index = 0;
  for (let bit = CURVE_SIZE / 2; bit > 0; bit >>= 1) {
    const isEast = (x & bit) !== 0;
    const isNorth = (y & bit) !== 0;
    index = index * 4 + ((isEast ? 3 : 0) ^ Number(isNorth));
    // The curve runs through the two southern quadrants mirrored on a diagonal.
    if (!isNorth) [x, y] = isEast ? [~y, ~x] : [y, x];
  }
  return index;
}

export function sortRoadsSpatially({ roads, nodes }: RoadData): Road[] {
  return roads
    .map((road) => {
      const middleNode = road.nodeIndexes[road.nodeIndexes.length >> 1];
      return { road, curveIndex: getHilbertIndex(nodes, middleNode) };
    })
    .sort((first, second) => first.curveIndex - second.curveIndex)
    .map(({ road }) => road);
}

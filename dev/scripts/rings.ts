import type { Polygon, Position } from 'geojson';

/** Joins lists of node ids end to end, in either direction. Drops those that do not close. */
export function joinRings(ways: number[][]): number[][] {
  const remaining = ways.filter((way) => way.length >= 2);
  const rings: number[][] = [];
  for (let ring = remaining.pop(); ring; ring = remaining.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const endId = ring.at(-1);
      const nextIndex = remaining.findIndex((way) => way[0] === endId || way.at(-1) === endId);
      if (nextIndex === -1) break;
      const [next] = remaining.splice(nextIndex, 1);
      ring = ring.concat((next[0] === endId ? next : [...next].reverse()).slice(1));
    }
    if (ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}

/** The even-odd rule. */
export function isInsideRing([x, y]: Position, ring: Position[]): boolean {
  const crossings = ring.slice(1).filter(([toX, toY], index) => {
    const [fromX, fromY] = ring[index];
    return fromY > y !== toY > y && x < fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY);
  });
  return crossings.length % 2 === 1;
}

export function createPolygons(outerRings: Position[][], innerRings: Position[][]): Polygon[] {
  return outerRings.map((outerRing) => ({
    type: 'Polygon',
    coordinates: [outerRing, ...innerRings.filter((ring) => isInsideRing(ring[0], outerRing))],
  }));
}

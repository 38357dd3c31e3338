import type { LatLon } from '../../../src/types/geo';
import { getBounds, getDistanceM } from '../../../src/utils/geo';

const MAX_TILE_SIZE = 512;

/** Halves `points` along their longer side until each tile is small enough. */
export function splitIntoTiles<Point extends LatLon>(points: Point[]): Point[][] {
  if (points.length <= MAX_TILE_SIZE) return [points];
  const { south, west, north, east } = getBounds(points);
  const corner = { lat: south, lon: west };
  const heightM = getDistanceM(corner, { lat: north, lon: west });
  const widthM = getDistanceM(corner, { lat: south, lon: east });
  const axis = heightM > widthM ? 'lat' : 'lon';
  const sortedPoints = [...points].sort((first, second) => first[axis] - second[axis]);
  const middle = sortedPoints.length >> 1;
  return [sortedPoints.slice(0, middle), sortedPoints.slice(middle)].flatMap(splitIntoTiles);
}

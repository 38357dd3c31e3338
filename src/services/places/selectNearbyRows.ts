import { MAX_NEARBY_RESULT_COUNT, type PlaceCategory } from '../../types/place';
import type { RegionDatabase } from '../../types/region';
import { getSquaredDistanceSql, type PlaceRow, type SearchOrigin } from './placeRows';

/** The nearest places of `category` in the square of `radiusM` around `origin`. */
export function selectNearbyRows(
  database: RegionDatabase,
  category: PlaceCategory,
  origin: SearchOrigin,
  radiusM: number,
): PlaceRow[] {
  const latRadius = radiusM / origin.metersPerLatUnit;
  const lonRadius = radiusM / origin.metersPerLonUnit;
  return database.selectRows<PlaceRow>(
    `SELECT name, category, address, lat, lon FROM places WHERE id IN (
       SELECT place_id FROM category_places AS place
       WHERE category = ? AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?
       ORDER BY ${getSquaredDistanceSql(origin)} LIMIT ${MAX_NEARBY_RESULT_COUNT})`,
    [
      category,
      origin.lat - latRadius,
      origin.lat + latRadius,
      origin.lon - lonRadius,
      origin.lon + lonRadius,
    ],
  );
}

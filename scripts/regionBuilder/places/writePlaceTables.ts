import type { Database } from 'sql.js';

import type { ReadOsmElements, ReportProgress } from '../osm';

export async function writePlaceTables(
  _readElements: ReadOsmElements,
  database: Database,
  _reportProgress: ReportProgress,
): Promise<{ placeCount: number }> {
  database.run(`
    CREATE TABLE places (id INTEGER PRIMARY KEY, name, category, address, lat, lon);
    CREATE TABLE place_tiles (id INTEGER PRIMARY KEY);
    CREATE TABLE common_prefixes (prefix, entry_count);
    CREATE TABLE category_places (category, lat, lon, place_id);
  `);
  return { placeCount: 0 };
}

import initSqlJs, { type Database } from 'sql.js';

import {
  REGION_APPLICATION_ID,
  REGION_FORMAT_VERSION,
  type RegionMetadata,
} from '../../src/services/regions/regionFormat';
import type { ReadOsmElements, ReportProgress } from './osm';
import { writePlaceTables } from './places/writePlaceTables';
import { writeRoadTables } from './roads/writeRoadTables';

export interface RegionSource {
  name: string;
  /** YYYY-MM-DD, or null when unknown. */
  dataDate: string | null;
  readElements: ReadOsmElements;
}

function writeMetadata(database: Database, metadata: RegionMetadata): void {
  database.run(`
    PRAGMA application_id = ${REGION_APPLICATION_ID};
    PRAGMA user_version = ${REGION_FORMAT_VERSION};
    CREATE TABLE metadata (json TEXT NOT NULL);
  `);
  database.run('INSERT INTO metadata VALUES (?)', [JSON.stringify(metadata)]);
}

/** Returns the bytes of a region file. Rejects when the source has no drivable road. */
export async function buildRegion(
  { name, dataDate, readElements }: RegionSource,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  // With memory to spare, V8 keeps a finished stage's arrays and the peak grows by a third.
  // The build commands run with --expose-gc for this.
  function startStage(message: string): void {
    reportProgress(message);
    globalThis.gc?.();
  }

  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  try {
    const { bounds, edgeCount } = await writeRoadTables(readElements, database, startStage);
    if (edgeCount === 0) throw new Error('the extract contains no drivable road');
    const { placeCount } = await writePlaceTables(readElements, database, startStage);
    writeMetadata(database, { name, dataDate, bounds, edgeCount, placeCount });
    return database.export();
  } finally {
    database.close();
  }
}

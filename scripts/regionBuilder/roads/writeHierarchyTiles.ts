import type { Database } from 'sql.js';

import { ARC_SIZE, NO_MIDDLE, TILE_SIZE } from '../../../src/services/directions/roadFormat';
import type { Metric } from '../../../src/services/directions/routeCost';
import type { ArcLists } from './ArcLists';
import type { Hierarchy } from './contractGraph';
import { encodeRecords, listTiles, type TileLayout } from './tileLayout';

const INSERT_STATEMENTS: Record<Metric, string> = {
  fastest: 'INSERT INTO road_fastest_tiles VALUES (?1, ?2)',
  // Away from toll roads the two hierarchies are equal, and the router falls back to the first.
  tollFree: `INSERT INTO road_toll_free_tiles
    SELECT id, ?2 FROM road_fastest_tiles WHERE id = ?1 AND arcs != ?2`,
};

function createArcRecord(lists: ArcLists, vertex: number, { edgeIds }: TileLayout): number[] {
  const { values, starts, ends } = lists;
  const record: number[] = [];
  for (let arc = starts[vertex]; arc < ends[vertex]; arc += ARC_SIZE) {
    const middle = values[arc + 2];
    const middleId = middle === NO_MIDDLE ? NO_MIDDLE : edgeIds[middle];
    record.push(edgeIds[values[arc]], values[arc + 1], middleId);
  }
  return record;
}

export function writeHierarchyTiles(
  database: Database,
  metric: Metric,
  { outgoing, incoming }: Hierarchy,
  layout: TileLayout,
): void {
  const insertTile = database.prepare(INSERT_STATEMENTS[metric]);
  for (const [tileId, vertices] of listTiles(layout)) {
    const records = vertices.flatMap((vertex) => [
      createArcRecord(outgoing, vertex, layout),
      createArcRecord(incoming, vertex, layout),
    ]);
    insertTile.run([tileId, encodeRecords(records, 2 * TILE_SIZE)]);
  }
  insertTile.free();
}

import type { Bounds } from '../../types/geo';
import type { RegionDatabase } from '../../types/region';
import { BYTES_PER_MB } from '../../utils/units';
import { decodeEdge, type EdgeTile, type RoadEdge } from './roadEdge';
import { getCellColumn, getCellId, getCellRow, TILE_SHIFT } from './roadFormat';
import type { Metric } from './routeCost';
import { TileCache } from './TileCache';

/** The hierarchy of one metric, by tile. */
export type HierarchyTiles = TileCache<Int32Array>;

export interface RoadNetwork {
  getEdge(edgeId: number): RoadEdge;
  /** Every snappable edge that crosses `bounds`, and some that pass nearby. */
  findEdgeIds(bounds: Bounds): Set<number>;
  hierarchies: Record<Metric, HierarchyTiles>;
}

/** For each of the three caches. */
const CACHE_SIZE_BYTES = 6 * BYTES_PER_MB;

function viewIntegers(bytes: Uint8Array): Int32Array {
  return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength / 4);
}

/** Reads nothing until it is asked for an edge or a tile. */
export function openRoadNetwork(database: RegionDatabase): RoadNetwork {
  function selectTileRow<Row>(sql: string, tileId: number): Row {
    const [row] = database.selectRows<Row>(sql, [tileId]);
    if (!row) throw new Error(`the region file has no road tile with tileId ${tileId}`);
    return row;
  }

  function readEdgeTile(tileId: number): EdgeTile {
    const sql = 'SELECT roads, edges FROM road_edge_tiles WHERE id = ?';
    const row = selectTileRow<{ roads: string; edges: Uint8Array }>(sql, tileId);
    return { roads: JSON.parse(row.roads), values: viewIntegers(row.edges) };
  }

  function readFastestTile(tileId: number): Int32Array {
    const sql = 'SELECT arcs FROM road_fastest_tiles WHERE id = ?';
    return viewIntegers(selectTileRow<{ arcs: Uint8Array }>(sql, tileId).arcs);
  }

  /** The file stores only the tiles that differ from the fastest hierarchy's. */
  function readTollFreeTile(tileId: number): Int32Array {
    const sql = 'SELECT arcs FROM road_toll_free_tiles WHERE id = ?';
    const [row] = database.selectRows<{ arcs: Uint8Array }>(sql, [tileId]);
    return row ? viewIntegers(row.arcs) : fastest.getTile(tileId);
  }

  function findEdgeIds({ south, west, north, east }: Bounds): Set<number> {
    const edgeIds = new Set<number>();
    for (let row = getCellRow(south); row <= getCellRow(north); row += 1) {
      const cells = database.selectRows<{ edgeIds: Uint8Array }>(
        'SELECT edge_ids AS edgeIds FROM road_cells WHERE id BETWEEN ? AND ?',
        [getCellId(row, getCellColumn(west)), getCellId(row, getCellColumn(east))],
      );
      for (const cell of cells) viewIntegers(cell.edgeIds).forEach((id) => edgeIds.add(id));
    }
    return edgeIds;
  }

  const edgeTiles = new TileCache(CACHE_SIZE_BYTES, readEdgeTile, (tile) => tile.values.byteLength);
  const fastest = new TileCache(CACHE_SIZE_BYTES, readFastestTile, (tile) => tile.byteLength);
  const tollFree = new TileCache(CACHE_SIZE_BYTES, readTollFreeTile, (tile) => tile.byteLength);
  return {
    getEdge: (edgeId) => decodeEdge(edgeTiles.getTile(edgeId >> TILE_SHIFT), edgeId),
    findEdgeIds,
    hierarchies: { fastest, tollFree },
  };
}

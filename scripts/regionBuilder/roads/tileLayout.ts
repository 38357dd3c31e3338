import { TILE_SIZE } from '../../../src/services/directions/roadFormat';
import { groupIndexes } from './groupIndexes';

/** The two-way mapping between the builder's vertices and the edge IDs of the file. */
export interface TileLayout {
  edgeIds: Int32Array;
  vertices: Int32Array;
}

const TOP_BAND_SIZE = 512;
const BAND_GROWTH_FACTOR = 32;
const MAX_BAND_COUNT = 16;

/**
 * Numbers the vertices by rank band, highest first, and spatially within a band. A search climbs
 * through the bands near its start, so it reads few tiles of each.
 */
export function createTileLayout(order: Int32Array): TileLayout {
  const bands = new Uint8Array(order.length);
  order.forEach((vertex, rank) => {
    const relativeDepth = Math.max(1, (order.length - rank) / TOP_BAND_SIZE);
    bands[vertex] = Math.ceil(Math.log(relativeDepth) / Math.log(BAND_GROWTH_FACTOR));
  });
  // Vertices are already in spatial order, which grouping preserves.
  const vertices = groupIndexes(order.length, MAX_BAND_COUNT, (vertex) => bands[vertex]).members;
  const edgeIds = new Int32Array(order.length);
  vertices.forEach((vertex, edgeId) => (edgeIds[vertex] = edgeId));
  return { edgeIds, vertices };
}

/** Yields the ID and the vertices of each tile. */
export function* listTiles({ vertices }: TileLayout): Generator<[number, number[]]> {
  for (let start = 0; start < vertices.length; start += TILE_SIZE) {
    yield [start / TILE_SIZE, Array.from(vertices.subarray(start, start + TILE_SIZE))];
  }
}

export function encodeIntegers(values: number[]): Uint8Array {
  return new Uint8Array(Int32Array.from(values).buffer);
}

/** Writes `slotCount + 1` offsets, then the records. Slots past the last record are empty. */
export function encodeRecords(records: number[][], slotCount: number): Uint8Array {
  const valueCount = records.reduce((sum, record) => sum + record.length, slotCount + 1);
  const values = new Int32Array(valueCount);
  values[0] = slotCount + 1;
  for (let slot = 0; slot < slotCount; slot += 1) {
    const record = records[slot] ?? [];
    values.set(record, values[slot]);
    values[slot + 1] = values[slot] + record.length;
  }
  return new Uint8Array(values.buffer);
}

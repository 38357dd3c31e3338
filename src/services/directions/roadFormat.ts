// The road tables of a region file, shared by the builder and the router. See docs/regions.md.
// An edge is one direction of a road between two junctions. Routes are searched on the turn graph,
// whose vertices are edges and whose arcs are the permitted turns.

/** A tile holds this many consecutive edge IDs. */
export const TILE_SHIFT = 6;
export const TILE_SIZE = 1 << TILE_SHIFT;

export const COORDINATE_UNITS_PER_DEGREE = 1e6;

/** From most to least important. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'local',
  'service',
  'ferry',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** What many edges share. An edge tile lists its distinct roads as JSON. An unknown limit is 0. */
export type RoadRecord = [name: string, ref: string, classIndex: number, speedLimitKmh: number];

/**
 * An edge tile is an Int32Array: TILE_SIZE + 1 record offsets, then the records. A record is these
 * fields, then (lat, lon) for each point, then (target edge ID, turn code) for each turn.
 */
export const EdgeField = { lengthCm: 0, durationCs: 1, roadIndex: 2, flags: 3, pointCount: 4 };
export const EDGE_FIELD_COUNT = 5;

export const EdgeFlag = {
  isToll: 1,
  isLink: 2,
  /** Private, or open only to traffic with a destination there. */
  isRestricted: 4,
  drivesOnLeft: 8,
  /** The edge leads to the main network. */
  canDepart: 16,
  /** The main network leads to the edge. */
  canArrive: 32,
};

/**
 * A hierarchy tile is an Int32Array: 2 * TILE_SIZE + 1 list offsets, then for each vertex its
 * outgoing and its incoming arcs to vertices of higher rank. An arc is (neighbor, cost, middle),
 * where `middle` is the vertex that a shortcut bypasses.
 */
export const ARC_SIZE = 3;
export const NO_MIDDLE = -1;
export const OUTGOING = 0;
export const INCOMING = 1;
export type ArcDirection = typeof OUTGOING | typeof INCOMING;

/** The snapping grid. A cell lists the edges that cross it, and IDs run west to east in a row. */
export const CELLS_PER_DEGREE = 500;

export function getCellRow(lat: number): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE);
}

export function getCellColumn(lon: number): number {
  return Math.floor((lon + 180) * CELLS_PER_DEGREE);
}

export function getCellId(row: number, column: number): number {
  return row * 360 * CELLS_PER_DEGREE + column;
}

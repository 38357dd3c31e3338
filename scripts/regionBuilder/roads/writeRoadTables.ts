import type { Database } from 'sql.js';

import type { Bounds } from '../../../src/types/geo';
import type { ReadOsmElements, ReportProgress } from '../osm';
import { buildTurnGraph, type TurnGraph, weighTurnGraph } from './buildTurnGraph';
import { contractGraph, recontractGraph } from './contractGraph';
import { detectDrivingSide } from './detectDrivingSide';
import { type Connectivity, findConnectivity } from './findConnectivity';
import { readRoads } from './readRoads';
import { createTileLayout, type TileLayout } from './tileLayout';
import { writeEdgeTiles } from './writeEdgeTiles';
import { writeHierarchyTiles } from './writeHierarchyTiles';
import { writeSnappingCells } from './writeSnappingCells';

const SCHEMA = `
  CREATE TABLE road_edge_tiles (id INTEGER PRIMARY KEY, roads TEXT NOT NULL, edges BLOB NOT NULL);
  CREATE TABLE road_fastest_tiles (id INTEGER PRIMARY KEY, arcs BLOB NOT NULL);
  CREATE TABLE road_toll_free_tiles (id INTEGER PRIMARY KEY, arcs BLOB NOT NULL);
  CREATE TABLE road_cells (id INTEGER PRIMARY KEY, edge_ids BLOB NOT NULL);
`;

// Each stage is a function of its own, so that its large arrays can be freed when it returns.

function findRoadConnectivity(graph: TurnGraph): Connectivity {
  const isPublic = (vertex: number): boolean => graph.edges[vertex].travel.access === 'public';
  return findConnectivity(weighTurnGraph(graph, 'fastest'), isPublic);
}

function writeFastestHierarchy(
  database: Database,
  graph: TurnGraph,
): { order: Int32Array; layout: TileLayout } {
  const hierarchy = contractGraph(weighTurnGraph(graph, 'fastest'));
  const layout = createTileLayout(hierarchy.order);
  writeHierarchyTiles(database, 'fastest', hierarchy, layout);
  return { order: hierarchy.order, layout };
}

function writeTollFreeHierarchy(
  database: Database,
  graph: TurnGraph,
  order: Int32Array,
  layout: TileLayout,
): void {
  const hierarchy = recontractGraph(weighTurnGraph(graph, 'tollFree'), order);
  writeHierarchyTiles(database, 'tollFree', hierarchy, layout);
}

/** With an `edgeCount` of 0 the extract has no road for cars, and `bounds` means nothing. */
export async function writeRoadTables(
  readElements: ReadOsmElements,
  database: Database,
  reportProgress: ReportProgress,
): Promise<{ bounds: Bounds; edgeCount: number }> {
  reportProgress('Reading roads');
  const data = await readRoads(readElements);

  reportProgress(`Connecting ${data.roads.length} roads`);
  const drivingSide = detectDrivingSide(data);
  const graph = buildTurnGraph(data, drivingSide);
  const connectivity = findRoadConnectivity(graph);

  reportProgress(`Preparing fastest routes over ${graph.edges.length} edges`);
  // Unlike BEGIN, a savepoint also works inside a transaction of the caller.
  database.run(`SAVEPOINT roads; ${SCHEMA}`);
  const { order, layout } = writeFastestHierarchy(database, graph);
  if (graph.edges.some((edge) => edge.isToll)) {
    reportProgress('Preparing toll-free routes');
    writeTollFreeHierarchy(database, graph, order, layout);
  }

  reportProgress('Writing roads');
  const model = { nodes: data.nodes, graph, connectivity, layout, drivingSide };
  writeEdgeTiles(database, model);
  const bounds = writeSnappingCells(database, model);
  database.run('RELEASE roads');
  return { bounds, edgeCount: graph.edges.length };
}

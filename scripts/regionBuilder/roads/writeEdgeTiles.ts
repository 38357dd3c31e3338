import type { Database } from 'sql.js';

import {
  EdgeField,
  EdgeFlag,
  ROAD_CLASSES,
  type RoadRecord,
  TILE_SIZE,
} from '../../../src/services/directions/roadFormat';
import { type Edge, listEdgeNodes } from './buildEdges';
import type { TurnGraph } from './buildTurnGraph';
import type { Connectivity } from './findConnectivity';
import type { NodeTable } from './NodeTable';
import { encodeRecords, listTiles, type TileLayout } from './tileLayout';

export interface RoadModel {
  nodes: NodeTable;
  graph: TurnGraph;
  connectivity: Connectivity;
  layout: TileLayout;
  drivingSide: 'left' | 'right';
}

function serializeRoad({ road: { attributes }, travel }: Edge): string {
  const record: RoadRecord = [
    attributes.name,
    attributes.ref,
    ROAD_CLASSES.indexOf(attributes.roadClass),
    travel.speedLimitKmh ?? 0,
  ];
  return JSON.stringify(record);
}

function getEdgeFlags(vertex: number, { graph, connectivity, drivingSide }: RoadModel): number {
  const { road, travel, isToll } = graph.edges[vertex];
  // A repeated via edge carries a restriction that does not bind a car that starts on it.
  const canDepart = connectivity.canDepart[vertex] && vertex < graph.originalEdgeCount;
  return (
    (isToll ? EdgeFlag.isToll : 0) |
    (road.attributes.isLink ? EdgeFlag.isLink : 0) |
    (travel.access !== 'public' ? EdgeFlag.isRestricted : 0) |
    ((road.attributes.drivingSide ?? drivingSide) === 'left' ? EdgeFlag.drivesOnLeft : 0) |
    (canDepart ? EdgeFlag.canDepart : 0) |
    (connectivity.canArrive[vertex] ? EdgeFlag.canArrive : 0)
  );
}

function createEdgeRecord(vertex: number, roadIndex: number, model: RoadModel): number[] {
  const { nodes, graph, layout } = model;
  const edge = graph.edges[vertex];
  const nodeIndexes = listEdgeNodes(edge);
  const record: number[] = [];
  record[EdgeField.lengthCm] = edge.lengthCm;
  record[EdgeField.durationCs] = edge.durationCs;
  record[EdgeField.roadIndex] = roadIndex;
  record[EdgeField.flags] = getEdgeFlags(vertex, model);
  record[EdgeField.pointCount] = nodeIndexes.length;
  for (const nodeIndex of nodeIndexes) record.push(nodes.lats[nodeIndex], nodes.lons[nodeIndex]);
  for (let turn = graph.turnOffsets[vertex]; turn < graph.turnOffsets[vertex + 1]; turn += 1) {
    record.push(layout.edgeIds[graph.turnTargets[turn]], graph.turnCodes[turn]);
  }
  return record;
}

export function writeEdgeTiles(database: Database, model: RoadModel): void {
  const insertTile = database.prepare('INSERT INTO road_edge_tiles VALUES (?, ?, ?)');
  for (const [tileId, vertices] of listTiles(model.layout)) {
    const roads = vertices.map((vertex) => serializeRoad(model.graph.edges[vertex]));
    const distinctRoads = [...new Set(roads)];
    const records = vertices.map((vertex, slot) =>
      createEdgeRecord(vertex, distinctRoads.indexOf(roads[slot]), model),
    );
    insertTile.run([tileId, `[${distinctRoads.join()}]`, encodeRecords(records, TILE_SIZE)]);
  }
  insertTile.free();
}

import type { Database } from 'sql.js';

import {
  CELLS_PER_DEGREE,
  getCellColumn,
  getCellId,
  getCellRow,
} from '../../../src/services/directions/roadFormat';
import type { Bounds, LatLon } from '../../../src/types/geo';
import { listEdgeNodes } from './buildEdges';
import { encodeIntegers } from './tileLayout';
import type { RoadModel } from './writeEdgeTiles';

/** Cuts the line into pieces no larger than a cell, and adds the cells of each piece's corners. */
function addCrossedCells(cellIds: Set<number>, from: LatLon, to: LatLon): void {
  const latDelta = to.lat - from.lat;
  const lonDelta = to.lon - from.lon;
  const extentDeg = Math.max(Math.abs(latDelta), Math.abs(lonDelta));
  const pieceCount = Math.floor(extentDeg * CELLS_PER_DEGREE) + 1;
  const getRow = (piece: number): number => getCellRow(from.lat + (latDelta * piece) / pieceCount);
  const getColumn = (piece: number): number =>
    getCellColumn(from.lon + (lonDelta * piece) / pieceCount);
  for (let piece = 0; piece < pieceCount; piece += 1) {
    for (const row of [getRow(piece), getRow(piece + 1)]) {
      cellIds.add(getCellId(row, getColumn(piece))).add(getCellId(row, getColumn(piece + 1)));
    }
  }
}

function extendBounds(bounds: Bounds, { lat, lon }: LatLon): void {
  if (lat < bounds.south) bounds.south = lat;
  if (lat > bounds.north) bounds.north = lat;
  if (lon < bounds.west) bounds.west = lon;
  if (lon > bounds.east) bounds.east = lon;
}

function isSnappable(vertex: number, { graph, connectivity }: RoadModel): boolean {
  const isConnected = connectivity.canDepart[vertex] + connectivity.canArrive[vertex] > 0;
  return isConnected && graph.edges[vertex].road.attributes.roadClass !== 'ferry';
}

/** Indexes the edges that a waypoint can snap to, and returns their bounds. */
export function writeSnappingCells(database: Database, model: RoadModel): Bounds {
  const edgeIdsByCell = new Map<number, number[]>();
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  model.graph.edges.forEach((edge, vertex) => {
    if (!isSnappable(vertex, model)) return;
    const points = listEdgeNodes(edge).map((nodeIndex) => model.nodes.getPosition(nodeIndex));
    for (const point of points) extendBounds(bounds, point);
    const cellIds = new Set<number>();
    points.slice(1).forEach((point, index) => addCrossedCells(cellIds, points[index], point));
    for (const cellId of cellIds) {
      const edgeIds = edgeIdsByCell.get(cellId) ?? [];
      edgeIds.push(model.layout.edgeIds[vertex]);
      edgeIdsByCell.set(cellId, edgeIds);
    }
  });

  const insertCell = database.prepare('INSERT INTO road_cells VALUES (?, ?)');
  for (const cellId of Float64Array.from(edgeIdsByCell.keys()).sort()) {
    insertCell.run([cellId, encodeIntegers(edgeIdsByCell.get(cellId)!)]);
  }
  insertCell.free();
  return bounds;
}

import type { LatLon } from '../../types/geo';
import {
  COORDINATE_UNITS_PER_DEGREE,
  EDGE_FIELD_COUNT,
  EdgeField,
  EdgeFlag,
  ROAD_CLASSES,
  type RoadClass,
  type RoadRecord,
  TILE_SIZE,
} from './roadFormat';

export interface EdgeTile {
  roads: RoadRecord[];
  values: Int32Array;
}

export interface RoadEdge {
  id: number;
  name: string;
  ref: string;
  roadClass: RoadClass;
  speedLimitKmh: number | null;
  lengthM: number;
  durationCs: number;
  isToll: boolean;
  isLink: boolean;
  isRestricted: boolean;
  drivesOnLeft: boolean;
  canDepart: boolean;
  canArrive: boolean;
  points: LatLon[];
  /** The edges that may follow, and the code of the turn onto each. */
  nextEdgeIds: number[];
  turnCodes: number[];
}

export function decodeEdge({ roads, values }: EdgeTile, id: number): RoadEdge {
  const start = values[id % TILE_SIZE];
  const end = values[(id % TILE_SIZE) + 1];
  const pointsEnd = start + EDGE_FIELD_COUNT + 2 * values[start + EdgeField.pointCount];

  const points: LatLon[] = [];
  for (let offset = start + EDGE_FIELD_COUNT; offset < pointsEnd; offset += 2) {
    points.push({
      lat: values[offset] / COORDINATE_UNITS_PER_DEGREE,
      lon: values[offset + 1] / COORDINATE_UNITS_PER_DEGREE,
    });
  }
  const nextEdgeIds: number[] = [];
  const turnCodes: number[] = [];
  for (let offset = pointsEnd; offset < end; offset += 2) {
    nextEdgeIds.push(values[offset]);
    turnCodes.push(values[offset + 1]);
  }

  const [name, ref, classIndex, speedLimitKmh] = roads[values[start + EdgeField.roadIndex]];
  const flags = values[start + EdgeField.flags];
  return {
    id,
    name,
    ref,
    roadClass: ROAD_CLASSES[classIndex],
    speedLimitKmh: speedLimitKmh || null,
    lengthM: values[start + EdgeField.lengthCm] / 100,
    durationCs: values[start + EdgeField.durationCs],
    isToll: (flags & EdgeFlag.isToll) !== 0,
    isLink: (flags & EdgeFlag.isLink) !== 0,
    isRestricted: (flags & EdgeFlag.isRestricted) !== 0,
    drivesOnLeft: (flags & EdgeFlag.drivesOnLeft) !== 0,
    canDepart: (flags & EdgeFlag.canDepart) !== 0,
    canArrive: (flags & EdgeFlag.canArrive) !== 0,
    points,
    nextEdgeIds,
    turnCodes,
  };
}

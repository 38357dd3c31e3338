import type { OsmElement, OsmNode, OsmWay } from '../../scripts/regionBuilder/osm';
import type { LatLon } from '../../src/types/geo';
import { createRandom, type Point } from './geometry';
import { createMainRoads } from './mainRoads';
import { createPlaces } from './places';
import { growSideRoads } from './streets';
import { createTerrain, findSettlement, getElevationM, type SampleFeature } from './terrain';

const SEED = 7;
/** In the North Atlantic, over 500 km from any land. */
const CENTER: LatLon = { lat: 38.5, lon: -41.5 };
const METERS_PER_DEGREE = 111_195;
const START_POINT_INDEX = 7;
const TOWN_SPEED_LIMIT = '50';

export type TrackPoint = LatLon & { elevationM: number };

export interface SampleRegion {
  name: string;
  /** Nodes, then ways. */
  elements: OsmElement[];
  start: LatLon;
  passTrack: TrackPoint[];
  coastTrack: TrackPoint[];
}

function toPosition({ x, y }: Point): LatLon {
  const lonScale = METERS_PER_DEGREE * Math.cos((CENTER.lat * Math.PI) / 180);
  return {
    lat: Number((CENTER.lat + y / METERS_PER_DEGREE).toFixed(6)),
    lon: Number((CENTER.lon + x / lonScale).toFixed(6)),
  };
}

function toTrackPoint(point: Point): TrackPoint {
  return { ...toPosition(point), elevationM: Number(getElevationM(point).toFixed(1)) };
}

/** Splits a two-way main road where it enters or leaves a settlement, and lowers the limit inside. */
function applyTownSpeedLimit(road: SampleFeature): SampleFeature[] {
  if (!road.tags.ref || road.tags.oneway) return [road];
  const parts: SampleFeature[] = [];
  road.points.slice(1).forEach((point, index) => {
    const maxspeed = findSettlement(point) ? TOWN_SPEED_LIMIT : road.tags.maxspeed;
    const part = parts.at(-1);
    if (part && part.tags.maxspeed === maxspeed) part.points.push(point);
    else parts.push({ points: [road.points[index], point], tags: { ...road.tags, maxspeed } });
  });
  return parts;
}

function toElements(features: SampleFeature[]): OsmElement[] {
  const nodes = new Map<Point, OsmNode>();
  const ways: OsmWay[] = [];
  function getNode(point: Point): OsmNode {
    const node = nodes.get(point) ?? { type: 'node', id: nodes.size + 1, ...toPosition(point) };
    nodes.set(point, node);
    return node;
  }
  for (const { points, tags } of features) {
    if (points.length === 1) getNode(points[0]).tags = tags;
    else
      ways.push({
        type: 'way',
        id: ways.length + 1,
        refs: points.map((point) => getNode(point).id),
        tags,
      });
  }
  return [...nodes.values(), ...ways];
}

/** Generates the preview's fictional island as OpenStreetMap data. */
export function createSampleRegion(): SampleRegion {
  const random = createRandom(SEED);
  const terrain = createTerrain(random);
  const main = createMainRoads(random);
  const sideRoads = growSideRoads(random, terrain, main.roads);
  const places = createPlaces(random, terrain, [...main.roads, ...sideRoads]);
  return {
    name: 'Averly Island (sample)',
    elements: toElements([
      ...terrain.features,
      ...main.roads.flatMap(applyTownSpeedLimit),
      ...sideRoads,
      ...places,
    ]),
    start: toPosition(main.harborAvenue[START_POINT_INDEX]),
    passTrack: main.pass.map(toTrackPoint),
    coastTrack: main.coastLoop.map(toTrackPoint),
  };
}

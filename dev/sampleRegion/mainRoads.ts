import type { OsmTags } from '../../scripts/regionBuilder/osm';
import {
  createCurve,
  createRing,
  createWindingCurve,
  findNearestIndex,
  getDistance,
  getSidePoint,
  movePoint,
  type Point,
  type Random,
} from './geometry';
import {
  COAST_SETTLEMENTS,
  EAST_TOWN,
  getCoastRoadPoint,
  NORTH_TOWN,
  type SampleFeature,
  SOUTH_VILLAGE,
  VALLEY_VILLAGE,
  WEST_TOWN,
} from './terrain';

const ROUNDABOUT_RADIUS_M = 20;
const WEST_JUNCTION = movePoint(WEST_TOWN.center, 0.1, 1750);
const EAST_JUNCTION = movePoint(EAST_TOWN.center, 2.95, 1400);
const INTERCHANGE: Point = { x: 1300, y: -1900 };
const ROUNDABOUT_CENTERS = [
  WEST_TOWN.center,
  EAST_TOWN.center,
  NORTH_TOWN.center,
  WEST_JUNCTION,
  EAST_JUNCTION,
];

export interface MainRoads {
  roads: SampleFeature[];
  coastLoop: Point[];
  pass: Point[];
  /** From the center of the west town to the motorway. */
  harborAvenue: Point[];
}

function createCoastRoads(random: Random): SampleFeature[] {
  return COAST_SETTLEMENTS.map((from, index) => {
    const to = COAST_SETTLEMENTS[(index + 1) % COAST_SETTLEMENTS.length];
    const spanDeg = (to.angleDeg - from.angleDeg + 360) % 360;
    const between = [1, 2, 3, 4, 5, 6, 7].map((step) =>
      getCoastRoadPoint(from.angleDeg + (spanDeg * step) / 8),
    );
    const isSouth = from.angleDeg < EAST_TOWN.angleDeg;
    return {
      points: createWindingCurve(random, [from.center, ...between, to.center], 110, 420),
      tags: isSouth
        ? { highway: 'primary', name: 'South Coast Road', ref: 'A1', maxspeed: '90' }
        : { highway: 'secondary', name: 'North Coast Road', ref: 'A2', maxspeed: '70' },
    };
  });
}

/** Control points of switchbacks that lead south from `start`. */
function createHairpins(random: Random, start: Point, turnCount: number): Point[] {
  return Array.from({ length: turnCount }).flatMap((_, index) => {
    const x = start.x + index * 45 + (index % 2 === 0 ? 1 : -1) * random.getNumber(200, 480);
    const y = start.y - index * 170;
    return [
      { x, y },
      { x, y: y - 75 },
    ];
  });
}

function createPass(random: Random): Point[] {
  const northFoot = { x: 900, y: 5400 };
  const southFoot = { x: 1700, y: 700 };
  const mountainControls = [
    northFoot,
    ...createHairpins(random, { x: 900, y: 5100 }, 7),
    { x: 900, y: 3500 },
    { x: 1500, y: 3100 },
    ...createHairpins(random, { x: 1200, y: 2550 }, 9),
    southFoot,
  ];
  const valleyControls = [
    southFoot,
    { x: 2000, y: -400 },
    INTERCHANGE,
    { x: 900, y: -3600 },
    SOUTH_VILLAGE.center,
  ];
  return [
    ...createWindingCurve(random, [NORTH_TOWN.center, northFoot], 90, 300),
    ...createCurve(mountainControls).slice(1),
    ...createWindingCurve(random, valleyControls, 90, 500).slice(1),
  ];
}

/** One direction of the motorway, with an exit to `crossRoad` and an entrance from it. */
function createCarriageway(
  centerLine: Point[],
  crossRoad: Point[],
  destination: string,
): SampleFeature[] {
  const line = centerLine.map((_, index) => getSidePoint(centerLine, index, -9));
  const crossing = findNearestIndex(line, crossRoad[findNearestIndex(crossRoad, INTERCHANGE)]);
  const rampEnd = crossRoad[findNearestIndex(crossRoad, getSidePoint(line, crossing, -110))];
  const createRamp = (direction: number): Point[] =>
    createCurve([
      line[crossing + 22 * direction],
      getSidePoint(line, crossing + 12 * direction, -25),
      getSidePoint(line, crossing + 6 * direction, -105),
      rampEnd,
    ]);
  const link: OsmTags = { highway: 'motorway_link', oneway: 'yes', maxspeed: '60' };
  const motorway = { highway: 'motorway', oneway: 'yes', toll: 'yes', maxspeed: '100' };
  return [
    { points: line.slice(0, 13), tags: { ...link, destination } },
    { points: line.slice(12, -12), tags: { ...motorway, name: 'Island Motorway', ref: 'M1' } },
    { points: line.slice(-13), tags: link },
    { points: createRamp(-1), tags: { ...link, destination: NORTH_TOWN.name } },
    { points: createRamp(1).reverse(), tags: { ...link, destination } },
  ];
}

/** Ends the roads that meet at `center` on a counterclockwise ring, and returns the ring. */
function insertRoundabout(roads: SampleFeature[], center: Point): SampleFeature {
  const getRingPoint = (angle: number): Point => movePoint(center, angle, ROUNDABOUT_RADIUS_M);
  const isOutside = (point: Point): boolean => getDistance(center, point) > ROUNDABOUT_RADIUS_M + 8;
  const ring = createRing(24, getRingPoint);
  for (const road of roads) {
    const startsHere = !isOutside(road.points[0]);
    if (!startsHere && isOutside(road.points[road.points.length - 1])) continue;
    const points = road.points.filter(isOutside);
    const approach = points[startsHere ? 0 : points.length - 1];
    const entry = ring[findNearestIndex(ring, approach)];
    road.points = startsHere ? [entry, ...points] : [...points, entry];
  }
  return { points: ring, tags: { highway: 'primary', junction: 'roundabout', maxspeed: '30' } };
}

export function createMainRoads(random: Random): MainRoads {
  const coastRoads = createCoastRoads(random);
  const coastLoop = coastRoads.flatMap((road) => road.points.slice(0, -1));
  const pass = createPass(random);
  const harborAvenue = createWindingCurve(random, [WEST_TOWN.center, WEST_JUNCTION], 70, 330);
  const motorway = createCurve([
    WEST_JUNCTION,
    { x: -6600, y: -2900 },
    { x: -3800, y: 0 },
    { x: -900, y: -1900 },
    INTERCHANGE,
    { x: 3300, y: -1900 },
    { x: 5600, y: -100 },
    EAST_JUNCTION,
  ]);
  const passFoot = pass[findNearestIndex(pass, { x: 1900, y: 200 })];
  const createSecondaryRoad = (name: string, ref: string, controls: Point[]): SampleFeature => ({
    points: createWindingCurve(random, controls, 120, 380),
    tags: { highway: 'secondary', name, ref, maxspeed: '70' },
  });

  const roads = [
    ...coastRoads,
    {
      points: pass,
      tags: { highway: 'secondary', name: 'Raven Pass Road', ref: 'B3', maxspeed: '60' },
    },
    {
      points: harborAvenue,
      tags: { highway: 'primary', name: 'Harbor Avenue', ref: 'A4', maxspeed: '50' },
    },
    {
      points: createWindingCurve(random, [EAST_TOWN.center, EAST_JUNCTION], 70, 330),
      tags: { highway: 'primary', name: 'Lighthouse Avenue', ref: 'A5', maxspeed: '50' },
    },
    createSecondaryRoad('Aver Valley Road', 'B6', [
      WEST_JUNCTION,
      movePoint(WEST_JUNCTION, 1.4, 1500),
      VALLEY_VILLAGE.center,
    ]),
    createSecondaryRoad('Elmsford Road', 'B6', [
      VALLEY_VILLAGE.center,
      { x: -1500, y: 1300 },
      passFoot,
    ]),
    ...createCarriageway(motorway, pass, EAST_TOWN.name),
    ...createCarriageway([...motorway].reverse(), pass, WEST_TOWN.name),
  ];
  const roundabouts = ROUNDABOUT_CENTERS.map((center) => insertRoundabout(roads, center));
  return {
    roads: [...roads, ...roundabouts],
    coastLoop: [...coastLoop, coastLoop[0]],
    pass,
    harborAvenue,
  };
}

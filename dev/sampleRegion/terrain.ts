import type { OsmTags } from '../../scripts/regionBuilder/osm';
import {
  createNoise,
  createPointIndex,
  createRandom,
  createRing,
  createWindingCurve,
  getAngle,
  getDistance,
  movePoint,
  type Point,
  type Random,
} from './geometry';

/** A way, or a node if it has one point. Features that share a `Point` object share a node. */
export interface SampleFeature {
  points: Point[];
  tags: OsmTags;
}

export interface Settlement {
  name: string;
  center: Point;
  radiusM: number;
  isTown: boolean;
}

const ORIGIN: Point = { x: 0, y: 0 };
const SUMMIT: Point = { x: 1200, y: 3200 };
const COAST_ROAD_INSET_M = 850;

const shapeRandom = createRandom(20_240_503);
const getShoreNoise = createNoise(shapeRandom, [9, 14, 23, 37, 61, 97, 163, 271]);

/** The island's radius without coves and headlands. */
function getSmoothRadiusM(angle: number): number {
  const ellipseM = 1 / Math.hypot(Math.cos(angle) / 12_200, Math.sin(angle) / 8000);
  return ellipseM * (1 + 0.1 * Math.sin(3 * angle + 4.2) + 0.05 * Math.sin(5 * angle + 1));
}

function getShoreRadiusM(angle: number): number {
  return getSmoothRadiusM(angle) + 480 * getShoreNoise(angle);
}

export function getCoastRoadPoint(angleDeg: number): Point {
  const angle = (angleDeg * Math.PI) / 180;
  return movePoint(ORIGIN, angle, getSmoothRadiusM(angle) - COAST_ROAD_INSET_M);
}

function getShoreDistanceM(point: Point): number {
  return getShoreRadiusM(getAngle(ORIGIN, point)) - getDistance(ORIGIN, point);
}

export function getElevationM(point: Point): number {
  const mountainM = 940 * Math.exp(-((getDistance(point, SUMMIT) / 2300) ** 2));
  const hillsM = 14 * Math.sin(point.x / 610) * Math.cos(point.y / 830);
  return 18 + getShoreDistanceM(point) * 0.025 + mountainM + hillsM;
}

function createCoastSettlement(
  name: string,
  angleDeg: number,
  radiusM: number,
): Settlement & { angleDeg: number } {
  return { name, angleDeg, center: getCoastRoadPoint(angleDeg), radiusM, isTown: radiusM > 600 };
}

export const WEST_TOWN = createCoastSettlement('Port Averly', 197, 1500);
export const SOUTH_VILLAGE = createCoastSettlement('Saltmere', 282, 450);
export const EAST_TOWN = createCoastSettlement('Kestrel Bay', 346, 1150);
export const NORTH_TOWN = createCoastSettlement('Norhaven', 440, 950);

/** In counterclockwise order, by increasing `angleDeg`. */
export const COAST_SETTLEMENTS = [
  WEST_TOWN,
  createCoastSettlement('Gullwick', 235, 380),
  SOUTH_VILLAGE,
  EAST_TOWN,
  createCoastSettlement('Tarn Head', 392, 350),
  NORTH_TOWN,
  createCoastSettlement('Wrenby', 505, 400),
];
export const VALLEY_VILLAGE = {
  name: 'Elmsford',
  center: { x: -4800, y: 900 },
  radiusM: 480,
  isTown: false,
};
export const SETTLEMENTS: Settlement[] = [...COAST_SETTLEMENTS, VALLEY_VILLAGE];

export function findSettlement(point: Point): Settlement | undefined {
  return SETTLEMENTS.find(({ center, radiusM }) => {
    const angle = getAngle(center, point);
    const outline = 0.9 + 0.16 * Math.sin(3 * angle + radiusM) + 0.08 * Math.sin(7 * angle);
    return getDistance(center, point) < radiusM * outline;
  });
}

export interface Terrain {
  features: SampleFeature[];
  /** False in the sea, a lake or a park. */
  isOpenLand(point: Point): boolean;
  isNearRiver(point: Point): boolean;
}

/** An irregular area around `center`, cut back to where `isAllowed` holds. */
function createPatch(
  random: Random,
  center: Point,
  radiusM: number,
  isAllowed: (point: Point) => boolean = () => true,
): Point[] {
  const getNoise = createNoise(random, [2, 3, 5, 8, 13, 21, 34]);
  return createRing(Math.min(160, Math.round(radiusM / 4)), (angle) => {
    const maxDistanceM = radiusM * (1 + 0.55 * getNoise(angle));
    let distanceM = 10;
    while (distanceM < maxDistanceM && isAllowed(movePoint(center, angle, distanceM + 20)))
      distanceM += 10;
    return movePoint(center, angle, distanceM);
  });
}

function createWoods(random: Random): SampleFeature[] {
  const isWild = (point: Point): boolean =>
    getShoreDistanceM(point) > 90 && !findSettlement(point) && getDistance(point, SUMMIT) > 900;
  return Array.from({ length: 900 }, () => ({
    x: random.getNumber(-13_000, 13_000),
    y: random.getNumber(-9000, 9000),
  }))
    .filter(isWild)
    .map((center) => ({
      points: createPatch(random, center, 90 + 750 * random.getNumber(0, 1) ** 4, isWild),
      tags: { natural: 'wood' },
    }));
}

export function createTerrain(random: Random): Terrain {
  const port = WEST_TOWN.center;
  const lake = { x: -1700, y: 3300 };
  const riverControls = [
    lake,
    { x: -4700, y: 1500 },
    { x: -7400, y: 300 },
    { x: port.x + 1500, y: port.y + 1000 },
    { x: port.x + 620, y: port.y + 330 },
    { x: port.x, y: port.y + 170 },
    { x: port.x - 1700, y: port.y - 100 },
  ];
  const river = createWindingCurve(random, riverControls, 85, 190).filter(
    (point) => getShoreDistanceM(point) > -40,
  );
  const riverIndex = createPointIndex();
  riverIndex.addPoints(river);

  const areas = [
    { center: lake, radiusM: 430, tags: { natural: 'water', name: 'Mirror Tarn' } },
    { center: { x: 6200, y: 1500 }, radiusM: 520, tags: { natural: 'water', name: 'Heron Water' } },
    ...[
      { name: 'Admiral Gardens', town: WEST_TOWN, angle: -0.6 },
      { name: 'Riverside Park', town: WEST_TOWN, angle: 1.5 },
      { name: 'Lantern Green', town: EAST_TOWN, angle: 2.1 },
      { name: 'Beacon Park', town: NORTH_TOWN, angle: -0.9 },
    ].map(({ name, town, angle }) => ({
      center: movePoint(town.center, angle, town.radiusM * 0.42),
      radiusM: 115,
      tags: { leisure: 'park', name },
    })),
  ];

  return {
    features: [
      {
        points: createRing(2400, (angle) => movePoint(ORIGIN, angle, getShoreRadiusM(angle))),
        tags: { natural: 'coastline' },
      },
      { points: river, tags: { waterway: 'river', name: 'River Aver' } },
      ...areas.map(({ center, radiusM, tags }) => ({
        points: createPatch(random, center, radiusM),
        tags,
      })),
      ...createWoods(random),
      ...SETTLEMENTS.map(({ name, center, isTown }) => ({
        points: [movePoint(center, getAngle(center, ORIGIN) - 0.9, 260)],
        tags: { place: isTown ? 'town' : 'village', name },
      })),
    ],
    isOpenLand: (point) =>
      getShoreDistanceM(point) > 45 &&
      areas.every(({ center, radiusM }) => getDistance(center, point) > radiusM * 1.25),
    isNearRiver: (point) => riverIndex.findNearestPoint(point, 30) !== undefined,
  };
}

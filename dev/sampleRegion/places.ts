import type { OsmTags } from '../../scripts/regionBuilder/osm';
import {
  createPointIndex,
  getDistance,
  getLineAngle,
  getSidePoint,
  movePoint,
  type Point,
  type Random,
} from './geometry';
import { createNameSequence } from './names';
import { findSettlement, type SampleFeature, type Terrain } from './terrain';

const ROAD_CLEARANCE_M = 12;
const REST_AREA_INTERVAL = 150;

const PLACE_KINDS: { count: number; tags: OsmTags; suffixes: string[] }[] = [
  { count: 22, tags: { amenity: 'charging_station' }, suffixes: ['Charge Point', 'Fast Charging'] },
  {
    count: 14,
    tags: { amenity: 'fuel' },
    suffixes: ['Filling Station', 'Fuel', 'Service Station'],
  },
  {
    count: 40,
    tags: { amenity: 'parking' },
    suffixes: ['Parking', 'Yard Parking', 'Square Garage'],
  },
  {
    count: 45,
    tags: { amenity: 'restaurant' },
    suffixes: ['Kitchen', 'Grill', 'Bistro', 'Oyster Bar'],
  },
  { count: 30, tags: { amenity: 'cafe' }, suffixes: ['Café', 'Coffee House', 'Tea Room'] },
  { count: 12, tags: { amenity: 'fast_food' }, suffixes: ['Fish Bar', 'Pizza'] },
  { count: 20, tags: { tourism: 'hotel' }, suffixes: ['Hotel', 'Inn', 'Guest House'] },
  { count: 18, tags: { shop: 'supermarket' }, suffixes: ['Grocers', 'Stores'] },
  { count: 8, tags: { amenity: 'pharmacy' }, suffixes: ['Pharmacy'] },
  { count: 6, tags: { tourism: 'museum' }, suffixes: ['Museum', 'Gallery'] },
  { count: 2, tags: { amenity: 'hospital' }, suffixes: ['Hospital'] },
];

interface Lot {
  center: Point;
  outline: Point[];
  address: OsmTags;
}

/** A building lot beside `road`, larger toward the center of its settlement. Null outside one. */
function createLot(random: Random, road: SampleFeature, index: number, side: number): Lot | null {
  const settlement = findSettlement(road.points[index]);
  if (!settlement || !road.tags.name) return null;
  const centrality = 1 - getDistance(settlement.center, road.points[index]) / settlement.radiusM;
  if (random.getNumber(0, 1) > 0.5 + centrality) return null;

  const widthM = random.getNumber(11, 16) + 12 * centrality;
  const depthM = random.getNumber(9, 16) + random.getNumber(6, 26) * centrality;
  const center = getSidePoint(road.points, index, side * (ROAD_CLEARANCE_M + depthM / 2));
  const angle = getLineAngle(road.points, index);
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([along, across]) =>
    movePoint(
      movePoint(center, angle, (along * widthM) / 2),
      angle + Math.PI / 2,
      (across * depthM) / 2,
    ),
  );
  const address = {
    'addr:housenumber': String(2 * (index % 100) + (side > 0 ? 1 : 2)),
    'addr:street': road.tags.name,
    'addr:city': settlement.name,
  };
  return { center, outline: [...corners, corners[0]], address };
}

function createRestAreas(roads: SampleFeature[]): SampleFeature[] {
  const getName = createNameSequence(['Rest Area', 'View Rest Area']);
  return roads
    .filter(({ tags }) => tags.ref && !tags.oneway)
    .flatMap(({ points }) =>
      points.flatMap((_, index) =>
        index % REST_AREA_INTERVAL === 90 ? [getSidePoint(points, index, -20)] : [],
      ),
    )
    .map((point) => ({ points: [point], tags: { highway: 'rest_area', name: getName() } }));
}

/** Buildings along the streets, the businesses in them, and rest areas along the main roads. */
export function createPlaces(
  random: Random,
  terrain: Terrain,
  roads: SampleFeature[],
): SampleFeature[] {
  const roadIndex = createPointIndex();
  roads.forEach((road) => roadIndex.addPoints(road.points));
  const isBuildable = (point: Point): boolean =>
    terrain.isOpenLand(point) &&
    !terrain.isNearRiver(point) &&
    !roadIndex.findNearestPoint(point, ROAD_CLEARANCE_M - 1);

  const lots = roads
    .flatMap((road) =>
      road.points.flatMap((_, index) =>
        [1, -1].map((side) => createLot(random, road, index, side)),
      ),
    )
    .filter((lot): lot is Lot => !!lot && [lot.center, ...lot.outline].every(isBuildable));

  const buildings = lots.map(({ outline, address }, index) => ({
    points: outline,
    tags: { building: 'yes', ...(index % 12 === 0 && address) },
  }));
  const businesses = PLACE_KINDS.flatMap(({ count, tags, suffixes }) => {
    const getName = createNameSequence(suffixes);
    return Array.from({ length: count }, () => {
      const { center, address } = random.pickItem(lots);
      return { points: [{ ...center }], tags: { ...tags, ...address, name: getName() } };
    });
  });
  return [...buildings, ...businesses, ...createRestAreas(roads)];
}

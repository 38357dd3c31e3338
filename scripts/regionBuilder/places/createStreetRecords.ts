import { splitQuery } from '../../../src/services/places/searchWords';
import type { LatLon } from '../../../src/types/geo';
import { getBounds, getDistanceM } from '../../../src/utils/geo';
import { STREET_PROMINENCE } from './classifyPlace';
import type { Geocoder } from './createGeocoder';
import { findMinimum } from './createSpatialIndex';
import { getSearchNames, groupItems, type PlaceRecord } from './placeRecord';
import type { AddressFeature, PlaceFeatures } from './readPlaceFeatures';

/** Parts of a street that are closer than this are one result, even across localities. */
const MERGE_DISTANCE_M = 800;

/** Further apart than this, parts with the same name and no locality are different streets. */
const RURAL_CELL_DEG = 0.1;

/** The midpoint of a way, or the position of an address, that bears a street's name. */
interface StreetPoint extends LatLon {
  name: string;
  searchNames: string[];
  address?: AddressFeature;
}

interface StreetPart {
  center: StreetPoint;
  points: StreetPoint[];
}

/** The point nearest the middle of `points`, on the road itself where there is one. */
function selectCenter(points: StreetPoint[]): StreetPoint {
  const roadPoints = points.filter(({ address }) => !address);
  const candidates = roadPoints.length > 0 ? roadPoints : points;
  const { south, west, north, east } = getBounds(candidates);
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return findMinimum(candidates, (point) => getDistanceM(point, middle)) ?? points[0];
}

/** Splits the points of one street name by locality. */
function splitStreet(points: StreetPoint[], geocoder: Geocoder): StreetPart[] {
  const groups = groupItems(
    points,
    (point) =>
      geocoder.findLocality(point).name ??
      `${Math.floor(point.lat / RURAL_CELL_DEG)} ${Math.floor(point.lon / RURAL_CELL_DEG)}`,
  );
  const parts: StreetPart[] = [];
  for (const group of [...groups.values()].sort((first, second) => second.length - first.length)) {
    const center = selectCenter(group);
    const nearPart = findMinimum(
      parts,
      (part) => getDistanceM(part.center, center),
      MERGE_DISTANCE_M,
    );
    if (nearPart) nearPart.points = nearPart.points.concat(group);
    else parts.push({ center, points: group });
  }
  return parts;
}

function createStreetRecord({ points }: StreetPart, geocoder: Geocoder): PlaceRecord {
  const { name, lat, lon } = selectCenter(points);
  const locality = geocoder.findLocality({ lat, lon });
  const houses = points.flatMap(({ address }) => address ?? []);
  const contextTexts = new Set([locality, ...houses].map(({ contextText }) => contextText));
  return {
    name,
    // A name that only addresses bear, often a misspelling, is no result without a house number.
    category: houses.length === points.length ? 'address' : 'street',
    address: locality.name,
    lat,
    lon,
    prominence: STREET_PROMINENCE,
    searchNames: [...new Set([name, ...points.flatMap(({ searchNames }) => searchNames)])],
    keywords: '',
    contextText: [...contextTexts].join(' '),
    houses,
  };
}

/** One record per street and locality, with its house numbers. */
export function createStreetRecords(
  { streetWays, addresses }: PlaceFeatures,
  geocoder: Geocoder,
): PlaceRecord[] {
  const wayPoints = streetWays.map(({ name, tags, points }) => ({
    ...points[Math.floor(points.length / 2)],
    name,
    searchNames: getSearchNames(tags, ['ref']),
  }));
  const addressPoints = addresses.map((address) => {
    const { streetName, lat, lon } = address;
    return { lat, lon, name: streetName, searchNames: [], address };
  });
  const pointsByName = groupItems<StreetPoint>([...wayPoints, ...addressPoints], ({ name }) =>
    splitQuery(name).join(' '),
  );
  return [...pointsByName.values()]
    .flatMap((points) => splitStreet(points, geocoder))
    .map((part) => createStreetRecord(part, geocoder));
}

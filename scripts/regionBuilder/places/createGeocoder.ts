import CheapRuler from 'cheap-ruler';

import type { LatLon } from '../../../src/types/geo';
import { getBounds, getDistanceM } from '../../../src/utils/geo';
import { createSpatialIndex, findMinimum } from './createSpatialIndex';
import type { PlaceFeature, PlaceFeatures, StreetWay } from './readPlaceFeatures';

const MAX_STREET_DISTANCE_M = 250;

/** How far each type of locality typically extends. Extracts often lack whole boundaries. */
const RADIUS_M_BY_PLACE_TYPE: Record<string, number | undefined> = {
  city: 10_000,
  town: 4000,
  village: 2000,
  suburb: 2000,
  hamlet: 700,
};
/** Beyond this multiple of its radius, a position does not belong to a locality. */
const MAX_RADIUS_RATIO = 2.5;

export interface Locality {
  /** The most specific name: a suburb, village, town or city. */
  name: string | null;
  /** That name and those of the town and city around it, which also find a place. */
  contextText: string;
}

export interface Geocoder {
  findLocality(position: LatLon): Locality;
  /** The name of the city or town that a smaller locality belongs to. */
  findParentName(locality: PlaceFeature): string | null;
  findStreetName(position: LatLon): string | null;
}

function getRadiusM({ tags }: PlaceFeature): number {
  return RADIUS_M_BY_PLACE_TYPE[tags.place ?? ''] ?? 0;
}

function getDistanceToWayM({ points }: StreetWay, position: LatLon, ruler: CheapRuler): number {
  let minDistanceM = Infinity;
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1], points[index]];
    const distanceM = ruler.pointToSegmentDistance(
      [position.lon, position.lat],
      [from.lon, from.lat],
      [to.lon, to.lat],
    );
    minDistanceM = Math.min(minDistanceM, distanceM);
  }
  return minDistanceM;
}

/** Names the surroundings of a position. */
export function createGeocoder({ places, streetWays }: PlaceFeatures): Geocoder {
  const localities = places.filter((place) => place.kind.category === 'town' && getRadiusM(place));
  const findLocalities = createSpatialIndex(localities, (locality) => {
    const [west, south, east, north] = new CheapRuler(locality.lat, 'meters').bufferPoint(
      [locality.lon, locality.lat],
      getRadiusM(locality) * MAX_RADIUS_RATIO,
    );
    return { west, south, east, north };
  });
  const findStreetWays = createSpatialIndex(streetWays, ({ points }) => getBounds(points));

  /** The locality of one of `types` whose radius `position` lies deepest within. */
  function selectLocality(
    candidates: PlaceFeature[],
    position: LatLon,
    types: string[],
    maxRadiusRatio = MAX_RADIUS_RATIO,
  ): string | null {
    const locality = findMinimum(
      candidates.filter(({ tags }) => types.includes(tags.place ?? '')),
      (candidate) => getDistanceM(position, candidate) / getRadiusM(candidate),
      maxRadiusRatio,
    );
    return locality?.tags.name ?? null;
  }

  return {
    findLocality(position) {
      const candidates = findLocalities(position, 0);
      const city = selectLocality(candidates, position, ['city']);
      const town = selectLocality(candidates, position, ['city', 'town']);
      const settlement = selectLocality(candidates, position, [
        'city',
        'town',
        'village',
        'hamlet',
      ]);
      // Within a city's radius, its districts and the towns and villages next to it take precedence.
      const name =
        selectLocality(candidates, position, ['suburb', 'village', 'town'], 0.6) ?? settlement;
      return { name, contextText: [name, town, city].join(' ') };
    },

    findParentName(locality) {
      if (['city', 'town'].includes(locality.tags.place ?? '')) return null;
      return selectLocality(findLocalities(locality, 0), locality, ['city', 'town']);
    },

    findStreetName(position) {
      const ruler = new CheapRuler(position.lat, 'meters');
      const streetWay = findMinimum(
        findStreetWays(position, MAX_STREET_DISTANCE_M),
        (way) => getDistanceToWayM(way, position, ruler),
        MAX_STREET_DISTANCE_M,
      );
      return streetWay?.name ?? null;
    },
  };
}

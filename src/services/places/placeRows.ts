import CheapRuler from 'cheap-ruler';

import { strings } from '../../i18n';
import type { LatLon } from '../../types/geo';
import type { Place, PlaceCategory } from '../../types/place';
import { MICRODEGREES_PER_DEGREE, toMicrodegrees } from './placeFormat';

/** Coordinates are in microdegrees. Only a place of one of the five categories can lack a name. */
export interface PlaceRow extends LatLon {
  name: string | null;
  category: Place['category'];
  address: string | null;
}

/** A plane around a search's center, in which SQL computes distances by arithmetic alone. */
export interface SearchOrigin extends LatLon {
  metersPerLatUnit: number;
  metersPerLonUnit: number;
}

/** All values are in microdegrees, like the tables. */
export function createSearchOrigin({ lat, lon }: LatLon): SearchOrigin {
  const ruler = new CheapRuler(lat, 'meters');
  const unitDeg = 1 / MICRODEGREES_PER_DEGREE;
  return {
    lat: toMicrodegrees(lat),
    lon: toMicrodegrees(lon),
    metersPerLatUnit: ruler.distance([0, 0], [0, unitDeg]),
    metersPerLonUnit: ruler.distance([0, 0], [unitDeg, 0]),
  };
}

/** The squared distance in meters of the row of table `place` from `origin`. */
export function getSquaredDistanceSql(origin: SearchOrigin): string {
  const northM = `((place.lat - (${origin.lat})) * ${origin.metersPerLatUnit})`;
  const eastM = `((place.lon - (${origin.lon})) * ${origin.metersPerLonUnit})`;
  return `(${northM} * ${northM} + ${eastM} * ${eastM})`;
}

export function toPlace({ name, category, address, lat, lon }: PlaceRow): Place {
  return {
    id: `${lat},${lon},${category ?? 'other'},${name ?? ''}`,
    name: name ?? strings.common.categories[category as PlaceCategory],
    category,
    lat: lat / MICRODEGREES_PER_DEGREE,
    lon: lon / MICRODEGREES_PER_DEGREE,
    address,
  };
}

import CheapRuler from 'cheap-ruler';

import { splitQuery } from '../../src/services/places/searchWords';
import { sortByDistance } from '../../src/services/places/sortByDistance';
import type { LatLon } from '../../src/types/geo';
import type { Place, PlaceCategory, PlaceSearch } from '../../src/types/place';
import { ProviderError, type ProviderErrorCode } from '../../src/types/providerError';
import { getDistanceM } from '../../src/utils/geo';

type FixedPlace = [
  name: string,
  category: Place['category'],
  address: string | null,
  distanceM: number,
  bearingDeg: number,
];

const FIXED_PLACES: FixedPlace[] = [
  ['Voltway Charging', 'evCharging', 'Harbour Road, Eastmere', 450, 40],
  ['Market Square Chargers', 'evCharging', 'Market Square, Eastmere', 1200, 200],
  ['Ridgeway Supercharge', 'evCharging', 'Ridgeway, Northcote', 3800, 330],
  ['Harbour Fuel', 'fuel', '2 Harbour Road, Eastmere', 800, 95],
  ['Northcote Service Station', 'fuel', 'Mill Lane, Northcote', 4200, 350],
  ['Station Car Park', 'parking', 'Station Road, Eastmere', 300, 260],
  ['Beach Parking', 'parking', 'Shore Drive, Eastmere', 2100, 140],
  ['Café Marina', 'food', '14 Harbour Road, Eastmere', 600, 70],
  ['The Old Mill Inn', 'food', 'Mill Lane, Northcote', 3400, 10],
  ['Pine Ridge Rest Area', 'restArea', 'Coast Road', 4600, 290],
  ['Harbour Road', 'street', 'Eastmere', 700, 60],
  ['Northcote', 'town', null, 4000, 345],
  ['Lighthouse Museum', null, 'Cape Road, Westhaven', 12_000, 250],
];

function createPlaces(center: LatLon): Place[] {
  const ruler = new CheapRuler(center.lat, 'meters');
  return FIXED_PLACES.map(([name, category, address, distanceM, bearingDeg], index) => {
    const [lon, lat] = ruler.destination([center.lon, center.lat], distanceM, bearingDeg);
    return { id: `fake-place-${index}`, name, category, address, lat, lon };
  });
}

/** The same places around whichever center is given. */
export class FakePlaceSearch implements PlaceSearch {
  /** With `hang`, a request never settles. */
  failure: ProviderErrorCode | 'hang' | null = null;
  requestCount = 0;

  searchPlaces(query: string, center: LatLon): Promise<Place[]> {
    const prefixes = splitQuery(query);
    return this.respond(center, ({ name }) => {
      const words = splitQuery(name);
      const isMatch = prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
      return prefixes.length > 0 && isMatch;
    });
  }

  findNearbyPlaces(category: PlaceCategory, center: LatLon, radiusM: number): Promise<Place[]> {
    return this.respond(
      center,
      (place) => place.category === category && getDistanceM(center, place) <= radiusM,
    );
  }

  private async respond(center: LatLon, isMatch: (place: Place) => boolean): Promise<Place[]> {
    this.requestCount += 1;
    if (this.failure === 'hang') return new Promise(() => {});
    if (this.failure) throw new ProviderError(this.failure, `simulated failure: ${this.failure}`);
    return sortByDistance(createPlaces(center).filter(isMatch), center);
  }
}

import type { LatLon } from '../../types/geo';
import {
  MAX_NEARBY_RESULT_COUNT,
  MAX_TEXT_RESULT_COUNT,
  type Place,
  type PlaceSearch,
} from '../../types/place';
import { ProviderError } from '../../types/providerError';
import type { RegionDatabase, RegionLookup } from '../../types/region';
import { getDistanceM } from '../../utils/geo';
import { createSearchOrigin, toPlace } from './placeRows';
import { listQueryVariants } from './searchWords';
import { selectMatchingRows, sortByCost } from './selectMatchingRows';
import { selectNearbyRows } from './selectNearbyRows';
import { sortByDistance } from './sortByDistance';
import { MATCH_FACTORS, type RankedRow } from './textQueries';

/** Overlapping regions of different dates can position the same place slightly differently. */
const SAME_PLACE_DISTANCE_M = 25;

/** A street is stored once per locality that it runs through. */
const SAME_STREET_DISTANCE_M = 1500;

const MAX_PARTIAL_MATCH_RATIO = 4;

function removeDuplicates(places: Place[]): Place[] {
  const uniquePlaces: Place[] = [];
  for (const place of places) {
    const isDuplicate = uniquePlaces.some(
      (other) => other.name === place.name && getDistanceM(other, place) < SAME_PLACE_DISTANCE_M,
    );
    if (!isDuplicate) uniquePlaces.push(place);
  }
  return uniquePlaces;
}

/**
 * Results are listed by distance, so near partial matches would precede a far better one. Drops
 * those that rank far behind the best full match. `rows` are sorted by cost.
 */
function removeWeakMatches(rows: RankedRow[]): RankedRow[] {
  const isFullMatch = ({ factor }: RankedRow): boolean => factor <= MATCH_FACTORS.wordPrefixes;
  const maxCost = (rows.find(isFullMatch)?.cost ?? Infinity) * MAX_PARTIAL_MATCH_RATIO ** 2;
  return rows.filter((row) => isFullMatch(row) || row.cost <= maxCost);
}

/** A street stands in for an unmapped house number, unless another part of it has that house. */
function removeSupersededStreets(rows: RankedRow[]): RankedRow[] {
  const houses = rows
    .filter(({ category, factor }) => category === 'address' && factor === MATCH_FACTORS.exact)
    .map(toPlace);
  const hasHouse = (street: Place): boolean =>
    houses.some(
      (house) =>
        house.name.endsWith(` ${street.name}`) &&
        getDistanceM(house, street) < SAME_STREET_DISTANCE_M,
    );
  return rows.filter((row) => row.factor !== MATCH_FACTORS.streetOnly || !hasHouse(toPlace(row)));
}

export function createRegionPlaceSearch({ regions }: { regions: RegionLookup }): PlaceSearch {
  function getDatabases(center: LatLon): RegionDatabase[] {
    const databases = regions.findRegions(center).map(({ database }) => database);
    if (databases.length > 0) return databases;
    throw new ProviderError('outsideRegions', `no region covers ${center.lat}, ${center.lon}`);
  }

  return {
    async searchPlaces(query, center) {
      const databases = getDatabases(center);
      const origin = createSearchOrigin(center);
      for (const words of listQueryVariants(query)) {
        const rows = databases.flatMap((database) => selectMatchingRows(database, words, origin));
        if (rows.length === 0) continue;
        const bestRows = removeSupersededStreets(removeWeakMatches(sortByCost(rows)));
        const places = removeDuplicates(bestRows.map(toPlace));
        return sortByDistance(places.slice(0, MAX_TEXT_RESULT_COUNT), center);
      }
      return [];
    },

    async findNearbyPlaces(category, center, radiusM) {
      const origin = createSearchOrigin(center);
      const places = getDatabases(center)
        .flatMap((database) => selectNearbyRows(database, category, origin, radiusM))
        .map(toPlace)
        .filter((place) => getDistanceM(center, place) <= radiusM);
      return sortByDistance(removeDuplicates(places), center).slice(0, MAX_NEARBY_RESULT_COUNT);
    },
  };
}

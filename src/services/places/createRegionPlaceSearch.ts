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
import { splitQuery } from './searchWords';
import { selectMatchingRows, sortByCost } from './selectMatchingRows';
import { selectNearbyRows } from './selectNearbyRows';
import { sortByDistance } from './sortByDistance';
import { MATCH_FACTORS, type RankedRow } from './textQueries';

/** Further words of a query are ignored. */
const MAX_QUERY_WORD_COUNT = 12;

/** Overlapping regions of different dates can position the same place slightly differently. */
const SAME_PLACE_DISTANCE_M = 25;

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

export function createRegionPlaceSearch({ regions }: { regions: RegionLookup }): PlaceSearch {
  function getDatabases(center: LatLon): RegionDatabase[] {
    const databases = regions.findRegions(center).map(({ database }) => database);
    if (databases.length > 0) return databases;
    throw new ProviderError('outsideRegions', `no region covers ${center.lat}, ${center.lon}`);
  }

  return {
    async searchPlaces(query, center) {
      const databases = getDatabases(center);
      const words = splitQuery(query).slice(0, MAX_QUERY_WORD_COUNT);
      if (words.length === 0) return [];
      const origin = createSearchOrigin(center);
      const rows = databases.flatMap((database) => selectMatchingRows(database, words, origin));
      const bestPlaces = removeDuplicates(removeWeakMatches(sortByCost(rows)).map(toPlace));
      return sortByDistance(bestPlaces.slice(0, MAX_TEXT_RESULT_COUNT), center);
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

import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { LatLon } from '../../types/geo';
import { NEARBY_RADIUS_M, type Place, type PlaceSearch } from '../../types/place';
import { ProviderError } from '../../types/providerError';
import type { RecentSearch, SearchQuery, SearchService } from '../../types/search';
import { ProviderRequester } from '../../utils/providerRequest';
import { deleteRecentSearches, insertRecentSearch, selectRecentSearches } from './recentSearches';

type Dependencies = Pick<Adapters, 'clock' | 'createId' | 'database' | 'reportError'> & {
  placeSearch: PlaceSearch;
};

export function createSearchService({
  clock,
  createId,
  database,
  placeSearch,
  reportError,
}: Dependencies): SearchService {
  const store = createStore<{ recentSearches: RecentSearch[] }>(() => ({ recentSearches: [] }));
  const requester = new ProviderRequester(clock);

  /** A database error must not fail the search that caused the write. */
  function updateRecentSearches(writeChange?: () => void): void {
    try {
      writeChange?.();
      store.setState({ recentSearches: selectRecentSearches(database) });
    } catch (error) {
      reportError(error);
    }
  }

  function requestPlaces({ kind, query }: SearchQuery, center: LatLon): Promise<Place[]> {
    if (kind === 'text') return placeSearch.searchPlaces(query, center);
    return placeSearch.findNearbyPlaces(query, center, NEARBY_RADIUS_M);
  }

  return {
    store,
    loadRecentSearches: () => updateRecentSearches(),
    clearRecentSearches: () => updateRecentSearches(() => deleteRecentSearches(database)),

    addRecentSearch(search) {
      if (search.query.trim() === '') return;
      const createdAt = new Date(clock.getWallTimeMs()).toISOString();
      updateRecentSearches(() =>
        insertRecentSearch(database, { ...search, id: createId(), createdAt }),
      );
    },

    async runSearch(search, center) {
      try {
        const places = await requester.runRequest(() => requestPlaces(search, center));
        return { status: 'found', places };
      } catch (error) {
        if (error instanceof ProviderError) return { status: 'failed', cause: error.code };
        reportError(error);
        return { status: 'failed', cause: 'unexpected' };
      }
    },
  };
}

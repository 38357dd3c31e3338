import type { LatLon } from './geo';
import type { Place, PlaceCategory } from './place';
import type { ProviderErrorCode } from './providerError';
import type { ReadableStore } from './store';

export type SearchQuery =
  { kind: 'text'; query: string } | { kind: 'category'; query: PlaceCategory };

export type RecentSearch = SearchQuery & { id: string; createdAt: string };

export type SearchResult =
  | { status: 'found'; places: Place[] }
  | { status: 'failed'; cause: ProviderErrorCode | 'unexpected' };

export interface SearchService {
  /** Newest first, at most 20. */
  store: ReadableStore<{ recentSearches: RecentSearch[] }>;
  loadRecentSearches(): void;
  /** Never rejects. The phone and the car display each keep their own results. */
  runSearch(query: SearchQuery, center: LatLon): Promise<SearchResult>;
  /** Moves an equal search to the top instead of adding it twice. */
  addRecentSearch(query: SearchQuery): void;
  clearRecentSearches(): void;
}

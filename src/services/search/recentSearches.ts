import { desc, inArray } from 'drizzle-orm';

import type { AppDatabase } from '../../types/database';
import type { RecentSearch, SearchQuery } from '../../types/search';
import { recentSearches } from '../database/schema/searches';

const MAX_RECENT_SEARCH_COUNT = 20;

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function getSearchKey({ kind, query }: SearchQuery): string {
  return `${kind}:${collapseWhitespace(query).toLowerCase()}`;
}

/** Newest first. */
export function selectRecentSearches(database: AppDatabase): RecentSearch[] {
  const { id, kind, query, createdAt, sequence } = recentSearches;
  const rows = database
    .select({ id, kind, query, createdAt })
    .from(recentSearches)
    .orderBy(desc(sequence))
    .all();
  // The schema cannot express that a category row holds a category; insertRecentSearch ensures it.
  return rows as RecentSearch[];
}

/** Replaces an equal search, and evicts the oldest beyond the limit. */
export function insertRecentSearch(database: AppDatabase, search: RecentSearch): void {
  const storedSearches = selectRecentSearches(database);
  const keptSearches = storedSearches
    .filter((stored) => getSearchKey(stored) !== getSearchKey(search))
    .slice(0, MAX_RECENT_SEARCH_COUNT - 1);
  const evictedIds = storedSearches
    .filter((stored) => !keptSearches.includes(stored))
    .map(({ id }) => id);

  database.transaction((transaction) => {
    transaction.delete(recentSearches).where(inArray(recentSearches.id, evictedIds)).run();
    transaction
      .insert(recentSearches)
      .values({ ...search, query: collapseWhitespace(search.query) })
      .run();
  });
}

export function deleteRecentSearches(database: AppDatabase): void {
  database.delete(recentSearches).run();
}

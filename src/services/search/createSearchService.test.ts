import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createTestDatabase } from '../../../test/fakes/createTestDatabase';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakePlaceSearch } from '../../../test/fakes/FakePlaceSearch';
import { createSearchService } from './createSearchService';

const CENTER = { lat: 48, lon: 11 };
const FUEL = { kind: 'category', query: 'fuel' } as const;

async function createSubject() {
  let idCount = 0;
  const dependencies = {
    clock: new FakeClock(),
    createId: () => `id-${(idCount += 1)}`,
    database: await createTestDatabase(),
    placeSearch: new FakePlaceSearch(),
    reportError: vi.fn(),
  };
  const search = createSearchService(dependencies);
  return {
    ...dependencies,
    search,
    addTexts: (...queries: string[]) =>
      queries.forEach((query) => search.addRecentSearch({ kind: 'text', query })),
    getQueries: () => search.store.getState().recentSearches.map(({ query }) => query),
  };
}

describe('runSearch', () => {
  it('finds places by text', async () => {
    const { search } = await createSubject();

    const result = await search.runSearch({ kind: 'text', query: 'lighthouse' }, CENTER);

    expect(result).toMatchObject({ status: 'found', places: [{ name: 'Lighthouse Museum' }] });
  });

  it('searches a category within 5 km', async () => {
    const { search, placeSearch } = await createSubject();
    const findNearbyPlaces = vi.spyOn(placeSearch, 'findNearbyPlaces');

    await search.runSearch(FUEL, CENTER);

    expect(findNearbyPlaces).toHaveBeenCalledWith('fuel', CENTER, 5000);
  });

  it('times out after 10 s', async () => {
    const { search, placeSearch, clock } = await createSubject();
    placeSearch.failure = 'hang';

    const result = search.runSearch(FUEL, CENTER);
    await clock.advanceTime(10_000);

    expect(await result).toEqual({ status: 'failed', cause: 'timeout' });
  });

  it.each([
    [29_999, { status: 'failed', cause: 'rateLimited' }, 1],
    [30_000, { status: 'found' }, 2],
  ])('%i ms after a rate limit gives %o', async (delayMs, expectedResult, expectedRequestCount) => {
    const { search, placeSearch, clock } = await createSubject();
    placeSearch.failure = 'rateLimited';
    await search.runSearch(FUEL, CENTER);
    placeSearch.failure = null;
    await clock.advanceTime(delayMs);

    expect(await search.runSearch(FUEL, CENTER)).toMatchObject(expectedResult);
    expect(placeSearch.requestCount).toBe(expectedRequestCount);
  });

  it('reports an unexpected error instead of rejecting', async () => {
    const { search, placeSearch, reportError } = await createSubject();
    const error = new Error('disk I/O error');
    vi.spyOn(placeSearch, 'findNearbyPlaces').mockRejectedValue(error);

    expect(await search.runSearch(FUEL, CENTER)).toEqual({ status: 'failed', cause: 'unexpected' });
    expect(reportError).toHaveBeenCalledWith(error);
  });
});

describe('recent searches', () => {
  it('moves a repeated search to the top, ignoring case and spacing', async () => {
    const { addTexts, getQueries } = await createSubject();

    addTexts('old mill', 'harbour', ' Old  Mill ');

    expect(getQueries()).toEqual(['Old Mill', 'harbour']);
  });

  it('keeps a text and a category with the same query apart', async () => {
    const { search, addTexts, getQueries } = await createSubject();

    addTexts('fuel');
    search.addRecentSearch(FUEL);

    expect(getQueries()).toEqual(['fuel', 'fuel']);
  });

  it('keeps the newest 20', async () => {
    const { addTexts, getQueries } = await createSubject();
    const queries = Array.from({ length: 22 }, (_value, index) => `query ${index}`);

    addTexts(...queries);

    expect(getQueries()).toEqual(queries.slice(2).reverse());
  });

  it('keeps their order when the clock is set back', async () => {
    const { addTexts, getQueries, clock } = await createSubject();

    addTexts('first');
    clock.shiftWallTime(-86_400_000);
    addTexts('second');

    expect(getQueries()).toEqual(['second', 'first']);
  });

  it('ignores a blank query', async () => {
    const { addTexts, getQueries } = await createSubject();

    addTexts('  ');

    expect(getQueries()).toEqual([]);
  });

  it('loads them after a restart', async () => {
    const subject = await createSubject();
    subject.search.addRecentSearch(FUEL);

    const restarted = createSearchService(subject);
    restarted.loadRecentSearches();

    expect(restarted.store.getState().recentSearches).toMatchObject([FUEL]);
  });

  it('clears them', async () => {
    const { search, addTexts, getQueries } = await createSubject();
    addTexts('harbour');

    search.clearRecentSearches();

    expect(getQueries()).toEqual([]);
  });

  it('reports a failed write and keeps the list', async () => {
    const { database, addTexts, getQueries, reportError } = await createSubject();
    addTexts('harbour');
    database.run(sql`PRAGMA query_only = ON`);

    addTexts('mill');

    expect(getQueries()).toEqual(['harbour']);
    expect(reportError).toHaveBeenCalledOnce();
  });
});

import { useCallback, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { LibraryFilter, LibraryService, TripListItem } from '../types/library';
import { getTripStartMs } from '../utils/footageText';
import { useFormatter } from './useFormatter';
import { useLibraryQuery } from './useLibraryQuery';

const TRIPS_PER_PAGE = 10;

export interface TripRow extends TripListItem {
  /** Set on the first trip of each day. */
  dayTitle: string | null;
}

interface TripList {
  rows: TripRow[];
  filter: LibraryFilter;
  setFilter: (filter: LibraryFilter) => void;
  loadMore: () => void;
}

export function useTripList(): TripList {
  const { clock } = useServices();
  const formatter = useFormatter();
  const [query, setQuery] = useState({ filter: 'all' as LibraryFilter, tripLimit: TRIPS_PER_PAGE });
  const { items, hasMore } = useLibraryQuery(
    useCallback((library: LibraryService) => library.listTrips(query), [query]),
  );
  const nowMs = clock.getWallTimeMs();
  const days = items.map((item) => formatter.formatDay(getTripStartMs(item), nowMs));
  return {
    rows: items.map((item, index) => ({
      ...item,
      dayTitle: days[index] === days[index - 1] ? null : days[index],
    })),
    filter: query.filter,
    setFilter: (filter) => setQuery({ filter, tripLimit: TRIPS_PER_PAGE }),
    loadMore() {
      if (hasMore) setQuery({ ...query, tripLimit: query.tripLimit + TRIPS_PER_PAGE });
    },
  };
}

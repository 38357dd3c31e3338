import { useCallback, useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { LatLon } from '../types/geo';
import type { LibraryService, TripDetail } from '../types/library';
import { useLibraryQuery } from './useLibraryQuery';

/** Null when the trip does not exist or has no clips left. */
export function useTripDetail(tripId: string): TripDetail | null {
  return useLibraryQuery(
    useCallback((library: LibraryService) => library.getTripDetail(tripId), [tripId]),
  );
}

/** Reads the trace again only when the saved clips change, since a long trip has many samples. */
export function useTripTrace({ trip, clips }: TripDetail): LatLon[][] {
  const { library } = useServices();
  const savedCount = clips.filter((clip) => clip.state === 'saved').length;
  return useMemo(
    () => ({ savedCount, trace: library.getTripTrace(trip.id) }),
    [library, trip.id, savedCount],
  ).trace;
}

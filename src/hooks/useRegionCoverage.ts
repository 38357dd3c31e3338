import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

/** Whether a region covers the current position. */
export function useRegionCoverage(): 'inside' | 'outside' | 'unknown' {
  const { location, regions } = useServices();
  // Subscribing renders again, and so selects again, when a region is added or removed.
  useStore(regions.store);
  return useStore(location.store, ({ fix }) => {
    if (!fix) return 'unknown';
    return regions.findRegions(fix).length > 0 ? 'inside' : 'outside';
  });
}

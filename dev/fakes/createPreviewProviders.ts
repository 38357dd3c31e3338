import type { Providers } from '../../src/services/createServices';
import { FakeDirections } from '../../test/fakes/FakeDirections';
import { FakePlaceSearch } from '../../test/fakes/FakePlaceSearch';
import type { SimulatorStore } from '../simulator/simulatorStore';

const EMPTY_PROVIDERS: Providers = {
  directions: { getRoutes: async () => [] },
  placeSearch: { searchPlaces: async () => [], findNearbyPlaces: async () => [] },
};

/** Passes each request to the real providers or to the fakes, as the simulator says. */
export function createPreviewProviders(
  regionProviders: Providers,
  store: SimulatorStore,
): Providers {
  const fakes = { directions: new FakeDirections(), placeSearch: new FakePlaceSearch() };

  function selectProviders(): Providers {
    const { providers } = store.getState();
    if (providers === 'regions') return regionProviders;
    if (providers === 'noResults') return EMPTY_PROVIDERS;
    const failure = providers === 'fakes' ? null : providers;
    fakes.directions.failure = failure;
    fakes.placeSearch.failure = failure;
    return fakes;
  }

  return {
    directions: { getRoutes: (...request) => selectProviders().directions.getRoutes(...request) },
    placeSearch: {
      searchPlaces: (...request) => selectProviders().placeSearch.searchPlaces(...request),
      findNearbyPlaces: (...request) => selectProviders().placeSearch.findNearbyPlaces(...request),
    },
  };
}

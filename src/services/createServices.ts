import type { Adapters } from '../types/adapters';
import type { Clock } from '../types/device';
import type { Directions } from '../types/directions';
import type { PlaceSearch } from '../types/place';
import type { RegionLookup } from '../types/region';
import type { Services } from '../types/services';
import { createRegionDirections } from './directions/createRegionDirections';
import { createDriveService } from './drive/createDriveService';
import { createGuidanceService } from './guidance/createGuidanceService';
import { createLocationService } from './location/createLocationService';
import { createPermissionService } from './permissions/createPermissionService';
import { createRegionPlaceSearch } from './places/createRegionPlaceSearch';
import { createFootageServices } from './recording/createFootageServices';
import { createRegionService } from './regions/createRegionService';
import { createRoutePreviewService } from './routePreview/createRoutePreviewService';
import { createRouteServices } from './routes/createRouteServices';
import { createSearchService } from './search/createSearchService';
import { createSettingsService } from './settings/createSettingsService';
import { createStartupService } from './startup/createStartupService';
import { createVoiceService } from './voice/createVoiceService';

export interface Providers {
  directions: Directions;
  placeSearch: PlaceSearch;
}

export type CreateProviders = (dependencies: { regions: RegionLookup; clock: Clock }) => Providers;

/** Directions and place search over the region files on the phone. */
export const createRegionProviders: CreateProviders = (dependencies) => ({
  directions: createRegionDirections(dependencies),
  placeSearch: createRegionPlaceSearch(dependencies),
});

/** Wires every service, without touching stored data: `startup.startApp()` does that. */
export function createServices(adapters: Adapters, createProviders: CreateProviders): Services {
  const settings = createSettingsService(adapters);
  const permissions = createPermissionService(adapters);
  const location = createLocationService({ ...adapters, permissions });
  const voice = createVoiceService({ ...adapters, settings });
  const base = { ...adapters, settings, permissions, location, voice };

  const { recording, storage, library } = createFootageServices(base);
  const { routes, routeImport } = createRouteServices(base);

  const regions = createRegionService(base);
  const { directions, placeSearch } = createProviders({ regions, clock: adapters.clock });
  const search = createSearchService({ ...base, placeSearch });
  const routePreview = createRoutePreviewService({ ...base, directions });
  const guidance = createGuidanceService({ ...base, directions, routes });

  const drive = createDriveService({ ...base, guidance, recording, routePreview });
  const startup = createStartupService({
    ...base,
    guidance,
    recording,
    regions,
    routes,
    search,
    storage,
  });

  const { appVersion, clock, device, haptics, locale, reportError } = adapters;
  return {
    appVersion,
    clock,
    device,
    haptics,
    locale,
    reportError,
    drive,
    guidance,
    library,
    location,
    permissions,
    recording,
    regions,
    routeImport,
    routePreview,
    routes,
    search,
    settings,
    startup,
    storage,
  };
}

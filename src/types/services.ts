import type { Adapters } from './adapters';
import type { DriveService } from './drive';
import type { GuidanceService } from './guidance';
import type { LibraryService } from './library';
import type { LocationService } from './location';
import type { PermissionService } from './permissions';
import type { RecordingService } from './recording';
import type { RegionService } from './region';
import type { RouteService } from './route';
import type { RouteImportService } from './routeImport';
import type { RoutePreviewService } from './routePreview';
import type { SearchService } from './search';
import type { SettingsService } from './settings';
import type { StartupService } from './startup';
import type { StorageService } from './storage';

type ScreenAdapters = Pick<
  Adapters,
  'appVersion' | 'clock' | 'device' | 'haptics' | 'locale' | 'reportError'
>;

/** Everything that screens and the car display can use. */
export interface Services extends ScreenAdapters {
  drive: DriveService;
  guidance: GuidanceService;
  library: LibraryService;
  location: LocationService;
  permissions: PermissionService;
  recording: RecordingService;
  regions: RegionService;
  routeImport: RouteImportService;
  routePreview: RoutePreviewService;
  routes: RouteService;
  search: SearchService;
  settings: SettingsService;
  startup: StartupService;
  storage: StorageService;
}

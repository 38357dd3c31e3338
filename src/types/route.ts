import type { Bounds, LatLon } from './geo';
import type { ReadableStore } from './store';

export const MAX_ROUTE_NAME_LENGTH = 200;
export const MAX_DISPLAY_POINT_COUNT = 5000;

export interface RoutePoint extends LatLon {
  ele: number | null;
}

export interface RouteSummary {
  id: string;
  name: string;
  source: 'gpx' | 'tcx' | 'search';
  /** `route` is a GPX `rte`, whose points can be kilometres apart. */
  geometryKind: 'track' | 'route';
  pointCount: number;
  distanceM: number;
  bounds: Bounds;
  importedAt: string;
}

export interface Route extends RouteSummary {
  /** Every point, in order. The gap between two segments is not part of the route. */
  segments: RoutePoint[][];
}

export interface RouteListItem extends RouteSummary {
  /** Enough points for a thumbnail. */
  outline: LatLon[][];
  /** Null when the file has no elevations. */
  climbM: number | null;
  descentM: number | null;
}

export interface ElevationSample {
  distanceM: number;
  elevationM: number;
}

/** What a screen shows of a route. Its size does not depend on `pointCount`. */
export interface RouteDetail extends RouteListItem {
  /** At most 5,000 points. */
  displaySegments: RoutePoint[][];
  /** Empty when the file has no elevations. */
  elevationProfile: ElevationSample[];
  skippedPointCount: number;
}

export interface RouteService {
  /** Newest first. */
  store: ReadableStore<{ routes: RouteListItem[] }>;
  loadRoutes(): void;
  getRoute(routeId: string): Route | null;
  getRouteDetail(routeId: string): RouteDetail | null;
  /** Trims `name`. Throws when it is blank. */
  renameRoute(routeId: string, name: string): void;
  deleteRoute(routeId: string): void;
}

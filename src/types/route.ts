import type { Bounds, LatLon } from './geo';
import type { ReadableStore } from './store';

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

export interface RouteService {
  /** Newest first. */
  store: ReadableStore<{ routes: RouteSummary[] }>;
  loadRoutes(): void;
  getRoute(routeId: string): Route | null;
  renameRoute(routeId: string, name: string): void;
  deleteRoute(routeId: string): void;
}

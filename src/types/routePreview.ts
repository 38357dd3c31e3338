import type { DirectionsRoute } from './directions';
import type { Place } from './place';
import type { ReadableStore } from './store';

export type RoutePreviewStatus =
  | 'idle'
  | 'waitingForLocation'
  | 'loading'
  | 'ready'
  | 'noRoute'
  | 'locationDenied'
  | 'outsideRegions'
  | 'unreachable'
  | 'rateLimited'
  /** A timeout or an unexpected error. */
  | 'failed';

export interface RoutePreviewState {
  status: RoutePreviewStatus;
  /** Null only while idle. */
  destination: Place | null;
  routes: DirectionsRoute[];
  selectedIndex: number;
  /** Seconds until the automatic retry while rate limited. */
  retryInS: number | null;
}

/** One preview, shared by the phone and the car display. */
export interface RoutePreviewService {
  store: ReadableStore<RoutePreviewState>;
  /** Requests routes from the current position. A stale response never replaces a newer one. */
  openPreview(destination: Place): void;
  retryPreview(): void;
  selectRoute(index: number): void;
  closePreview(): void;
}

import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { Directions } from '../../types/directions';
import type { LocationFix } from '../../types/geo';
import type { LocationService } from '../../types/location';
import type { PermissionService } from '../../types/permissions';
import type { Place } from '../../types/place';
import { ProviderError } from '../../types/providerError';
import type { RoutePreviewService, RoutePreviewState } from '../../types/routePreview';
import { ProviderRequester } from '../../utils/providerRequest';
import { createOriginWaypoint, isFixCurrent } from '../navigation/fixQuality';

const IDLE_STATE: RoutePreviewState = {
  status: 'idle',
  destination: null,
  routes: [],
  selectedIndex: 0,
  retryInS: null,
};

interface Dependencies extends Pick<Adapters, 'clock' | 'device' | 'reportError'> {
  directions: Directions;
  location: Pick<LocationService, 'store'>;
  permissions: Pick<PermissionService, 'store'>;
}

export function createRoutePreviewService({
  clock,
  device,
  directions,
  location,
  permissions,
  reportError,
}: Dependencies): RoutePreviewService {
  const store = createStore<RoutePreviewState>(() => IDLE_STATE);
  /** Only the response to the request with this id is shown. */
  let latestRequestId = 0;
  /** Outlives the preview, so that choosing another destination does not end the backoff. */
  const requester = new ProviderRequester(clock);
  let cancelCountdown = (): void => {};

  function resetPreview(changes: Partial<RoutePreviewState>): void {
    latestRequestId += 1;
    cancelCountdown();
    store.setState({ ...IDLE_STATE, ...changes });
  }

  function showError(destination: Place, error: unknown): void {
    if (!(error instanceof ProviderError)) {
      reportError(error);
      return resetPreview({ status: 'failed', destination });
    }
    if (error.code === 'rateLimited') return openPreview(destination);
    resetPreview({ status: error.code === 'timeout' ? 'failed' : error.code, destination });
  }

  async function loadRoutes(origin: LocationFix, destination: Place): Promise<void> {
    resetPreview({ status: 'loading', destination });
    const requestId = latestRequestId;
    const waypoints = [
      createOriginWaypoint(origin),
      { lat: destination.lat, lon: destination.lon },
    ];
    try {
      const routes = await requester.runRequest(() => directions.getRoutes(waypoints));
      if (requestId !== latestRequestId) return;
      store.setState({ status: routes.length > 0 ? 'ready' : 'noRoute', routes });
    } catch (error) {
      if (requestId === latestRequestId) showError(destination, error);
    }
  }

  function showCountdown(destination: Place, backoffMs: number): void {
    resetPreview({ status: 'rateLimited', destination, retryInS: Math.ceil(backoffMs / 1000) });
    cancelCountdown = clock.startTimer(retryPreview, Math.min(backoffMs, 1000));
  }

  function openPreview(destination: Place): void {
    const { fix } = location.store.getState();
    const backoffMs = requester.remainingBackoffMs;
    if (permissions.store.getState().location !== 'granted') {
      return resetPreview({ status: 'locationDenied', destination });
    }
    if (backoffMs > 0) return showCountdown(destination, backoffMs);
    if (!isFixCurrent(fix, clock)) {
      return resetPreview({ status: 'waitingForLocation', destination });
    }
    void loadRoutes(fix, destination);
  }

  function retryPreview(): void {
    const { destination } = store.getState();
    if (destination) openPreview(destination);
  }

  location.store.subscribe(() => {
    if (store.getState().status === 'waitingForLocation') retryPreview();
  });
  permissions.store.subscribe((state, previous) => {
    if (state.location !== previous.location) retryPreview();
  });
  device.subscribe((state, previous) => {
    const hasReconnected = state.isOnline && !previous.isOnline;
    if (hasReconnected && store.getState().status === 'unreachable') retryPreview();
  });

  return {
    store,
    openPreview,
    retryPreview,
    selectRoute(index) {
      if (store.getState().routes[index]) store.setState({ selectedIndex: index });
    },
    closePreview: () => resetPreview({}),
  };
}

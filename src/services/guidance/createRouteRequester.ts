import type { Adapters } from '../../types/adapters';
import type { Directions, DirectionsRoute, Waypoint } from '../../types/directions';
import { ProviderError } from '../../types/providerError';
import { ProviderRequester } from '../../utils/providerRequest';

interface Dependencies extends Pick<Adapters, 'clock' | 'reportError'> {
  directions: Directions;
}

export interface RouteResponse {
  route: DirectionsRoute | null;
  /** There is no route because the request failed, so the same request can succeed later. */
  isRetryable: boolean;
}

/** Never rejects. */
export type RequestRoute = (waypoints: Waypoint[], avoidsTolls?: boolean) => Promise<RouteResponse>;

/** Asks `directions` for one route, with the timeout and without sending during a backoff. */
export function createRouteRequester({
  clock,
  directions,
  reportError,
}: Dependencies): RequestRoute {
  const requester = new ProviderRequester(clock);

  return async (waypoints, avoidsTolls = false) => {
    try {
      const routes = await requester.runRequest(() =>
        directions.getRoutes(waypoints, { maxRouteCount: 1, avoidsTolls }),
      );
      return { route: routes[0] ?? null, isRetryable: false };
    } catch (error) {
      const code = error instanceof ProviderError ? error.code : null;
      if (code === null) reportError(error);
      return { route: null, isRetryable: code !== 'outsideRegions' };
    }
  };
}

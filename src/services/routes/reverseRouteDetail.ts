import type { RouteDetail } from '../../types/route';
import { reverseSegments } from '../../utils/geo';

/** The route as it is ridden from its end: its descents become climbs. */
export function reverseRouteDetail(route: RouteDetail): RouteDetail {
  return {
    ...route,
    climbM: route.descentM,
    descentM: route.climbM,
    displaySegments: reverseSegments(route.displaySegments),
    elevationProfile: route.elevationProfile
      .map((sample) => ({ ...sample, distanceM: route.distanceM - sample.distanceM }))
      .reverse(),
  };
}

import type { LatLon } from '../../types/geo';
import type { Place } from '../../types/place';
import { getDistanceM } from '../../utils/geo';

export function sortByDistance(places: Place[], center: LatLon): Place[] {
  return places
    .map((place) => ({ place, distanceM: getDistanceM(center, place) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => place);
}

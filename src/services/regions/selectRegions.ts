import CheapRuler from 'cheap-ruler';

import type { Bounds, LatLon } from '../../types/geo';
import type { OpenRegion } from '../../types/region';

/** Bounds enclose the roads only, so a coast or a summit can lie slightly outside them. */
const COVERAGE_MARGIN_M = 5000;

/** Zero inside `bounds`. */
function getDistanceToBoundsM({ lat, lon }: LatLon, bounds: Bounds): number {
  const nearestLon = Math.min(Math.max(lon, bounds.west), bounds.east);
  const nearestLat = Math.min(Math.max(lat, bounds.south), bounds.north);
  return new CheapRuler(lat, 'meters').distance([lon, lat], [nearestLon, nearestLat]);
}

/** The regions that cover `position`: those that contain it first, then by newest data. */
export function selectRegions(regions: OpenRegion[], position: LatLon): OpenRegion[] {
  return regions
    .map((region) => ({
      region,
      distanceM: getDistanceToBoundsM(position, region.info.bounds),
      dataTimeMs: region.info.dataDate ? Date.parse(region.info.dataDate) : 0,
    }))
    .filter(({ distanceM }) => distanceM <= COVERAGE_MARGIN_M)
    .sort(
      (first, second) => first.distanceM - second.distanceM || second.dataTimeMs - first.dataTimeMs,
    )
    .map(({ region }) => region);
}

import type { Clock } from '../../types/device';
import {
  type Directions,
  type DirectionsOptions,
  type DirectionsRoute,
  MAX_WAYPOINT_COUNT,
  type Waypoint,
} from '../../types/directions';
import { ProviderError } from '../../types/providerError';
import type { OpenRegion, RegionLookup } from '../../types/region';
import { describeRoutes } from './describeRoutes';
import { findRoutes } from './findRoutes';
import { openRoadNetwork, type RoadNetwork } from './openRoadNetwork';
import { MAX_SNAP_DISTANCE_M, type Snap, snapWaypoint } from './snapWaypoint';

interface Dependencies {
  regions: RegionLookup;
  clock: Pick<Clock, 'getWallTimeMs' | 'getUtcOffsetMin'>;
}

const MAX_ROUTE_COUNT = 3;

function validateRequest(waypoints: Waypoint[], maxRouteCount: number): void {
  if (waypoints.length < 2 || waypoints.length > MAX_WAYPOINT_COUNT) {
    throw new RangeError(
      `waypointCount must be between 2 and ${MAX_WAYPOINT_COUNT}, received ${waypoints.length}`,
    );
  }
  if (!(maxRouteCount >= 1 && maxRouteCount <= MAX_ROUTE_COUNT)) {
    throw new RangeError(
      `maxRouteCount must be between 1 and ${MAX_ROUTE_COUNT}, received ${maxRouteCount}`,
    );
  }
}

/** Directions from the region files on the phone. A route lies within one region. */
export function createRegionDirections({ regions, clock }: Dependencies): Directions {
  // Only the last region used keeps its tiles, which bounds the memory for any number of regions.
  let cached: { region: OpenRegion; network: RoadNetwork } | null = null;

  function getNetwork(region: OpenRegion): RoadNetwork {
    if (cached?.region !== region) cached = { region, network: openRoadNetwork(region.database) };
    return cached.network;
  }

  async function getRoutes(
    waypoints: Waypoint[],
    { maxRouteCount = MAX_ROUTE_COUNT, avoidsTolls = false }: DirectionsOptions = {},
  ): Promise<DirectionsRoute[]> {
    validateRequest(waypoints, maxRouteCount);
    const regionsByWaypoint = waypoints.map((waypoint) => regions.findRegions(waypoint));
    const snappedIndexes = new Set<number>();

    function snapInRegion(region: OpenRegion, index: number): Snap[] {
      if (!regionsByWaypoint[index].includes(region)) return [];
      const role = { departs: index < waypoints.length - 1, arrives: index > 0 };
      const snaps = snapWaypoint(getNetwork(region), waypoints[index], role);
      if (snaps.length > 0) snappedIndexes.add(index);
      return snaps;
    }

    for (const region of new Set(regionsByWaypoint.flat())) {
      const snaps = waypoints.map((_, index) => snapInRegion(region, index));
      if (snaps.some(({ length }) => length === 0)) continue;
      const traces = findRoutes(getNetwork(region), snaps, { maxRouteCount, avoidsTolls });
      const localTimeMs = clock.getWallTimeMs() + clock.getUtcOffsetMin() * 60_000;
      if (traces.length > 0) return describeRoutes(traces, localTimeMs);
    }

    const outsideIndex = waypoints.findIndex((_, index) => !snappedIndexes.has(index));
    if (outsideIndex === -1) return [];
    throw new ProviderError(
      'outsideRegions',
      `no region has a road within ${MAX_SNAP_DISTANCE_M} m of waypoint ${outsideIndex}`,
    );
  }

  return { getRoutes };
}

import * as fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { createRegionLookup } from '../../../scripts/regionBuilder/loadRegion';
import { loadReferenceRegion } from '../../../test/fakes/buildReferenceRegion';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { findCostByDijkstra } from '../../../test/plainDijkstra';
import { shouldSkipReferenceTests } from '../../../test/referenceData';
import {
  countEdges,
  MAX_ERRORS,
  measureRouteAgreement,
  MIN_AGREEMENT,
  readReferenceRoutes,
} from '../../../test/referenceRoutes';
import type { Directions } from '../../types/directions';
import type { OpenRegion } from '../../types/region';
import { createRegionDirections } from './createRegionDirections';
import { LegSearch } from './LegSearch';
import { openRoadNetwork } from './openRoadNetwork';
import type { RoadEdge } from './roadEdge';

const EXTRACTS = [
  {
    name: 'andorra',
    dijkstraPairCount: 150,
    tollTrip: [
      { lat: 42.5075, lon: 1.5218 },
      { lat: 42.5425, lon: 1.7335 },
    ],
    tolledKm: 27,
    tollFreeKm: 33,
  },
  {
    name: 'delaware',
    dijkstraPairCount: 10,
    tollTrip: [
      { lat: 39.7447, lon: -75.5466 },
      { lat: 39.1582, lon: -75.5244 },
    ],
    tolledKm: 76,
    tollFreeKm: 75,
  },
];

function createSnap(edge: RoadEdge, fraction: number) {
  return { edge, fraction, point: edge.points[0], pointIndex: 0 };
}

describe.skipIf(shouldSkipReferenceTests).each(EXTRACTS)('$name', (extract) => {
  let region: OpenRegion;
  let directions: Directions;

  beforeAll(async () => {
    region = await loadReferenceRegion(extract.name);
    const regions = createRegionLookup(region);
    directions = createRegionDirections({ regions, clock: new FakeClock() });
  }, 300_000);

  it("agrees with Valhalla's routes", async () => {
    const agreement = await measureRouteAgreement(directions, readReferenceRoutes(extract.name));

    for (const [figure, minimum] of Object.entries(MIN_AGREEMENT)) {
      expect(agreement[figure], figure).toBeGreaterThanOrEqual(minimum);
    }
    for (const [figure, maximum] of Object.entries(MAX_ERRORS)) {
      expect(agreement[figure], figure).toBeLessThanOrEqual(maximum);
    }
  });

  it('offers the toll road first and a toll-free route beside it', async () => {
    const routes = await directions.getRoutes(extract.tollTrip);
    const tollFreeRoute = routes.find((route) => route.tollSegments === 0);

    expect(routes[0].tollSegments).toBeGreaterThan(0);
    expect(Math.abs(routes[0].distanceM / 1000 / extract.tolledKm - 1)).toBeLessThan(0.05);
    expect(Math.abs(tollFreeRoute!.distanceM / 1000 / extract.tollFreeKm - 1)).toBeLessThan(0.05);
  });

  it("finds the cost of a plain Dijkstra's search between random edges", () => {
    const network = openRoadNetwork(region.database);
    const edgeCount = countEdges(region);
    const edges = Array.from({ length: edgeCount }, (_, edgeId) => network.getEdge(edgeId));
    const anyEdgeId = fc.noBias(fc.nat(edgeCount - 1));
    const anyMetric = fc.constantFrom('fastest', 'tollFree');

    fc.assert(
      fc.property(anyEdgeId, anyEdgeId, anyMetric, (sourceId, targetId, metric) => {
        const [source, target] = [edges[sourceId], edges[targetId]];
        const departures = [{ snap: createSnap(source, 1), cost: 0 }];
        const search = new LegSearch(network, metric, departures, [createSnap(target, 0)]);

        expect(search.findBestLeg()?.cost ?? Infinity).toBe(
          findCostByDijkstra(edges, metric, source, target),
        );
      }),
      { numRuns: extract.dijkstraPairCount },
    );
  });
});

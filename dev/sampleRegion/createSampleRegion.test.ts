import { beforeAll, describe, expect, it } from 'vitest';

import { createRegionLookup } from '../../scripts/regionBuilder/loadRegion';
import { createRegionDirections } from '../../src/services/directions/createRegionDirections';
import { createRegionPlaceSearch } from '../../src/services/places/createRegionPlaceSearch';
import { NEARBY_RADIUS_M, PLACE_CATEGORIES } from '../../src/types/place';
import { getDistanceM } from '../../src/utils/geo';
import { systemClock } from '../../src/utils/systemClock';
import { buildTestRegion } from '../../test/fakes/buildTestRegion';
import { createSampleRegion } from './createSampleRegion';

const sample = createSampleRegion();
let directions;
let placeSearch;

beforeAll(async () => {
  const regions = createRegionLookup(await buildTestRegion(sample.elements));
  directions = createRegionDirections({ regions, clock: systemClock });
  placeSearch = createRegionPlaceSearch({ regions });
});

async function getRoutesToTown(name) {
  const places = await placeSearch.searchPlaces(name, sample.start);
  return directions.getRoutes([sample.start, places.find((place) => place.category === 'town')]);
}

describe('the sample island', () => {
  it.each(PLACE_CATEGORIES)('has several %s places near the start', async (category) => {
    const places = await placeSearch.findNearbyPlaces(category, sample.start, NEARBY_RADIUS_M);

    expect(places.length).toBeGreaterThanOrEqual(2);
  });

  it('offers a tolled route and a toll-free alternative to Kestrel Bay', async () => {
    const [best, ...alternatives] = await getRoutesToTown('Kestrel Bay');

    expect(best.tollSegments).toBe(1);
    expect(alternatives.map((route) => route.tollSegments)).toContain(0);
  });

  it('leads to Kestrel Bay through a roundabout', async () => {
    const [best] = await getRoutesToTown('Kestrel Bay');

    expect(best.steps.map((step) => step.type)).toContain('roundabout');
  });

  it('connects every business to the start', async () => {
    const businesses = sample.elements.filter((element) => element.tags?.amenity);
    const unreachableNames = [];
    for (const business of businesses) {
      const [route] = await directions.getRoutes([sample.start, business], { maxRouteCount: 1 });
      const isReached = route && getDistanceM(route.geometry.at(-1), business) < 50;
      if (!isReached) unreachableNames.push(business.tags.name);
    }

    expect(businesses.length).toBeGreaterThan(150);
    expect(unreachableNames).toEqual([]);
  });

  it('has a pass that climbs more than 800 m', () => {
    const elevationsM = sample.passTrack.map((point) => point.elevationM);

    expect(Math.max(...elevationsM) - elevationsM[0]).toBeGreaterThan(800);
  });
});

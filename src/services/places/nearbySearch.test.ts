import { describe, expect, it } from 'vitest';

import { createRegionLookup } from '../../../scripts/regionBuilder/loadRegion';
import type { OsmElement } from '../../../scripts/regionBuilder/osm';
import { loadReferenceRegion } from '../../../test/fakes/buildReferenceRegion';
import { buildTestRegion } from '../../../test/fakes/buildTestRegion';
import { createNode, createTown, TOWN_CENTER } from '../../../test/fixtures/regions/townElements';
import { shouldSkipReferenceTests } from '../../../test/referenceData';
import { createRegionPlaceSearch } from './createRegionPlaceSearch';

async function findFuelNames(elements: OsmElement[]) {
  const regions = createRegionLookup(await buildTestRegion(createTown(elements)));
  const places = await createRegionPlaceSearch({ regions }).findNearbyPlaces(
    'fuel',
    TOWN_CENTER,
    5000,
  );
  return places.map(({ name }) => name);
}

describe('findNearbyPlaces', () => {
  it('lists only the category', async () => {
    const names = await findFuelNames([
      createNode([100, 0], { amenity: 'fuel', name: 'Pump' }),
      createNode([200, 0], { amenity: 'cafe', name: 'Fuel Café' }),
    ]);

    expect(names).toEqual(['Pump']);
  });

  it('searches a circle, not a square', async () => {
    const names = await findFuelNames([
      createNode([-4950, 0], { amenity: 'fuel', name: 'Inside' }),
      createNode([3600, 3600], { amenity: 'fuel', name: 'Corner' }),
    ]);

    expect(names).toEqual(['Inside']);
  });

  it('lists the nearest 50 by distance', async () => {
    const stations = Array.from({ length: 70 }, (_value, index) =>
      createNode([index * 60 * (-1) ** index, 0], { amenity: 'fuel', name: `Pump ${index}` }),
    );

    const expectedNames = stations.slice(0, 50).map(({ tags }) => tags?.name);
    expect(await findFuelNames(stations)).toEqual(expectedNames);
  });
});

describe.skipIf(shouldSkipReferenceTests)('Andorra', () => {
  const CAPITAL = { lat: 42.5075, lon: 1.5218 };

  async function createSearch() {
    const regions = createRegionLookup(await loadReferenceRegion('andorra'));
    return createRegionPlaceSearch({ regions });
  }

  it('has all 10 chargers', async () => {
    const places = await (await createSearch()).findNearbyPlaces('evCharging', CAPITAL, 50_000);

    expect(places).toHaveLength(10);
  });

  it('finds a town by its name without accents', async () => {
    const places = await (await createSearch()).searchPlaces('sant julia', CAPITAL);

    expect(places).toContainEqual(
      expect.objectContaining({ name: 'Sant Julià de Lòria', category: 'town' }),
    );
  });
});

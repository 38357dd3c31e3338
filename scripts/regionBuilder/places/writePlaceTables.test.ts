import { describe, expect, it } from 'vitest';

import { type PlaceRow, toPlace } from '../../../src/services/places/placeRows';
import { getDistanceM } from '../../../src/utils/geo';
import { buildTestRegion } from '../../../test/fakes/buildTestRegion';
import {
  createNode,
  createSquare,
  createStreet,
  createTown,
  createWay,
  getPosition,
} from '../../../test/fixtures/regions/townElements';
import type { OsmElement } from '../osm';

/** Every stored place but the street that each town has. */
async function buildPlaces(...elements: (OsmElement | OsmElement[])[]) {
  const { database } = await buildTestRegion(createTown(...elements));
  const rows = database.selectRows<PlaceRow>('SELECT * FROM places ORDER BY lon');
  return rows.map(toPlace).filter(({ name }) => name !== 'Mill Road');
}

describe('categories', () => {
  it.each([
    [{ amenity: 'charging_station' }, 'evCharging'],
    [{ amenity: 'fuel' }, 'fuel'],
    [{ amenity: 'parking', access: 'customers' }, 'parking'],
    [{ amenity: 'fast_food' }, 'food'],
    [{ highway: 'rest_area' }, 'restArea'],
    [{ place: 'village', name: 'Ashby' }, 'town'],
    [{ tourism: 'museum', name: 'Old Forge' }, null],
  ])('stores %o as %s', async (tags, category) => {
    expect(await buildPlaces(createNode([0, 50], tags))).toMatchObject([{ category }]);
  });

  it.each([
    { amenity: 'parking', access: 'private' },
    { amenity: 'charging_station', motorcar: 'no' },
    { amenity: 'bench', name: 'In Memory of Ann' },
    { tourism: 'museum' },
  ])('omits %o', async (tags) => {
    expect(await buildPlaces(createNode([0, 50], tags))).toEqual([]);
  });
});

describe('names and addresses', () => {
  it.each([
    [{ brand: 'Voltway', operator: 'Grid Ltd' }, 'Voltway'],
    [{ operator: 'Grid Ltd' }, 'Grid Ltd'],
    [{}, 'EV charging'],
  ])('names an unnamed place with %o "%s"', async (tags, name) => {
    const charger = createNode([0, 50], { amenity: 'charging_station', ...tags });

    expect(await buildPlaces(charger)).toMatchObject([{ name }]);
  });

  it('gives a place its nearest street and its locality', async () => {
    const places = await buildPlaces(
      createNode([0, 80], { amenity: 'fuel' }),
      createStreet('Oak Lane', [0, 100]),
      createNode([500, 0], { place: 'village', name: 'Ashby' }),
    );

    expect(places.find(({ category }) => category === 'fuel')?.address).toBe('Oak Lane, Ashby');
  });

  it('prefers the address in the tags', async () => {
    const tags = { amenity: 'fuel', 'addr:street': 'Oak Lane', 'addr:housenumber': '4' };

    expect(await buildPlaces(createNode([0, 20], tags))).toContainEqual(
      expect.objectContaining({ category: 'fuel', address: '4 Oak Lane' }),
    );
  });
});

describe('areas', () => {
  it('positions an area at its center', async () => {
    const [place] = await buildPlaces(createSquare([300, 200], { amenity: 'parking' }));

    expect(getDistanceM(place, getPosition([300, 200]))).toBeLessThan(1);
  });

  it('positions a multipolygon by the outer ways that the extract has', async () => {
    const outer = createSquare([300, 200]);
    const members = [outer[0].id, 999_999].map((ref) => ({
      type: 'way' as const,
      ref,
      role: 'outer',
    }));
    const tags = { type: 'multipolygon', amenity: 'parking' };

    const [place] = await buildPlaces(outer, { type: 'relation', id: 1, members, tags });

    expect(getDistanceM(place, getPosition([300, 200]))).toBeLessThan(1);
  });

  it('omits an area whose nodes are all missing', async () => {
    const [way] = createSquare([300, 200], { amenity: 'parking' });

    expect(await buildPlaces(way)).toEqual([]);
  });

  it('merges a place that is mapped as both a node and a building', async () => {
    const places = await buildPlaces(
      createSquare([300, 200], { building: 'yes', name: 'The Swan' }),
      createNode([305, 200], { amenity: 'pub', name: 'The Swan' }),
    );

    expect(places).toMatchObject([{ name: 'The Swan', category: 'food' }]);
  });
});

describe('streets', () => {
  it('merges the ways of one street', async () => {
    const ways = [0, 200, 400].flatMap((eastM) => createStreet('Oak Lane', [eastM, 300]));

    expect(await buildPlaces(ways)).toMatchObject([{ name: 'Oak Lane', category: 'street' }]);
  });

  it('keeps streets of one name in different localities apart', async () => {
    const places = await buildPlaces(
      createNode([0, 0], { place: 'village', name: 'Ashby' }),
      createNode([4000, 0], { place: 'village', name: 'Brill' }),
      createStreet('High Street', [0, 300]),
      createStreet('High Street', [4000, 300]),
    );

    const streets = places.filter(({ category }) => category === 'street');
    expect(streets.map(({ address }) => address)).toEqual(['Ashby', 'Brill']);
  });

  it('names a road without a name by its first ref', async () => {
    const road = createWay(
      [
        [0, 300],
        [200, 300],
      ],
      { highway: 'primary', ref: 'A1;E15' },
    );

    expect(await buildPlaces(road)).toMatchObject([{ name: 'A1' }]);
  });
});

import { beforeAll, describe, expect, it } from 'vitest';

import { createRegionLookup } from '../../../scripts/regionBuilder/loadRegion';
import type { OsmElement } from '../../../scripts/regionBuilder/osm';
import { buildTestRegion } from '../../../test/fakes/buildTestRegion';
import {
  createNode,
  createStreet,
  createTown,
  getPosition,
  TOWN_CENTER,
} from '../../../test/fixtures/regions/townElements';
import type { PlaceSearch } from '../../types/place';
import { getDistanceM } from '../../utils/geo';
import { createRegionPlaceSearch } from './createRegionPlaceSearch';

async function createSearch(...elements: (OsmElement | OsmElement[])[]) {
  const region = await buildTestRegion(createTown(...elements));
  return createRegionPlaceSearch({ regions: createRegionLookup(region) });
}

async function findNames(search: PlaceSearch, query: string) {
  return (await search.searchPlaces(query, TOWN_CENTER)).map(({ name }) => name);
}

function createShop(name: string, eastM = 0, northM = 50) {
  return createNode([eastM, northM], { shop: 'gift', name });
}

describe('matching', () => {
  const CASES = [
    ['prefixes of several words', 'gold li', 'Golden Lion Hotel'],
    ['words in any order', 'hotel golden', 'Golden Lion Hotel'],
    ['another case', 'GOLDEN', 'Golden Lion Hotel'],
    ['a name with accents', 'creperie', 'Crêperie Sucré'],
    ['a query with accents', 'gölden', 'Golden Lion Hotel'],
    ['ß as ss', 'weissbrau', 'Weißbräu'],
    ['letters with a stroke', 'lodz', 'Łódź Deli'],
    ['an omitted apostrophe', 'joes', "Joe's Diner"],
    ['a typographic apostrophe', 'Joe’s', "Joe's Diner"],
    ['the word after an elision', 'aldosa', "L'Aldosa"],
    ['an omitted hyphen', 'coop', 'Co-op'],
    ['an ampersand as "and"', 'marks and sp', 'Marks & Sparks'],
    ['an abbreviation', 'st anne', 'Saint Anne'],
    ['Cyrillic', 'ЕЛКИ пал', 'Ёлки-Палки'],
    ['Greek with a final sigma', 'ΟΔΟΣ', 'Οδός Ερμού'],
    ['Arabic without vowel marks', 'مطعم', 'مَطْعَم'],
    ['the middle of a Japanese name', 'タワー', '東京タワー'],
    ['a number that is no address', '7 eleven', '7-Eleven'],
    ['a road number typed without its space', 'i95', 'I 95'],
    ['initials with an ampersand as one word', 'g&l', 'G & L'],
    [
      'a name among words that only phrase the request',
      'the golden lion near me',
      'Golden Lion Hotel',
    ],
  ];
  let search: PlaceSearch;

  beforeAll(async () => {
    search = await createSearch(CASES.map(([, , name]) => createShop(name)));
  });

  it.each(CASES)('matches %s', async (_description, query, expectedName) => {
    expect(await findNames(search, query)).toEqual([expectedName]);
  });

  it.each(['olden', 'golden diner', '', '  ', '%', '_', '*', "'; DROP TABLE places; --"])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await findNames(search, query)).toEqual([]);
    },
  );

  it('accepts a very long query', async () => {
    expect(await findNames(search, 'golden '.repeat(2000))).toEqual(['Golden Lion Hotel']);
  });

  it('finds a place by its English name', async () => {
    const theatre = createNode([0, 50], {
      amenity: 'theatre',
      name: 'Большой',
      'name:en': 'Bolshoi',
    });

    expect(await findNames(await createSearch(theatre), 'bolshoi')).toEqual(['Большой']);
  });

  it('finds a place by a word for its category, but not by its first letter', async () => {
    const fuelSearch = await createSearch(createNode([0, 50], { amenity: 'fuel', name: 'Esso' }));

    expect(await findNames(fuelSearch, 'petrol')).toEqual(['Esso']);
    expect(await findNames(fuelSearch, 'p')).toEqual([]);
  });
});

describe('words for a type of place', () => {
  it.each([
    { query: 'train station', tags: { railway: 'station' } },
    { query: 'campsite', tags: { tourism: 'camp_site' } },
    { query: 'chemist', tags: { amenity: 'pharmacy' } },
  ])('"$query" finds $tags', async ({ query, tags }) => {
    const search = await createSearch(createNode([0, 50], { ...tags, name: 'Ashby' }));

    expect(await findNames(search, query)).toEqual(['Ashby']);
  });
});

describe('localities', () => {
  const elements = [
    createNode([0, 0], { place: 'village', name: 'Ashby' }),
    createNode([9000, 0], { place: 'village', name: 'Brill' }),
    createShop('Bakery', 0),
    createShop('Bakery', 9000),
  ];

  it('narrows a search by the name of a locality', async () => {
    const places = await (await createSearch(elements)).searchPlaces('bakery brill', TOWN_CENTER);

    expect(places.map(({ address }) => address)).toEqual(['Brill']);
  });

  it('does not list the places of a locality for its name alone', async () => {
    expect(await findNames(await createSearch(elements), 'brill')).toEqual(['Brill']);
  });
});

describe('addresses', () => {
  let search: PlaceSearch;

  beforeAll(async () => {
    const houses = ['12', '12a', '120', '7 с1', '3;5'].map((houseNumber, index) =>
      createNode([index * 10, 20], { 'addr:housenumber': houseNumber, 'addr:street': 'Mill Road' }),
    );
    const avenueHouse = createNode([0, 520], {
      'addr:housenumber': '9',
      'addr:street': '5th Avenue',
    });
    search = await createSearch(houses, createStreet('5th Avenue', [0, 500]), avenueHouse);
  });

  it.each([
    ['a leading number as a whole number', '12 mill rd', ['12 Mill Road', '12a Mill Road']],
    ['a trailing number after the street', 'mill road 120', ['120 Mill Road']],
    ['a trailing number as a prefix', 'mill 1', ['12 Mill Road', '12a Mill Road', '120 Mill Road']],
    ['a number with a letter', '12A Mill Road', ['12a Mill Road']],
    ['a number with a building', 'mill 7 с1', ['7 с1 Mill Road']],
    ['one number of a list', '5 mill', ['5 Mill Road']],
    ['a numbered street', '9 5th ave', ['9 5th Avenue']],
    ['the street of an unmapped number', '99 mill road', ['Mill Road']],
    ['only the street without a number', 'mill road', ['Mill Road']],
  ])('finds %s', async (_description, query, expectedNames) => {
    expect(await findNames(search, query)).toEqual(expectedNames);
  });

  it('does not take a road number for a house number on another road', async () => {
    const roadSearch = await createSearch(
      createStreet('CG-1', [0, 100]),
      createStreet('CG-2', [0, 3000]),
    );

    expect(await findNames(roadSearch, 'CG-2')).toEqual(['CG-2']);
  });

  it('omits the part of a street that lies in the locality next to the mapped house', async () => {
    const splitSearch = await createSearch(
      createNode([0, 0], { place: 'village', name: 'Ashby' }),
      createNode([0, 1300], { place: 'village', name: 'Brill' }),
      createStreet('Long Lane', [0, 100]),
      createStreet('Long Lane', [0, 1200]),
      createNode([0, 1220], { 'addr:housenumber': '13', 'addr:street': 'Long Lane' }),
    );

    expect(await findNames(splitSearch, 'long lane 13')).toEqual(['13 Long Lane']);
  });

  it('positions an address at its house', async () => {
    const [place] = await search.searchPlaces('120 mill road', TOWN_CENTER);

    expect(getDistanceM(place, getPosition([20, 20]))).toBeLessThan(1);
  });
});

describe('ranking', () => {
  const SHOP_COUNT = 3000;
  let search: PlaceSearch;

  // Shop N lies 100 + 10 N meters from the center, on a spiral that spans several tiles.
  beforeAll(async () => {
    const shops = Array.from({ length: SHOP_COUNT }, (_value, index) => {
      const radiusM = 100 + index * 10;
      return createShop(
        `Dover Shop x${index}`,
        radiusM * Math.cos(index),
        radiusM * Math.sin(index),
      );
    });
    search = await createSearch(shops, createNode([30_000, 0], { place: 'city', name: 'Dover' }));
  });

  it('lists the nearest 20 of many equal matches by distance', async () => {
    const expectedNames = Array.from({ length: 20 }, (_value, index) => `Dover Shop x${index}`);

    expect(await findNames(search, 's')).toEqual(expectedNames);
  });

  it('includes a far city among many near shops', async () => {
    expect((await findNames(search, 'dover')).at(-1)).toBe('Dover');
  });

  it('finds the only match in the farthest tile', async () => {
    expect(await findNames(search, 'shop x2999')).toEqual(['Dover Shop x2999']);
  });

  it('omits a partial match that ranks far behind an exact one', async () => {
    const streetSearch = await createSearch(createShop('Mill Bakery'));

    expect(await findNames(streetSearch, 'mill road')).toEqual(['Mill Road']);
  });
});

describe('several regions', () => {
  it('merges their results and lists a shared place once', async () => {
    const regions = await Promise.all([
      buildTestRegion(createTown(createShop('Toy Barn', 100), createShop('Toy Box', 300))),
      buildTestRegion(createTown(createShop('Toy Barn', 105), createShop('Toy Hut', 200))),
    ]);
    const search = createRegionPlaceSearch({ regions: createRegionLookup(...regions) });

    expect(await findNames(search, 'toy')).toEqual(['Toy Barn', 'Toy Hut', 'Toy Box']);
  });

  it('rejects a center outside all of them', async () => {
    const request = (await createSearch()).searchPlaces('mill', getPosition([50_000, 0]));

    await expect(request).rejects.toMatchObject({ code: 'outsideRegions' });
  });
});

import type { LatLon } from '../../../src/types/geo';
import type { Place } from '../../../src/types/place';
import type { OsmTags } from '../osm';

export interface House extends LatLon {
  houseNumber: string;
}

/** One search result as it is stored. */
export interface PlaceRecord extends LatLon {
  name: string | null;
  category: Place['category'];
  address: string | null;
  prominence: number;
  /** Every name that finds the place. */
  searchNames: string[];
  /** Generic words that find the place, such as "petrol". */
  keywords: string;
  /** Words that narrow a search to the place, such as its street and town. */
  contextText: string;
  /** Streets only. */
  houses: House[];
}

const NAME_KEYS = [
  'name',
  'name:en',
  'int_name',
  'alt_name',
  'short_name',
  'official_name',
  'brand',
  'iata',
];

export function getSearchNames(tags: OsmTags, extraKeys: string[] = []): string[] {
  return [...NAME_KEYS, ...extraKeys].flatMap((key) => tags[key]?.split(';') ?? []);
}

export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import type { Bounds, LatLon } from '../../../src/types/geo';

/** The items whose bounds intersect the square of `radiusM` around `position`. */
export type FindItems<Item> = (position: LatLon, radiusM: number) => Item[];

export function createSpatialIndex<Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
): FindItems<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = getItemBounds(item);
    index.add(west, south, east, north);
  }
  index.finish();
  return ({ lat, lon }, radiusM) => {
    const box = new CheapRuler(lat, 'meters').bufferPoint([lon, lat], radiusM);
    return index.search(...box).map((itemIndex) => items[itemIndex]);
  };
}

/** The item with the lowest value below `limit`. */
export function findMinimum<Item>(
  items: Item[],
  getValue: (item: Item) => number,
  limit = Infinity,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestValue = limit;
  for (const item of items) {
    const value = getValue(item);
    if (value < bestValue) [bestItem, bestValue] = [item, value];
  }
  return bestItem;
}

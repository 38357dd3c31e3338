// Usage: npm run -s places:query -- REGION --near=LAT,LON (--text=QUERY | --category=NAME)
import { parseArgs } from 'node:util';

import { createRegionPlaceSearch } from '../src/services/places/createRegionPlaceSearch';
import type { LatLon } from '../src/types/geo';
import { NEARBY_RADIUS_M, PLACE_CATEGORIES, type PlaceCategory } from '../src/types/place';
import { loadRegionArgument } from './commandInput';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: npm run -s places:query -- REGION --near=LAT,LON (--text=QUERY | --category=NAME)';

function parseCenter(text: string): LatLon {
  const values = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const [lat, lon] = values;
  if (values.length === 2 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new Error(`--near must be LAT,LON in degrees, received "${text}"`);
}

function parseCategory(text: string | undefined): PlaceCategory {
  const category = PLACE_CATEGORIES.find((name) => name === text);
  if (category) return category;
  throw new Error(`--category must be one of ${PLACE_CATEGORIES.join(', ')}, received "${text}"`);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { near: { type: 'string' }, text: { type: 'string' }, category: { type: 'string' } },
    allowPositionals: true,
  });
  const { near, text, category } = values;
  const hasOneQuery = (text === undefined) !== (category === undefined);
  if (positionals.length !== 1 || near === undefined || !hasOneQuery) throw new Error(USAGE);

  const center = parseCenter(near);
  const region = await loadRegionArgument(positionals[0]);
  // The named region is searched wherever the center is.
  const placeSearch = createRegionPlaceSearch({ regions: { findRegions: () => [region] } });
  const places = await (text === undefined
    ? placeSearch.findNearbyPlaces(parseCategory(category), center, NEARBY_RADIUS_M)
    : placeSearch.searchPlaces(text, center));
  console.log(JSON.stringify(places));
});

import type { LatLon } from './geo';

export const PLACE_CATEGORIES = ['evCharging', 'fuel', 'parking', 'food', 'restArea'] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const MAX_TEXT_RESULT_COUNT = 20;
export const MAX_NEARBY_RESULT_COUNT = 50;
export const NEARBY_RADIUS_M = 5000;

export interface Place extends LatLon {
  id: string;
  name: string;
  /** Null for a named destination of any other kind and for a dropped pin. */
  category: PlaceCategory | 'town' | 'street' | 'address' | null;
  address: string | null;
}

/** Both methods sort by distance from `center` and reject with a `ProviderError`. */
export interface PlaceSearch {
  /** The best 20 matches. */
  searchPlaces(query: string, center: LatLon): Promise<Place[]>;
  /** The nearest 50 within `radiusM`. */
  findNearbyPlaces(category: PlaceCategory, center: LatLon, radiusM: number): Promise<Place[]>;
}

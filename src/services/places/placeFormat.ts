/** The place tables store coordinates as integers in this unit. */
export const MICRODEGREES_PER_DEGREE = 1e6;

/** Encloses each complete name in `places.name_words`: "| high street | a40 | st ". */
export const NAME_SEPARATOR = '|';

/** A row of `place_tiles`. Its bounds are in microdegrees. */
export interface PlaceTile {
  id: number;
  /** Shared by all places of the tile. Ranking divides a place's distance by it. */
  prominence: number;
  south: number;
  west: number;
  north: number;
  east: number;
}

export function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

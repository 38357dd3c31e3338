/** The place tables store coordinates as integers in this unit. */
export const MICRODEGREES_PER_DEGREE = 1e6;

/** Encloses each complete name in `places.name_words`: "| high street | a40 | st ". */
export const NAME_SEPARATOR = '|';

/** The values of `place_words.field`: the column of `places` that holds the word. */
export const WORD_FIELDS = { name: 0, keyword: 1, context: 2 };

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

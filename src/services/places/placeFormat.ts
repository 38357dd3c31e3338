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

/**
 * `place_words` is ordered by a word's head, then by tile, then by its tail. One prefix is thus on
 * few pages, and a search can still read only the nearest tiles. A name's initials are also
 * stored, as heads of one character.
 */
export const WORD_HEAD_LENGTH = 2;

export function splitWordHead(word: string): { head: string; tail: string } {
  const characters = [...word];
  return {
    head: characters.slice(0, WORD_HEAD_LENGTH).join(''),
    tail: characters.slice(WORD_HEAD_LENGTH).join(''),
  };
}

export function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

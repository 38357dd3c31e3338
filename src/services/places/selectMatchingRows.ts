import { MAX_TEXT_RESULT_COUNT } from '../../types/place';
import type { RegionDatabase } from '../../types/region';
import type { PlaceTile } from './placeFormat';
import type { SearchOrigin } from './placeRows';
import {
  createAddressQuery,
  createNameQuery,
  DISTANCE_FLOOR_M,
  type RankedRow,
  type TextQuery,
} from './textQueries';

/** "12" or "12b", but not "5th". */
const HOUSE_NUMBER = /^\d+\D?$/;

/** A word with fewer index entries than this is read from all tiles in one batch. */
const FIRST_BATCH_ENTRY_COUNT = 400;

interface RankedTile {
  id: number;
  /** The lowest cost that one of the tile's places can have. */
  minCost: number;
}

interface WordFrequency {
  word: string;
  /** The number of index entries that start with `word`, or 0 when there are few. */
  entryCount: number;
}

const tilesByDatabase = new WeakMap<RegionDatabase, PlaceTile[]>();

/** Best first. */
function rankTiles(database: RegionDatabase, origin: SearchOrigin): RankedTile[] {
  const tiles =
    tilesByDatabase.get(database) ?? database.selectRows<PlaceTile>('SELECT * FROM place_tiles');
  tilesByDatabase.set(database, tiles);
  return tiles
    .map(({ id, prominence, south, west, north, east }) => {
      const northM = Math.max(south - origin.lat, origin.lat - north, 0) * origin.metersPerLatUnit;
      const eastM = Math.max(west - origin.lon, origin.lon - east, 0) * origin.metersPerLonUnit;
      return { id, minCost: (northM ** 2 + eastM ** 2 + DISTANCE_FLOOR_M ** 2) / prominence ** 2 };
    })
    .sort((first, second) => first.minCost - second.minCost);
}

/** Rarest first. */
function readFrequencies(database: RegionDatabase, words: string[]): WordFrequency[] {
  const commonWords = database.selectRows<WordFrequency>(
    `SELECT prefix AS word, entry_count AS entryCount FROM common_prefixes
     WHERE prefix IN (${words.map(() => '?').join()})`,
    words,
  );
  return words
    .map((word) => commonWords.find((common) => common.word === word) ?? { word, entryCount: 0 })
    .sort((first, second) => first.entryCount - second.entryCount);
}

/** One query for each word that can be a house number. */
function createAddressQueries(
  words: string[],
  frequencies: WordFrequency[],
  origin: SearchOrigin,
): (TextQuery & WordFrequency)[] {
  return words.flatMap((houseNumber, numberIndex) => {
    if (!HOUSE_NUMBER.test(houseNumber)) return [];
    const otherWords = words.filter((_word, index) => index !== numberIndex);
    const candidates = frequencies.filter(({ word }) => otherWords.includes(word));
    // A word with a digit can be part of the house number, which the index does not contain.
    const frequency = candidates.find(({ word }) => !/\d/.test(word)) ?? candidates[0];
    if (!frequency) return [];
    const input = { words: otherWords, indexWord: frequency.word, origin };
    const isLastWord = numberIndex === words.length - 1;
    return { ...frequency, ...createAddressQuery(input, houseNumber, isLastWord) };
  });
}

/** Each batch is twice the previous one. The more index entries a word has, the smaller the first. */
function splitIntoBatches(tiles: RankedTile[], entryCount: number): RankedTile[][] {
  const batches: RankedTile[][] = [];
  let size = Math.ceil((tiles.length * FIRST_BATCH_ENTRY_COUNT) / Math.max(entryCount, 1));
  for (let start = 0; start < tiles.length; size *= 2) {
    batches.push(tiles.slice(start, start + size));
    start += size;
  }
  return batches;
}

export function sortByCost(rows: RankedRow[]): RankedRow[] {
  return [...rows].sort((first, second) => first.cost - second.cost);
}

/**
 * The best matches of `words` in one region, best first. Tiles are read in growing batches, best
 * first, until no further tile can hold a better match, so a common prefix reads only a few.
 */
export function selectMatchingRows(
  database: RegionDatabase,
  words: string[],
  origin: SearchOrigin,
): RankedRow[] {
  const tiles = rankTiles(database, origin);
  const frequencies = readFrequencies(database, words);
  const [rarest] = frequencies;
  const queries = [
    ...createAddressQueries(words, frequencies, origin),
    { ...rarest, ...createNameQuery({ words, indexWord: rarest.word, origin }) },
  ];

  let rows: RankedRow[] = [];
  for (const { entryCount, getSql, parameters } of queries) {
    for (const candidates of splitIntoBatches(tiles, entryCount)) {
      const maxCost = rows[MAX_TEXT_RESULT_COUNT - 1]?.cost ?? Number.MAX_VALUE;
      const batch = candidates.filter((tile) => tile.minCost < maxCost);
      if (batch.length === 0) break;
      const tileIds = batch.length === tiles.length ? 'all' : batch.map(({ id }) => id);
      const batchRows = database.selectRows<RankedRow>(getSql(tileIds, maxCost), parameters);
      rows = sortByCost([...rows, ...batchRows]).slice(0, MAX_TEXT_RESULT_COUNT);
    }
  }
  return rows;
}

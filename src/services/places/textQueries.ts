import { MAX_TEXT_RESULT_COUNT } from '../../types/place';
import type { SqlValue } from '../../types/region';
import { NAME_SEPARATOR, splitWordHead, WORD_FIELDS } from './placeFormat';
import { getSquaredDistanceSql, type PlaceRow, type SearchOrigin } from './placeRows';

/** Sorts after every character, so that `prefix` to `prefix + this` spans all its words. */
const MAX_CHARACTER = '\u{10ffff}';

/** A shorter word matches only a whole keyword: "gas" finds fuel, but "s" finds no station. */
const MIN_KEYWORD_PREFIX_LENGTH = 4;

/** Ranking multiplies a place's distance by the factor of its kind of match. */
export const MATCH_FACTORS = {
  /** A complete name, or the very house number. */
  exact: 1,
  wholeWords: 2,
  wordPrefixes: 3,
  /** The street of a house number that is not mapped. */
  streetOnly: 6,
  /** Some words match only the place's street or locality, or the start of its house number. */
  partial: 8,
  /** Multiplies an address's factor when some words match only its locality or postcode. */
  addressContext: 4,
};

/** Below this distance, a better match counts for more than a shorter distance. */
export const DISTANCE_FLOOR_M = 500;

export interface RankedRow extends PlaceRow {
  factor: number;
  /** The square of distance × `factor` ÷ prominence. Lower is better. */
  cost: number;
}

/** Selects the best `RankedRow`s of some tiles that cost less than `maxCost`. */
export interface TextQuery {
  getSql(tileIds: number[] | 'all', maxCost: number): string;
  parameters: SqlValue[];
}

export interface TextQueryInput {
  words: string[];
  /** The one of `words` that is looked up in the index. The others filter its places. */
  indexWord: string;
  origin: SearchOrigin;
}

/** Adds `value` to a query's parameters and returns its placeholder. */
type BindValue = (value: string) => string;

/** The parts in which the two queries differ. They read the table `places AS place`. */
interface QueryClauses {
  columns: string;
  factor: string;
  join?: string;
  condition: string;
}

function createQuery(
  { words, indexWord, origin }: TextQueryInput,
  getClauses: (bind: BindValue) => QueryClauses,
): TextQuery {
  const parameters: SqlValue[] = [];
  const bind: BindValue = (value) => `?${parameters.push(value)}`;
  const { columns, factor, join = '', condition } = getClauses(bind);
  const { head, tail } = splitWordHead(indexWord);
  const wordCondition = `head = ${bind(head)}
    AND tail >= ${bind(tail)} AND tail < ${bind(tail + MAX_CHARACTER)}`;
  const squaredDistance = `(${getSquaredDistanceSql(origin)} + ${DISTANCE_FLOOR_M ** 2})`;
  // A word that matches only the context needs another word that matches the name.
  const lastField = words.length > 1 ? WORD_FIELDS.context : WORD_FIELDS.keyword;

  return {
    parameters,
    // LIMIT -1 keeps SQLite from inlining the subquery, which would evaluate `factor` three times.
    getSql: (tileIds, maxCost) => `
      SELECT name, category, address, lat, lon, factor, baseCost * factor * factor AS cost FROM (
        SELECT ${columns}, ${factor} AS factor,
          ${squaredDistance} / (prominence * prominence) AS baseCost
        FROM places AS place ${join}
        WHERE place.id IN (
          SELECT place_id FROM place_words
          WHERE tile_id IN (${tileIds === 'all' ? 'SELECT id FROM place_tiles' : tileIds.join()}) AND ${wordCondition} AND field <= ${lastField})
        AND ${condition} LIMIT -1)
      WHERE cost < ${maxCost} ORDER BY cost LIMIT ${MAX_TEXT_RESULT_COUNT}`,
  };
}

/** Every word matches the name, a keyword or the context, and not all only the context. */
export function createNameQuery(input: TextQueryInput): TextQuery {
  return createQuery(input, (bind) => {
    const matches = input.words.map((word) => {
      const [prefix, whole] = [bind(` ${word}`), bind(` ${word} `)];
      const keyword = word.length < MIN_KEYWORD_PREFIX_LENGTH ? whole : prefix;
      const direct = `(instr(name_words, ${prefix}) OR instr(keywords, ${keyword}))`;
      const any = `(${direct} OR instr(context_words, ${prefix}))`;
      return { direct, any, whole: `instr(name_words, ${whole})` };
    });
    const joinMatches = (kind: 'direct' | 'any' | 'whole', operator: 'AND' | 'OR'): string =>
      `(${matches.map((match) => match[kind]).join(` ${operator} `)})`;
    const completeName = bind([NAME_SEPARATOR, ...input.words, NAME_SEPARATOR].join(' '));

    return {
      columns: 'name, category, address, lat, lon',
      factor: `CASE
        WHEN NOT ${joinMatches('direct', 'AND')} THEN ${MATCH_FACTORS.partial}
        WHEN NOT ${joinMatches('whole', 'AND')} THEN ${MATCH_FACTORS.wordPrefixes}
        WHEN instr(name_words, ${completeName}) THEN ${MATCH_FACTORS.exact}
        ELSE ${MATCH_FACTORS.wholeWords} END`,
      condition: `${joinMatches('any', 'AND')} AND ${joinMatches('direct', 'OR')}
        AND category IS NOT 'address'`,
    };
  });
}

/**
 * The houses with `houseNumber` on the streets that match the input, or the street itself when it
 * has none. "12" matches 12 and 12a, and also 120 when `isNumberIncomplete`.
 */
export function createAddressQuery(
  input: TextQueryInput,
  houseNumber: string,
  isNumberIncomplete: boolean,
): TextQuery {
  return createQuery(input, (bind) => {
    const prefixes = input.words.map((word) => bind(` ${word}`));
    const inName = prefixes.map((prefix) => `instr(name_words, ${prefix})`);
    const matchAll = (text: string): string =>
      prefixes.map((prefix) => `instr(${text}, ${prefix})`).join(' AND ');
    const addressWords = `name_words || ifnull(number_words, '')`;
    const isLongerNumber = `number_words GLOB ${bind(` ${houseNumber}[0-9]*`)}`;

    return {
      columns: `ifnull(number || ' ', '') || name AS name,
        iif(number IS NULL, 'street', 'address') AS category, address,
        ifnull(house.lat, place.lat) AS lat, ifnull(house.lon, place.lon) AS lon`,
      factor: `CASE
        WHEN number IS NULL THEN ${MATCH_FACTORS.streetOnly}
        WHEN ${isLongerNumber} THEN ${MATCH_FACTORS.partial}
        WHEN instr(number_words, ${bind(` ${houseNumber} `)}) THEN ${MATCH_FACTORS.exact}
        ELSE ${MATCH_FACTORS.wholeWords} END
        * iif(${matchAll(addressWords)}, 1, ${MATCH_FACTORS.addressContext})`,
      join: `LEFT JOIN addresses AS house ON street_id = place.id
        AND number_words >= ${bind(` ${houseNumber}`)}
        AND number_words < ${bind(` ${houseNumber}${MAX_CHARACTER}`)}
        ${isNumberIncomplete ? '' : `AND NOT ${isLongerNumber}`}`,
      condition: `(number IS NOT NULL OR place.category = 'street')
        AND (${inName.join(' OR ')}) AND ${matchAll(`${addressWords} || context_words`)}`,
    };
  });
}

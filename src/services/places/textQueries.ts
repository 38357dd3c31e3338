import { MAX_TEXT_RESULT_COUNT } from '../../types/place';
import type { SqlValue } from '../../types/region';
import { NAME_SEPARATOR } from './placeFormat';
import { getSquaredDistanceSql, type PlaceRow, type SearchOrigin } from './placeRows';

/** Sorts after every character, so that `prefix` to `prefix + this` spans all its words. */
const MAX_CHARACTER = '\u{10ffff}';

/** Ranking multiplies a place's distance by the factor of its kind of match. */
const MATCH_FACTORS = {
  completeName: 1,
  wholeWords: 2,
  wordPrefixes: 3,
  /** Some words match only the place's street, locality or category. */
  context: 8,
  /** The street of a house number that is not mapped. */
  streetOnly: 12,
};

/** Below this distance, a better match counts for more than a shorter distance. */
export const DISTANCE_FLOOR_M = 500;

export interface RankedRow extends PlaceRow {
  /** The square of distance × match factor ÷ prominence. Lower is better. */
  cost: number;
}

/** Selects the best `RankedRow`s of some tiles. */
export interface TextQuery {
  getSql(tileIds: number[]): string;
  parameters: SqlValue[];
}

export interface TextQueryInput {
  words: string[];
  /** The one of `words` that is looked up in the index. The others filter its places. */
  indexWord: string;
  origin: SearchOrigin;
}

/** Collects values and returns their numbered SQL placeholders. */
function createBinder(parameters: SqlValue[]): (value: string) => string {
  return (value) => `?${parameters.push(value)}`;
}

function getCostSql(origin: SearchOrigin, factorSql: string): string {
  const squaredDistanceSql = `(${getSquaredDistanceSql(origin)} + ${DISTANCE_FLOOR_M ** 2})`;
  return `${squaredDistanceSql} * (${factorSql}) / (place.prominence * place.prominence)`;
}

function getCandidateSql(tileIds: number[], lowerSql: string, upperSql: string): string {
  return `place.id IN (SELECT place_id FROM place_words
    WHERE tile_id IN (${tileIds.join()}) AND word >= ${lowerSql} AND word < ${upperSql})`;
}

/** Every word is a prefix in the name or the context, and at least one is in the name. */
export function createNameQuery({ words, indexWord, origin }: TextQueryInput): TextQuery {
  const parameters: SqlValue[] = [];
  const bind = createBinder(parameters);
  const prefixes = words.map((word) => bind(` ${word}`));
  const inName = prefixes.map((prefix) => `instr(name_words, ${prefix})`);
  const inNameOrContext = prefixes.map(
    (prefix) => `(instr(name_words, ${prefix}) OR instr(context_words, ${prefix}))`,
  );
  const wholeInName = words.map((word) => `instr(name_words, ${bind(` ${word} `)})`);
  const completeName = bind([NAME_SEPARATOR, ...words, NAME_SEPARATOR].join(' '));
  const factorSql = `CASE
    WHEN NOT (${inName.join(' AND ')}) THEN ${MATCH_FACTORS.context ** 2}
    WHEN NOT (${wholeInName.join(' AND ')}) THEN ${MATCH_FACTORS.wordPrefixes ** 2}
    WHEN instr(name_words, ${completeName}) THEN ${MATCH_FACTORS.completeName ** 2}
    ELSE ${MATCH_FACTORS.wholeWords ** 2} END`;
  const [lowerSql, upperSql] = [bind(indexWord), bind(indexWord + MAX_CHARACTER)];

  return {
    parameters,
    getSql: (tileIds) => `
      SELECT name, category, address, lat, lon, ${getCostSql(origin, factorSql)} AS cost
      FROM places AS place
      WHERE ${getCandidateSql(tileIds, lowerSql, upperSql)}
        AND (${inName.join(' OR ')}) AND ${inNameOrContext.join(' AND ')}
      ORDER BY cost LIMIT ${MAX_TEXT_RESULT_COUNT}`,
  };
}

/**
 * The houses with `houseNumber` on the streets that match `words`, or the street itself when it
 * has none. "12" matches 12 and 12a, and also 120 when `isNumberIncomplete`.
 */
export function createAddressQuery(
  { words, indexWord, origin }: TextQueryInput,
  houseNumber: string,
  isNumberIncomplete: boolean,
): TextQuery {
  const parameters: SqlValue[] = [];
  const bind = createBinder(parameters);
  const prefixes = words.map((word) => bind(` ${word}`));
  const inName = prefixes.map((prefix) => `instr(name_words, ${prefix})`);
  const inAnyText = prefixes.map(
    (prefix) => `instr(name_words || context_words || ifnull(number_words, ''), ${prefix})`,
  );
  const isLongerNumber = `number_words GLOB ${bind(` ${houseNumber}[0-9]*`)}`;
  const factorSql = `CASE
    WHEN number_words IS NULL THEN ${MATCH_FACTORS.streetOnly ** 2}
    WHEN ${isLongerNumber} THEN ${MATCH_FACTORS.context ** 2}
    WHEN instr(number_words, ${bind(` ${houseNumber} `)}) THEN ${MATCH_FACTORS.completeName ** 2}
    ELSE ${MATCH_FACTORS.wholeWords ** 2} END`;
  const numberCondition = `number_words >= ${bind(` ${houseNumber}`)}
    AND number_words < ${bind(` ${houseNumber}${MAX_CHARACTER}`)}
    ${isNumberIncomplete ? '' : `AND NOT ${isLongerNumber}`}`;
  const [lowerSql, upperSql] = [bind(indexWord), bind(indexWord + MAX_CHARACTER)];

  return {
    parameters,
    getSql: (tileIds) => `
      SELECT ifnull(house.number || ' ', '') || name AS name,
        iif(house.number IS NULL, 'street', 'address') AS category, address,
        ifnull(house.lat, place.lat) AS lat, ifnull(house.lon, place.lon) AS lon,
        ${getCostSql(origin, factorSql)} AS cost
      FROM places AS place
      LEFT JOIN addresses AS house ON house.street_id = place.id AND ${numberCondition}
      WHERE ${getCandidateSql(tileIds, lowerSql, upperSql)}
        AND place.category = 'street' AND (${inName.join(' OR ')}) AND ${inAnyText.join(' AND ')}
      ORDER BY cost LIMIT ${MAX_TEXT_RESULT_COUNT}`,
  };
}

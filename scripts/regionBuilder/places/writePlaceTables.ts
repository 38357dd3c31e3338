import type { Database, SqlValue } from 'sql.js';

import {
  NAME_SEPARATOR,
  toMicrodegrees,
  splitWordHead,
  WORD_FIELDS,
  WORD_HEAD_LENGTH,
} from '../../../src/services/places/placeFormat';
import { splitQuery, splitWords } from '../../../src/services/places/searchWords';
import { PLACE_CATEGORIES } from '../../../src/types/place';
import { getBounds } from '../../../src/utils/geo';
import type { ReadOsmElements, ReportProgress } from '../osm';
import { createDestinationRecords } from './createDestinationRecords';
import { createGeocoder } from './createGeocoder';
import { createStreetRecords } from './createStreetRecords';
import { getIndexWords } from './getIndexWords';
import { groupItems, type PlaceRecord } from './placeRecord';
import { readPlaceFeatures } from './readPlaceFeatures';
import { splitIntoTiles } from './splitIntoTiles';

const SCHEMA = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, lat INTEGER, lon INTEGER, prominence REAL,
    name_words TEXT, keywords TEXT, context_words TEXT,
    name TEXT, category TEXT, address TEXT);
  CREATE TABLE place_tiles (
    id INTEGER PRIMARY KEY, prominence REAL,
    south INTEGER, west INTEGER, north INTEGER, east INTEGER);
  CREATE TABLE place_words (
    head TEXT, tile_id INTEGER, tail TEXT, field INTEGER, place_id INTEGER,
    PRIMARY KEY (head, tile_id, tail, field, place_id)) WITHOUT ROWID;
  CREATE TABLE common_prefixes (prefix TEXT PRIMARY KEY, entry_count INTEGER) WITHOUT ROWID;
  CREATE TABLE addresses (
    street_id INTEGER, number_words TEXT, number TEXT, lat INTEGER, lon INTEGER,
    PRIMARY KEY (street_id, number_words)) WITHOUT ROWID;
  CREATE TABLE category_places (
    category TEXT, lat INTEGER, lon INTEGER, place_id INTEGER,
    PRIMARY KEY (category, lat, lon, place_id)) WITHOUT ROWID;
`;

const MIN_COMMON_ENTRY_COUNT = 30;

type PlaceWords = Record<keyof typeof WORD_FIELDS, string[]>;

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  if (rows.length === 0) return;
  const placeholders = rows[0].map(() => '?').join();
  // A repeated word or house number keeps its first row.
  const statement = database.prepare(`INSERT OR IGNORE INTO ${table} VALUES (${placeholders})`);
  for (const row of rows) statement.run(row);
  statement.free();
}

/** Encloses each word in spaces, so that SQL's `instr` finds a prefix or a whole word. */
function joinWords(words: string[]): string {
  return ` ${words.join(' ')} `;
}

/** Each word belongs to the first field that has it. */
function getPlaceWords({ searchNames, keywords, contextText }: PlaceRecord): PlaceWords {
  const name = getIndexWords(searchNames.join(' '));
  const keyword = splitWords(keywords).filter((word) => !name.includes(word));
  const context = getIndexWords(contextText).filter((word) => !name.includes(word));
  return { name, keyword, context };
}

/** Each complete name between separators, then the remaining `words`. */
function joinNameWords(searchNames: string[], words: string[]): string {
  const completeNames = [...new Set(searchNames.map((name) => splitQuery(name).join(' ')))];
  const wordsInNames = completeNames.flatMap((name) => name.split(' '));
  return joinWords([
    ...completeNames.flatMap((name) => [NAME_SEPARATOR, name]),
    NAME_SEPARATOR,
    ...words.filter((word) => !wordsInNames.includes(word)),
  ]);
}

function createWordRows(words: PlaceWords, tileId: number, placeId: number): SqlValue[][] {
  const initials = words.name.map(([initial]) => initial);
  const indexWords = { ...words, name: [...words.name, ...initials] };
  return (['name', 'keyword', 'context'] as const).flatMap((field) =>
    indexWords[field]
      .map(splitWordHead)
      .map(({ head, tail }) => [head, tileId, tail, WORD_FIELDS[field], placeId]),
  );
}

function writeTile(database: Database, tileId: number, firstId: number, tile: PlaceRecord[]): void {
  const { south, west, north, east } = getBounds(tile);
  const bounds = [south, west, north, east].map(toMicrodegrees);
  insertRows(database, 'place_tiles', [[tileId, tile[0].prominence, ...bounds]]);

  const placeRows: SqlValue[][] = [];
  const wordRows: SqlValue[][] = [];
  const addressRows: SqlValue[][] = [];
  tile.forEach((record, index) => {
    const id = firstId + index;
    const { name, category, address, prominence } = record;
    const words = getPlaceWords(record);
    const texts = [
      joinNameWords(record.searchNames, words.name),
      joinWords(words.keyword),
      joinWords(words.context),
    ];
    const position = [record.lat, record.lon].map(toMicrodegrees);
    placeRows.push([id, ...position, prominence, ...texts, name, category, address]);
    wordRows.push(...createWordRows(words, tileId, id));
    for (const { houseNumber, lat, lon } of record.houses) {
      const numberWords = joinWords(splitQuery(houseNumber));
      addressRows.push([id, numberWords, houseNumber, ...[lat, lon].map(toMicrodegrees)]);
    }
  });
  insertRows(database, 'places', placeRows);
  insertRows(database, 'place_words', wordRows);
  insertRows(database, 'addresses', addressRows);
}

function writeDerivedTables(database: Database): void {
  database.run(
    `INSERT INTO category_places SELECT category, lat, lon, id FROM places
     WHERE category IN (${PLACE_CATEGORIES.map(() => '?').join()}) ORDER BY 1, 2, 3, 4`,
    [...PLACE_CATEGORIES],
  );
  database.run(`
    WITH RECURSIVE prefixes (prefix, entry_count) AS (
      SELECT head || tail, count(*) FROM place_words GROUP BY head, tail
      UNION ALL
      SELECT substr(prefix, 1, length(prefix) - 1), entry_count FROM prefixes
      WHERE length(prefix) > ${WORD_HEAD_LENGTH})
    INSERT INTO common_prefixes SELECT prefix, sum(entry_count) AS total FROM prefixes
    GROUP BY prefix HAVING total >= ${MIN_COMMON_ENTRY_COUNT}`);
}

export async function writePlaceTables(
  readElements: ReadOsmElements,
  database: Database,
  reportProgress: ReportProgress,
): Promise<{ placeCount: number }> {
  reportProgress('Reading places');
  const features = await readPlaceFeatures(readElements);
  const geocoder = createGeocoder(features);
  const records = [
    ...createDestinationRecords(features.places, geocoder),
    ...createStreetRecords(features, geocoder),
  ];

  reportProgress(`Indexing ${records.length} places and ${features.addresses.length} addresses`);
  const recordsByProminence = groupItems(records, ({ prominence }) => String(prominence));
  const tiles = [...recordsByProminence.values()].flatMap(splitIntoTiles);
  database.run(`BEGIN; ${SCHEMA}`);
  let placeCount = 0;
  tiles.forEach((tile, tileId) => {
    writeTile(database, tileId, placeCount, tile);
    placeCount += tile.length;
  });
  writeDerivedTables(database);
  database.run('COMMIT');
  return { placeCount };
}

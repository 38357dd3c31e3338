import { z } from 'zod/v3';

import type { RegionDatabase, RegionDefect } from '../../types/region';

/** SQLite's `application_id` of a region file: "WYRL" in ASCII. */
export const REGION_APPLICATION_ID = 0x5759524c;

/** SQLite's `user_version` of a region file. Increment it with any change to the tables. */
export const REGION_FORMAT_VERSION = 1;

export const REGION_FILE_EXTENSION = 'region';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const metadataSchema = z.object({
  name: z.string().min(1),
  dataDate: z.string().date().nullable(),
  bounds: z.object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  }),
  edgeCount: z.number().int().positive(),
  placeCount: z.number().int().nonnegative(),
});

export type RegionMetadata = z.infer<typeof metadataSchema>;

class RegionFormatError extends Error {
  constructor(
    readonly defect: RegionDefect,
    message: string,
  ) {
    super(message);
    this.name = 'RegionFormatError';
  }
}

function readPragma(database: RegionDatabase, name: string): unknown {
  return database.selectRows<Record<string, unknown>>(`PRAGMA ${name}`)[0][name];
}

/** Throws when `database` is not a region of the supported format version. */
export function readRegionMetadata(database: RegionDatabase): RegionMetadata {
  if (readPragma(database, 'application_id') !== REGION_APPLICATION_ID) {
    throw new RegionFormatError('foreign', 'application_id is not that of a region file');
  }
  const version = Number(readPragma(database, 'user_version'));
  if (version !== REGION_FORMAT_VERSION) {
    throw new RegionFormatError(
      version > REGION_FORMAT_VERSION ? 'newer' : 'older',
      `region format version must be ${REGION_FORMAT_VERSION}, received ${version}`,
    );
  }
  const [{ json }] = database.selectRows<{ json: string }>('SELECT json FROM metadata');
  return metadataSchema.parse(JSON.parse(json));
}

/** Reads every page, so it runs once, on import. Throws when one is corrupt. */
export function checkRegionIntegrity(database: RegionDatabase): void {
  const result = readPragma(database, 'quick_check');
  if (result !== 'ok') throw new RegionFormatError('damaged', `quick_check reported: ${result}`);
}

/** Classifies an error thrown while opening or checking a region file. */
export function getRegionDefect(error: unknown): RegionDefect {
  if (error instanceof RegionFormatError) return error.defect;
  // SQLITE_NOTADB. Neither driver exposes the result code, but both include SQLite's message.
  return String(error).includes('file is not a database') ? 'foreign' : 'damaged';
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { OpenRegion } from '../src/types/region';
import { loadRegionFile } from './regionBuilder/loadRegion';

/** npm runs scripts in the project root and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

/** Rejects with a message that names `filePath` and its first invalid field. */
export async function readJsonArgument<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    // TextDecoder drops the byte order mark that some editors write.
    const text = new TextDecoder().decode(await readFile(resolveArgumentPath(filePath)));
    const result = schema.safeParse(JSON.parse(text));
    if (result.success) return result.data;
    throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 1) }));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${(cause as Error).message}`, { cause });
  }
}

export function loadRegionArgument(filePath: string): Promise<OpenRegion> {
  return loadRegionFile(resolveArgumentPath(filePath)).catch((cause: Error) => {
    throw new Error(`Cannot open region ${filePath}: ${cause.message}`, { cause });
  });
}

import { existsSync } from 'node:fs';
import path from 'node:path';

/** Third-party route files and OpenStreetMap extracts, which are kept outside the repository. */
const REFERENCE_DIRECTORY = path.resolve(process.env.WAYREEL_REFERENCE_DATA ?? '../shared');

/** Tests that need the reference data are skipped without it, unless CI requires them to run. */
export const shouldSkipReferenceTests =
  !existsSync(REFERENCE_DIRECTORY) && process.env.WAYREEL_REQUIRE_REFERENCE_DATA !== '1';

export function getReferencePath(...segments: string[]): string {
  return path.join(REFERENCE_DIRECTORY, ...segments);
}

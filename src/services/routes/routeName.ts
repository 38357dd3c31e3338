import { MAX_ROUTE_NAME_LENGTH } from '../../types/route';

/** One trimmed line of at most `MAX_ROUTE_NAME_LENGTH` code points. Empty for a blank name. */
export function normalizeRouteName(name: string): string {
  // A code point takes at most two code units.
  const codePoints = Array.from(name.trim().slice(0, 2 * MAX_ROUTE_NAME_LENGTH));
  return codePoints
    .slice(0, MAX_ROUTE_NAME_LENGTH)
    .join('')
    .replace(/\s*[\r\n\t\0]\s*/g, ' ')
    .trim();
}

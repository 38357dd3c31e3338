import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

/**
 * The app's path for a file that another app handed over, or null for any other link. The scheme
 * decides, because an Android content URI has no extension. The URI travels as hex: the router
 * percent-decodes parameters more than once, which would change it.
 */
export function getOpenFilePath(link: string): string | null {
  if (!/^(file|content):\/\//i.test(link)) return null;
  return `/open-file?hexUri=${toHex(utf8fromStringLoose(link))}`;
}

/** Null when `hexUri` is missing or not hex. */
export function decodeFileUri(hexUri = ''): string | null {
  return /^([0-9a-f]{2})+$/.test(hexUri) ? utf8toStringLoose(fromHex(hexUri)) : null;
}

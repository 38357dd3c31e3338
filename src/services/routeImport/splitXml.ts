import { RouteFileError } from './routeFileError';
import type { TextStream } from './TextStream';
import { CDATA, COMMENT, INSTRUCTION, TAG } from './xmlPatterns';

/** GPX and TCX files nest about 10 elements deep. */
const MAX_DEPTH = 64;

const MARKUP = new RegExp([TAG, COMMENT, CDATA, INSTRUCTION].join('|'), 'y');

/** A part of the document that starts and ends outside any tag. */
export interface XmlFragment {
  text: string;
  lineNumber: number;
  /** The elements that are open where `text` starts and ends, outermost first. */
  openNamesAtStart: string[];
  openNamesAtEnd: string[];
}

/** Applies matched markup to `openNames`. Returns false when it breaks the nesting. */
function updateOpenNames(openNames: string[], match: RegExpExecArray, isRoot: boolean): boolean {
  const name = match[2];
  if (name === undefined) return true;
  if (match[1] === '/') {
    if (openNames[openNames.length - 1] !== name) return false;
    openNames.pop();
    return true;
  }
  if (openNames.length === 0 && !isRoot) return false;
  if (!match[0].endsWith('/>')) openNames.push(name);
  return true;
}

/**
 * Cuts the root element into fragments of about one chunk each, because fast-xml-parser reads its
 * whole input in one blocking call. At a fault in the nesting, the text before the fault is handed
 * over first, so the earliest fault is the one reported, wherever the cuts are.
 */
export function* splitXml(
  stream: TextStream,
  onFragment: (fragment: XmlFragment) => void,
): Generator<number | void, void> {
  const openNames: string[] = [];
  let openNamesAtStart: string[] = [];
  let scannedLength = 0;
  let isRoot = true;

  function cutFragment(length: number): void {
    const { lineNumber } = stream;
    const openNamesAtEnd = [...openNames];
    const text = stream.consume(length);
    if (text) onFragment({ text, lineNumber, openNamesAtStart, openNamesAtEnd });
    openNamesAtStart = openNamesAtEnd;
  }

  while (openNames.length <= MAX_DEPTH) {
    let index = stream.text.indexOf('<', scannedLength);
    if (index >= stream.chunkSize && openNames.length > 0) {
      cutFragment(index);
      index = scannedLength = 0;
      yield;
    }
    MARKUP.lastIndex = index;
    const match = index === -1 ? null : MARKUP.exec(stream.text);
    // The markup may be incomplete. Doubling the unscanned text keeps the retries linear in time.
    if (!match && (yield* stream.readMore(stream.text.length - scannedLength))) continue;
    if (!match || !updateOpenNames(openNames, match, isRoot)) {
      cutFragment(index === -1 ? stream.text.length : index);
      if (index === -1 && openNames.length === 0) return;
      throw new RouteFileError({ cause: 'damaged', lineNumber: stream.lineNumber });
    }
    scannedLength = index + match[0].length;
    isRoot = false;
  }
  cutFragment(scannedLength);
  throw new RouteFileError({ cause: 'nestedTooDeeply' });
}

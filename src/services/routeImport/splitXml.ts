import { RouteFileError } from './routeFileError';
import type { TextStream } from './TextStream';
import { CDATA, COMMENT, INSTRUCTION, TAG } from './xmlPatterns';

/** GPX and TCX files nest about 10 elements deep. */
const MAX_DEPTH = 64;

/** Longer text, such as an embedded photo, is cut too. */
const MAX_UNCUT_TEXT_LENGTH = 4096;

const MARKUP = new RegExp([TAG, COMMENT, CDATA, INSTRUCTION].join('|'), 'y');

/** A part of the document that starts and ends outside any tag. */
export interface XmlFragment {
  text: string;
  lineNumber: number;
  /** The elements that are open where `text` starts and ends, outermost first. */
  openNamesAtStart: string[];
  openNamesAtEnd: string[];
}

/** The last index at which `text` can be cut without dividing an entity or a CRLF. */
function findTextCutIndex(text: string): number {
  const incompleteEnd = /&[^&;]*$|\r$/.exec(text.slice(-32));
  return text.length - (incompleteEnd?.[0].length ?? 0);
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
    const index = stream.text.indexOf('<', scannedLength);
    const isLongText = index === -1 && stream.text.length - scannedLength > MAX_UNCUT_TEXT_LENGTH;
    if (openNames.length > 0 && (isLongText || index >= stream.chunkSize)) {
      cutFragment(isLongText ? findTextCutIndex(stream.text) : index);
      scannedLength = 0;
      yield;
      continue;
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

import type { RouteRejection } from '../../types/routeImport';
import { RouteFileError } from './routeFileError';
import { CDATA, COMMENT, DOCTYPE, INSTRUCTION, TAG } from './xmlPatterns';

/** GPX and TCX files nest about 10 elements deep. */
const MAX_DEPTH = 64;

/** A range of the document that starts and ends between tags. */
export interface XmlFragment {
  startIndex: number;
  endIndex: number;
  /** The elements that are open at `startIndex` and at `endIndex`, outermost first. */
  openNamesAtStart: string[];
  openNamesAtEnd: string[];
}

export function getLineNumber(xml: string, index: number): number {
  const lineEnd = /\r\n?|\n/g;
  let lineNumber = 1;
  while (lineEnd.test(xml) && lineEnd.lastIndex <= index) lineNumber += 1;
  return lineNumber;
}

/** Skips the declaration, comments and document type. Returns the root element's tag. */
export function findRootElement(xml: string): { name: string; startIndex: number } {
  const markup = new RegExp(`\\s*(?:${COMMENT}|${INSTRUCTION}|(${DOCTYPE}))`, 'y');
  let index = 0;
  for (let match = markup.exec(xml); match; match = markup.exec(xml)) {
    if (match[1]?.includes('<!ENTITY')) throw new RouteFileError({ cause: 'declaresEntities' });
    index = markup.lastIndex;
  }

  const rootTag = /(\s*)<([^\s<>/!?]+)/y;
  rootTag.lastIndex = index;
  const match = rootTag.exec(xml);
  if (match) return { name: match[2], startIndex: index + match[1].length };
  if (!xml.trimStart().startsWith('<?xml')) throw new RouteFileError({ cause: 'unknownFormat' });
  throw new RouteFileError({ cause: 'damaged', lineNumber: getLineNumber(xml, index) });
}

/** Applies a matched tag to `openNames`. Returns false when it breaks the nesting. */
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
 * Cuts the document into fragments of about `fragmentLength` characters, because fast-xml-parser
 * reads its whole input in one blocking call. At a fault in the nesting it first yields the text
 * before the fault, so the earliest fault is the one reported, wherever the cuts are.
 */
export function* splitXml(
  xml: string,
  rootIndex: number,
  fragmentLength: number,
): Generator<XmlFragment, void> {
  const markup = new RegExp([TAG, COMMENT, CDATA, INSTRUCTION].join('|'), 'y');
  const openNames: string[] = [];
  let start = { startIndex: rootIndex, openNamesAtStart: [] as string[] };
  let index = rootIndex;

  for (
    ;
    index !== -1 && openNames.length <= MAX_DEPTH;
    index = xml.indexOf('<', markup.lastIndex)
  ) {
    if (index - start.startIndex >= fragmentLength && openNames.length > 0) {
      yield { ...start, endIndex: index, openNamesAtEnd: [...openNames] };
      start = { startIndex: index, openNamesAtStart: [...openNames] };
    }
    markup.lastIndex = index;
    const match = markup.exec(xml);
    if (!match || !updateOpenNames(openNames, match, index === rootIndex)) break;
  }

  const endIndex = index === -1 ? xml.length : index;
  if (endIndex > start.startIndex) yield { ...start, endIndex, openNamesAtEnd: openNames };
  if (index === -1 && openNames.length === 0) return;

  const rejection: RouteRejection =
    openNames.length > MAX_DEPTH
      ? { cause: 'nestedTooDeeply' }
      : { cause: 'damaged', lineNumber: getLineNumber(xml, endIndex) };
  throw new RouteFileError(rejection);
}

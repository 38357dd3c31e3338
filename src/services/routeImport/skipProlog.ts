import { RouteFileError } from './routeFileError';
import type { TextStream } from './TextStream';
import { COMMENT, DOCTYPE, INSTRUCTION } from './xmlPatterns';

/** A file with no root element in this many characters is refused without reading on. */
const MAX_PROLOG_LENGTH = 256 * 1024;

/** `rootName` is undefined when `text` holds no root element after its prolog. */
function measureProlog(text: string): { length: number; rootName?: string } {
  const markup = new RegExp(`\\s+|${COMMENT}|${INSTRUCTION}|(${DOCTYPE})`, 'y');
  let length = 0;
  for (let match = markup.exec(text); match; match = markup.exec(text)) {
    if (match[1]?.includes('<!ENTITY')) throw new RouteFileError({ cause: 'declaresEntities' });
    length = markup.lastIndex;
  }
  return { length, rootName: /^<(?:[\w.-]+:)?([\w.-]+)[\s/>]/.exec(text.slice(length))?.[1] };
}

/**
 * Consumes the declaration, comments and document type before the root element.
 * Returns the root's name without its namespace prefix.
 */
export function* skipProlog(stream: TextStream): Generator<number, string> {
  let prolog = measureProlog(stream.text);
  while (!prolog.rootName && stream.text.length < MAX_PROLOG_LENGTH) {
    if (!(yield* stream.readMore(stream.text.length))) break;
    prolog = measureProlog(stream.text);
  }

  const content = stream.text.trimStart();
  stream.consume(prolog.length);
  if (prolog.rootName) return prolog.rootName;
  if (content === '') throw new RouteFileError({ cause: 'empty' });
  if (!content.startsWith('<?xml')) throw new RouteFileError({ cause: 'unknownFormat' });
  throw new RouteFileError({ cause: 'damaged', lineNumber: stream.lineNumber });
}

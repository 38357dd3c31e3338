import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { RouteFileError } from './routeFileError';
import type { XmlFragment } from './splitXml';
import { CDATA, COMMENT, INSTRUCTION } from './xmlPatterns';

export type XmlAttributes = Partial<Record<string, string>>;

/** With `preserveOrder`, a node's first key is its element name or `#text`. */
export type XmlNode = Record<string, XmlNode[]> & { '#text'?: string; ':@'?: XmlAttributes };

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  jPath: false,
});

/**
 * Matches what is well-formed and never read: indentation, comments, processing instructions, and
 * elements outside `elementNames` that hold only plain text. Group 1 is a CDATA section to keep.
 */
function createUnreadMarkupPattern(elementNames: string[]): RegExp {
  const unreadName = `(?!(?:\\w+:)?(?:${elementNames.join('|')})>)([A-Za-z]\\w*(?::\\w+)?)`;
  const unreadElement = `<${unreadName}>[^<&]*</\\2>`;
  const indentation = /(?<=>)[\r\n]\s*(?=<|$)/.source;
  return new RegExp(
    [`(${CDATA})`, COMMENT, INSTRUCTION, unreadElement, indentation].join('|'),
    'g',
  );
}

/** Removing an element can leave its parent empty, so this repeats until nothing matches. */
function removeUnreadMarkup(text: string, pattern: RegExp): string {
  const remainder = text.replace(pattern, '$1');
  return remainder.length === text.length ? text : removeUnreadMarkup(remainder, pattern);
}

/** Makes a fragment a document of its own by repeating the tags that are open at its ends. */
function wrapFragment(text: string, fragment: XmlFragment): string {
  const startTags = fragment.openNamesAtStart.map((name) => `<${name}>`);
  const endTags = fragment.openNamesAtEnd.map((name) => `</${name}>`).reverse();
  return [...startTags, text, ...endTags].join('');
}

/** Validates the unabridged text, which has all of its lines. */
function findFaultLineNumber(fragment: XmlFragment): number {
  const text = fragment.text.replace(/\r\n?/g, '\n');
  const validation = XMLValidator.validate(wrapFragment(text, fragment));
  return fragment.lineNumber + (validation === true ? 0 : validation.err.line - 1);
}

/**
 * Returns a function that validates and parses one fragment. fast-xml-parser reads one
 * character at a time and most of a recorded file is times and sensor values, so
 * those are removed first.
 */
export function createFragmentParser(elementNames: string[]): (fragment: XmlFragment) => XmlNode[] {
  const unreadMarkup = createUnreadMarkupPattern(elementNames);
  return (fragment) => {
    const text = removeUnreadMarkup(fragment.text, unreadMarkup);
    const document = wrapFragment(text, fragment);
    if (XMLValidator.validate(document) === true) return parser.parse(document);
    throw new RouteFileError({ cause: 'damaged', lineNumber: findFaultLineNumber(fragment) });
  };
}

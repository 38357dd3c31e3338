import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { RouteFileError } from './routeFileError';
import { getLineNumber, splitXml, type XmlFragment } from './splitXml';

export type XmlAttributes = Partial<Record<string, string>>;

/** `path` lists the open elements from the root down, without namespace prefixes. */
export interface XmlVisitor {
  openElement(path: string[], attributes: XmlAttributes): void;
  closeElement(path: string[], text: string): void;
}

/** With `preserveOrder`, a node's first key is its element name or `#text`. */
type XmlNode = Record<string, XmlNode[]> & { '#text'?: string; ':@'?: XmlAttributes };

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  jPath: false,
});

/** Makes a fragment a document of its own by repeating the tags that are open at its ends. */
function parseFragment(xml: string, fragment: XmlFragment): XmlNode[] {
  const startTags = fragment.openNamesAtStart.map((name) => `<${name}>`);
  const endTags = fragment.openNamesAtEnd.map((name) => `</${name}>`).reverse();
  // The library reads one character at a time, and indentation is up to half of a file.
  const body = xml
    .slice(fragment.startIndex, fragment.endIndex)
    .replace(/(?:\r\n?|\n)[ \t]*/g, '\n');
  const document = [...startTags, body, ...endTags].join('');

  const validation = XMLValidator.validate(document);
  if (validation !== true) {
    const lineNumber = getLineNumber(xml, fragment.startIndex) + validation.err.line - 1;
    throw new RouteFileError({ cause: 'damaged', lineNumber });
  }
  return parser.parse(document.replace(/\n</g, '<'));
}

/**
 * Reports each element of `xml` to `visitor` in document order, one fragment per step.
 * Yields the fraction read.
 */
export function* visitXml(
  xml: string,
  visitor: XmlVisitor,
  { rootIndex, fragmentLength }: { rootIndex: number; fragmentLength: number },
): Generator<number, void> {
  const path: string[] = [];
  const texts: string[] = [];

  /** The repeated tags are the first `reopenedDepth` and the last `unclosedDepth` levels. */
  function visitNodes(
    nodes: XmlNode[],
    depth: number,
    reopenedDepth: number,
    unclosedDepth: number,
  ): void {
    nodes.forEach((node, index) => {
      if (node['#text'] !== undefined) {
        if (depth > 0) texts[depth - 1] += node['#text'];
        return;
      }
      const name = Object.keys(node)[0];
      const isReopened = index === 0 && depth < reopenedDepth;
      const isUnclosed = index === nodes.length - 1 && depth < unclosedDepth;
      if (!isReopened) {
        path.push(name);
        texts[depth] = '';
        visitor.openElement(path, node[':@'] ?? {});
      }
      visitNodes(
        node[name],
        depth + 1,
        isReopened ? reopenedDepth : 0,
        isUnclosed ? unclosedDepth : 0,
      );
      if (isUnclosed) return;
      visitor.closeElement(path, texts[depth]);
      path.pop();
    });
  }

  for (const fragment of splitXml(xml, rootIndex, fragmentLength)) {
    const nodes = parseFragment(xml, fragment);
    visitNodes(nodes, 0, fragment.openNamesAtStart.length, fragment.openNamesAtEnd.length);
    yield fragment.endIndex / xml.length;
  }
}

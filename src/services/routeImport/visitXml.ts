import { createFragmentParser, type XmlAttributes, type XmlNode } from './createFragmentParser';
import { splitXml } from './splitXml';
import type { TextStream } from './TextStream';

/** `path` lists the open elements from the root down, without namespace prefixes. */
export interface XmlVisitor {
  /** The elements that the visitor reads. Others may be left out. */
  elementNames: string[];
  openElement(path: string[], attributes: XmlAttributes): void;
  closeElement(path: string[], text: string): void;
}

/** Reports each element of `stream` to `visitor` in document order, one fragment per step. */
export function visitXml(stream: TextStream, visitor: XmlVisitor): Generator<number | void, void> {
  const parseFragment = createFragmentParser(visitor.elementNames);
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

  return splitXml(stream, (fragment) => {
    const { openNamesAtStart, openNamesAtEnd } = fragment;
    visitNodes(parseFragment(fragment), 0, openNamesAtStart.length, openNamesAtEnd.length);
  });
}

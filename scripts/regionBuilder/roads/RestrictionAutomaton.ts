import type { Restriction } from './resolveRestrictions';

/** What applies after driving a sequence of edges with which some restriction begins. */
interface PrefixRule {
  /** The vertex of the turn graph that stands for the end of the sequence. */
  vertex: number;
  forbiddenEdges: number[];
  mandatoryEdges: number[];
}

/**
 * Numbers the vertices of the turn graph and decides which turns exist. Vertex `n` is edge `n`.
 * A restriction through via ways depends on more than the current edge, so each of its via edges
 * gets a further vertex, which is reached only by driving the restriction's edges in order.
 */
export class RestrictionAutomaton {
  /** For each further vertex, the edges that lead to it, its own last. */
  private readonly histories: number[][] = [];
  private readonly rulesByPrefix = new Map<string, PrefixRule>();
  private readonly firstEdges = new Set<number>();

  constructor(
    private readonly edgeCount: number,
    restrictions: Restriction[],
  ) {
    for (const { path, isMandatory } of restrictions) {
      this.firstEdges.add(path[0]);
      for (let length = 1; length < path.length; length += 1) {
        const rule = this.ensureRule(path.slice(0, length));
        if (isMandatory) rule.mandatoryEdges.push(path[length]);
        else if (length === path.length - 1) rule.forbiddenEdges.push(path[length]);
      }
    }
  }

  get vertexCount(): number {
    return this.edgeCount + this.histories.length;
  }

  getEdgeIndex(vertex: number): number {
    return vertex < this.edgeCount ? vertex : this.getHistory(vertex).slice(-1)[0];
  }

  /** The vertex reached by turning from `vertex` onto `nextEdge`, or null if that is forbidden. */
  findNextVertex(vertex: number, nextEdge: number): number | null {
    if (vertex < this.edgeCount && !this.firstEdges.has(vertex)) return nextEdge;
    // Restrictions can overlap, so each suffix of the history may have a rule. Longest first.
    const suffixes = this.getHistory(vertex).map((_, start, history) => history.slice(start));
    if (suffixes.some((suffix) => this.isForbidden(suffix, nextEdge))) return null;
    const nextRules = suffixes.map((suffix) => this.findRule([...suffix, nextEdge]));
    return nextRules.find(Boolean)?.vertex ?? nextEdge;
  }

  private getHistory(vertex: number): number[] {
    return vertex < this.edgeCount ? [vertex] : this.histories[vertex - this.edgeCount];
  }

  private isForbidden(prefix: number[], nextEdge: number): boolean {
    const rule = this.findRule(prefix);
    if (!rule) return false;
    const skipsMandatoryEdge =
      rule.mandatoryEdges.length > 0 && !rule.mandatoryEdges.includes(nextEdge);
    return skipsMandatoryEdge || rule.forbiddenEdges.includes(nextEdge);
  }

  private findRule(prefix: number[]): PrefixRule | undefined {
    return this.rulesByPrefix.get(prefix.join());
  }

  private ensureRule(prefix: number[]): PrefixRule {
    const existingRule = this.findRule(prefix);
    if (existingRule) return existingRule;
    const vertex = prefix.length === 1 ? prefix[0] : this.vertexCount;
    if (prefix.length > 1) this.histories.push(prefix);
    const rule = { vertex, forbiddenEdges: [], mandatoryEdges: [] };
    this.rulesByPrefix.set(prefix.join(), rule);
    return rule;
  }
}

import FlatQueue from 'flatqueue';

import { ARC_SIZE, NO_MIDDLE } from '../../../src/services/directions/roadFormat';
import { ArcLists } from './ArcLists';
import type { WeightedGraph } from './buildTurnGraph';
import { WitnessSearch } from './WitnessSearch';

/** A contraction hierarchy. Each vertex lists only its arcs to and from vertices of higher rank. */
export interface Hierarchy {
  /** The vertices from the lowest rank to the highest. */
  order: Int32Array;
  outgoing: ArcLists;
  incoming: ArcLists;
}

const SHORTCUT_RATIO_WEIGHT = 10;
/** A vertex whose priority has risen still goes next if it is within this of the best. */
const PRIORITY_TOLERANCE = 1;
// A witness search settles this many vertices: few to estimate a priority, more before a removal.
const QUICK_SETTLED_COUNT = 6;
const THOROUGH_SETTLED_COUNT = 80;

/** A graph from which vertices are removed one by one. A removed vertex keeps its own lists. */
class ShrinkingGraph {
  readonly outgoing: ArcLists;
  readonly incoming: ArcLists;
  private readonly witnessSearch: WitnessSearch;
  /** The length of the longest chain of removed vertices below each vertex. */
  private readonly depths: Int32Array;

  constructor({ vertexCount, sources, targets, costs }: WeightedGraph) {
    this.outgoing = new ArcLists(vertexCount, sources);
    this.incoming = new ArcLists(vertexCount, targets);
    this.witnessSearch = new WitnessSearch(vertexCount, this.outgoing, this.incoming);
    this.depths = new Int32Array(vertexCount);
    sources.forEach((source, arc) => this.addArc(source, targets[arc], costs[arc], NO_MIDDLE));
  }

  /** Lower goes first: few shortcuts for the arcs removed, and spread evenly over the graph. */
  estimatePriority(vertex: number): number {
    const shortcutCount = this.witnessSearch.findShortcuts(vertex, QUICK_SETTLED_COUNT).length;
    const arcCount = this.outgoing.countArcs(vertex) + this.incoming.countArcs(vertex);
    return this.depths[vertex] + (SHORTCUT_RATIO_WEIGHT * shortcutCount) / Math.max(1, arcCount);
  }

  removeVertex(vertex: number): void {
    const shortcuts = this.witnessSearch.findShortcuts(vertex, THOROUGH_SETTLED_COUNT);
    this.detachNeighbors(vertex, this.outgoing, this.incoming);
    this.detachNeighbors(vertex, this.incoming, this.outgoing);
    for (const { source, target, cost } of shortcuts) this.addArc(source, target, cost, vertex);
  }

  private addArc(source: number, target: number, cost: number, middle: number): void {
    this.outgoing.addArc(source, target, cost, middle);
    this.incoming.addArc(target, source, cost, middle);
  }

  private detachNeighbors(vertex: number, lists: ArcLists, oppositeLists: ArcLists): void {
    for (let arc = lists.starts[vertex]; arc < lists.ends[vertex]; arc += ARC_SIZE) {
      const neighbor = lists.values[arc];
      oppositeLists.removeArc(neighbor, vertex);
      this.depths[neighbor] = Math.max(this.depths[neighbor], this.depths[vertex] + 1);
    }
  }
}

/** Chooses the order as it goes. A priority is checked again only when its vertex comes up. */
export function contractGraph(weightedGraph: WeightedGraph): Hierarchy {
  const { vertexCount } = weightedGraph;
  const graph = new ShrinkingGraph(weightedGraph);
  const queue = new FlatQueue<number>(vertexCount);
  for (let vertex = 0; vertex < vertexCount; vertex += 1) {
    queue.push(vertex, graph.estimatePriority(vertex));
  }

  const order = new Int32Array(vertexCount);
  for (let rank = 0; rank < vertexCount;) {
    const vertex = queue.pop()!;
    const priority = graph.estimatePriority(vertex);
    if (priority > (queue.peekValue() ?? Infinity) + PRIORITY_TOLERANCE) {
      queue.push(vertex, priority);
    } else {
      graph.removeVertex(vertex);
      order[rank++] = vertex;
    }
  }
  return { order, outgoing: graph.outgoing, incoming: graph.incoming };
}

/** Reuses the order of another metric's hierarchy, which is faster and keeps the same edge IDs. */
export function contractGraphInOrder(weightedGraph: WeightedGraph, order: Int32Array): Hierarchy {
  const graph = new ShrinkingGraph(weightedGraph);
  for (const vertex of order) graph.removeVertex(vertex);
  return { order, outgoing: graph.outgoing, incoming: graph.incoming };
}

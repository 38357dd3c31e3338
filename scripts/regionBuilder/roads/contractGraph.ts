import FlatQueue from 'flatqueue';

import { ARC_SIZE, NO_MIDDLE } from '../../../src/services/directions/roadFormat';
import { ArcLists } from './ArcLists';
import type { WeightedGraph } from './buildTurnGraph';
import { WitnessSearch } from './WitnessSearch';

/** A contraction hierarchy. Each vertex lists only its arcs to and from vertices of higher rank. */
export interface Hierarchy {
  outgoing: ArcLists;
  incoming: ArcLists;
}

const SHORTCUT_RATIO_WEIGHT = 10;
/** A vertex whose priority has risen still goes next if it is within this of the best. */
const PRIORITY_TOLERANCE = 1;
// A witness search settles this many vertices: few to estimate a priority, more before a removal.
const QUICK_SETTLED_COUNT = 6;
const THOROUGH_SETTLED_COUNT = 80;
const REORDERED_FRACTION = 0.02;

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

/** Removes `vertices` and returns their order. A priority is updated when its vertex comes up. */
function removeByPriority(graph: ShrinkingGraph, vertices: Int32Array): Int32Array {
  const queue = new FlatQueue<number>(vertices.length);
  for (const vertex of vertices) queue.push(vertex, graph.estimatePriority(vertex));

  const order = new Int32Array(vertices.length);
  for (let rank = 0; rank < order.length;) {
    const vertex = queue.pop()!;
    const priority = graph.estimatePriority(vertex);
    if (priority > (queue.peekValue() ?? Infinity) + PRIORITY_TOLERANCE) {
      queue.push(vertex, priority);
    } else {
      graph.removeVertex(vertex);
      order[rank++] = vertex;
    }
  }
  return order;
}

/** `order` lists the vertices from the lowest rank to the highest. */
export function contractGraph(weightedGraph: WeightedGraph): Hierarchy & { order: Int32Array } {
  const graph = new ShrinkingGraph(weightedGraph);
  const vertices = new Int32Array(weightedGraph.vertexCount).map((_, vertex) => vertex);
  const order = removeByPriority(graph, vertices);
  return { order, outgoing: graph.outgoing, incoming: graph.incoming };
}

/**
 * Follows the order of another metric's hierarchy, which is fast and leaves most tiles equal.
 * The top is ordered anew, because a different set of roads carries the long trips.
 */
export function recontractGraph(weightedGraph: WeightedGraph, order: Int32Array): Hierarchy {
  const graph = new ShrinkingGraph(weightedGraph);
  const keptCount = Math.floor(order.length * (1 - REORDERED_FRACTION));
  for (const vertex of order.subarray(0, keptCount)) graph.removeVertex(vertex);
  removeByPriority(graph, order.subarray(keptCount));
  return { outgoing: graph.outgoing, incoming: graph.incoming };
}

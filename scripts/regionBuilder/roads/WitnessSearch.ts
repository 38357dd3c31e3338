import FlatQueue from 'flatqueue';

import * as roadFormat from '../../../src/services/directions/roadFormat';
import type { ArcLists } from './ArcLists';

// A local copy: tsx and Vitest read an import through a getter, which slows the loops by a third.
const { ARC_SIZE } = roadFormat;

interface Shortcut {
  source: number;
  target: number;
  cost: number;
}

/** Finds the shortcuts that removing a vertex needs: the paths through it that have no witness. */
export class WitnessSearch {
  private readonly costs: Float64Array;
  private readonly reachedVertices: number[] = [];
  private readonly queue = new FlatQueue<number>();

  constructor(
    vertexCount: number,
    private readonly outgoing: ArcLists,
    private readonly incoming: ArcLists,
  ) {
    this.costs = new Float64Array(vertexCount).fill(Infinity);
  }

  /** A search that `maxSettledCount` stops early adds a needless shortcut, never a wrong one. */
  findShortcuts(vertex: number, maxSettledCount: number): Shortcut[] {
    const { incoming, outgoing } = this;
    const shortcuts: Shortcut[] = [];
    const radiusMargin = this.getRadiusMargin(vertex);
    for (let inArc = incoming.starts[vertex]; inArc < incoming.ends[vertex]; inArc += ARC_SIZE) {
      const source = incoming.values[inArc];
      const inCost = incoming.values[inArc + 1];
      this.searchAround(source, vertex, inCost + radiusMargin, maxSettledCount);
      for (let arc = outgoing.starts[vertex]; arc < outgoing.ends[vertex]; arc += ARC_SIZE) {
        const target = outgoing.values[arc];
        const cost = inCost + outgoing.values[arc + 1];
        if (target !== source && !this.hasWitness(target, cost)) {
          shortcuts.push({ source, target, cost });
        }
      }
    }
    return shortcuts;
  }

  /**
   * How far beyond the cost of the arc into `vertex` a search must reach. It can stop one arc short
   * of each target, since `hasWitness` adds that arc. Without another arc into any target, no
   * search is needed and the margin is -Infinity.
   */
  private getRadiusMargin(vertex: number): number {
    const { incoming, outgoing } = this;
    let margin = -Infinity;
    for (let arc = outgoing.starts[vertex]; arc < outgoing.ends[vertex]; arc += ARC_SIZE) {
      const target = outgoing.values[arc];
      for (let last = incoming.starts[target]; last < incoming.ends[target]; last += ARC_SIZE) {
        if (incoming.values[last] === vertex) continue;
        margin = Math.max(margin, outgoing.values[arc + 1] - incoming.values[last + 1]);
      }
    }
    return margin;
  }

  private hasWitness(target: number, maxCost: number): boolean {
    const { values, starts, ends } = this.incoming;
    for (let arc = starts[target]; arc < ends[target]; arc += ARC_SIZE) {
      if (this.costs[values[arc]] + values[arc + 1] <= maxCost) return true;
    }
    return false;
  }

  /** Dijkstra's algorithm from `source` up to `radius`, around `avoidedVertex`. */
  private searchAround(
    source: number,
    avoidedVertex: number,
    radius: number,
    maxSettledCount: number,
  ): void {
    const { costs, queue, reachedVertices } = this;
    const { values, starts, ends } = this.outgoing;
    while (reachedVertices.length > 0) costs[reachedVertices.pop()!] = Infinity;
    queue.clear();
    costs[source] = 0;
    reachedVertices.push(source);
    queue.push(source, 0);

    for (let settledCount = 0; queue.length > 0 && settledCount < maxSettledCount;) {
      const cost = queue.peekValue()!;
      const vertex = queue.pop()!;
      if (cost > costs[vertex]) continue;
      settledCount += 1;
      for (let arc = starts[vertex], end = ends[vertex]; arc < end; arc += ARC_SIZE) {
        const neighbor = values[arc];
        const nextCost = cost + values[arc + 1];
        if (nextCost > radius || nextCost >= costs[neighbor] || neighbor === avoidedVertex)
          continue;
        if (costs[neighbor] === Infinity) reachedVertices.push(neighbor);
        costs[neighbor] = nextCost;
        queue.push(neighbor, nextCost);
      }
    }
  }
}

import FlatQueue from 'flatqueue';

import type { HierarchyTiles } from './openRoadNetwork';
import { ARC_SIZE, type ArcDirection, NO_MIDDLE, TILE_SHIFT, TILE_SIZE } from './roadFormat';

export interface Seed {
  vertex: number;
  cost: number;
}

/** The cheapest known way between a seed and `vertex`. */
export interface Label extends Seed {
  /** Null for a seed. */
  parent: Label | null;
  /** The middle of the arc between `parent` and `vertex`. */
  middle: number;
  isSettled: boolean;
  /** A cheaper way leads down from a higher vertex, so no shortest path climbs through here. */
  isStalled: boolean;
}

/** Dijkstra's algorithm over the arcs that lead up the hierarchy, with stall-on-demand. */
export class UpwardSearch {
  readonly labels = new Map<number, Label>();
  private readonly queue = new FlatQueue<Label>();

  constructor(
    private readonly tiles: HierarchyTiles,
    private readonly direction: ArcDirection,
    seeds: Seed[],
  ) {
    for (const { vertex, cost } of seeds) {
      if (cost < (this.labels.get(vertex)?.cost ?? Infinity)) {
        this.addLabel(vertex, cost, null, NO_MIDDLE);
      }
    }
  }

  /** No label that is still to be settled costs less. */
  getNextCost(): number {
    return this.queue.peekValue() ?? Infinity;
  }

  /** Returns null when the next entry of the queue was superseded. The queue must not be empty. */
  settleNextLabel(): Label | null {
    const label = this.queue.pop()!;
    if (this.labels.get(label.vertex) !== label) return null;
    const tile = this.tiles.getTile(label.vertex >> TILE_SHIFT);
    const firstList = 2 * (label.vertex % TILE_SIZE);
    label.isSettled = true;
    label.isStalled = this.hasCheaperDescent(label, tile, firstList + 1 - this.direction);
    if (!label.isStalled) this.relaxArcs(label, tile, firstList + this.direction);
    return label;
  }

  private hasCheaperDescent({ cost }: Label, tile: Int32Array, list: number): boolean {
    const { labels } = this;
    for (let arc = tile[list], end = tile[list + 1]; arc < end; arc += ARC_SIZE) {
      const higherLabel = labels.get(tile[arc]);
      if (higherLabel !== undefined && higherLabel.cost + tile[arc + 1] < cost) return true;
    }
    return false;
  }

  private relaxArcs(label: Label, tile: Int32Array, list: number): void {
    const { labels } = this;
    for (let arc = tile[list], end = tile[list + 1]; arc < end; arc += ARC_SIZE) {
      const neighbor = tile[arc];
      const cost = label.cost + tile[arc + 1];
      const knownLabel = labels.get(neighbor);
      if (knownLabel === undefined || cost < knownLabel.cost) {
        this.addLabel(neighbor, cost, label, tile[arc + 2]);
      }
    }
  }

  private addLabel(vertex: number, cost: number, parent: Label | null, middle: number): void {
    const label = { vertex, cost, parent, middle, isSettled: false, isStalled: false };
    this.labels.set(vertex, label);
    this.queue.push(label, cost);
  }
}

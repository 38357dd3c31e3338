import FlatQueue from 'flatqueue';

import type { RoadEdge } from '../src/services/directions/roadEdge';
import { getEdgeCost, getTurnCost, type Metric } from '../src/services/directions/routeCost';
import { decodeTurn } from '../src/services/directions/turnCode';

/**
 * The cost from the end of `source` to the start of `target` by Dijkstra's algorithm over single
 * turns, without the hierarchy. Infinity when there is no path.
 */
export function findCostByDijkstra(
  edges: RoadEdge[],
  metric: Metric,
  source: RoadEdge,
  target: RoadEdge,
): number {
  const isSettled = new Uint8Array(edges.length);
  const queue = new FlatQueue<number>();
  function pushTurns(edge: RoadEdge, endCost: number, isFirstTurn: boolean): void {
    edge.nextEdgeIds.forEach((nextId, index) => {
      const turn = decodeTurn(edge.turnCodes[index]);
      if (turn.isDepartureOnly && !isFirstTurn) return;
      queue.push(nextId, endCost + getTurnCost(turn, metric));
    });
  }

  pushTurns(source, 0, true);
  while (queue.length > 0) {
    const cost = queue.peekValue()!;
    const edge = edges[queue.pop()!];
    if (edge === target) return cost;
    if (isSettled[edge.id]) continue;
    isSettled[edge.id] = 1;
    pushTurns(edge, cost + getEdgeCost(edge, metric), false);
  }
  return Infinity;
}

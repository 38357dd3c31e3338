import type { Turn } from './turnCode';

/** Each metric has its own hierarchy. */
export type Metric = 'fastest' | 'tollFree';

/** A cost is a travel time in centiseconds, plus penalties. */
export const COST_PER_SECOND = 100;

// Tolls are penalized rather than removed, so that a route that must use one keeps it short.
const TOLL_ENTRY_PENALTY_S = 6 * 3600;
const TOLL_DURATION_FACTOR = 10;

export function getEdgeCost(edge: { durationCs: number; isToll: boolean }, metric: Metric): number {
  const isPenalized = metric === 'tollFree' && edge.isToll;
  return edge.durationCs * (isPenalized ? TOLL_DURATION_FACTOR : 1);
}

export function getTurnCost(turn: Turn, metric: Metric): number {
  const tollPenaltyS = metric === 'tollFree' && turn.entersToll ? TOLL_ENTRY_PENALTY_S : 0;
  return (turn.delayS + turn.penaltyMin * 60 + tollPenaltyS) * COST_PER_SECOND;
}

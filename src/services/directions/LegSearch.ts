import { HierarchySearch, type Meeting } from './HierarchySearch';
import type { HierarchyTiles, RoadNetwork } from './openRoadNetwork';
import { getEdgeCost, getTurnCost, type Metric } from './routeCost';
import type { Snap } from './snapWaypoint';
import { decodeTurn } from './turnCode';
import { unpackPath } from './unpackPath';
import type { Seed } from './UpwardSearch';

/** A way to leave a waypoint, with the cost of the route up to there. */
export interface Departure {
  snap: Snap;
  cost: number;
}

/** The part of a route between two consecutive waypoints. */
export interface Leg {
  departure: Departure;
  arrival: Snap;
  /** From the departure's edge to the arrival's. */
  edgeIds: number[];
  /** Includes the departure's cost. */
  cost: number;
}

export function selectCheapest<Item extends { cost: number }>(items: Item[]): Item | undefined {
  return [...items].sort((first, second) => first.cost - second.cost)[0];
}

/** Connects positions on edges to the hierarchy, whose paths run from edge start to edge start. */
export class LegSearch {
  readonly tiles: HierarchyTiles;
  readonly hierarchySearch: HierarchySearch;
  private readonly sources: (Seed & { departure: Departure })[];
  private readonly targets: (Seed & { arrival: Snap })[];

  constructor(
    network: RoadNetwork,
    readonly metric: Metric,
    private readonly departures: Departure[],
    private readonly arrivals: Snap[],
  ) {
    // Starting after the first turn lets a route come back to an earlier point of its first edge.
    this.sources = departures.flatMap((departure) => {
      const { edge, fraction } = departure.snap;
      const endCost = departure.cost + (1 - fraction) * getEdgeCost(edge, metric);
      return edge.nextEdgeIds.map((vertex, index) => {
        const cost = endCost + getTurnCost(decodeTurn(edge.turnCodes[index]), metric);
        return { vertex, cost, departure };
      });
    });
    this.targets = arrivals.map((arrival) => {
      const cost = arrival.fraction * getEdgeCost(arrival.edge, metric);
      return { vertex: arrival.edge.id, cost, arrival };
    });
    this.tiles = network.hierarchies[metric];
    this.hierarchySearch = new HierarchySearch(this.tiles, this.sources, this.targets);
  }

  findBestLeg(): Leg | undefined {
    const directLeg = selectCheapest(this.listDirectLegs());
    const meeting = this.hierarchySearch.findBestMeeting(directLeg?.cost);
    return meeting ? this.createLeg(meeting) : directLeg;
  }

  createLeg(meeting: Meeting): Leg {
    const vertices = unpackPath(this.tiles, meeting);
    const lastVertex = vertices[vertices.length - 1];
    const { departure } = selectCheapest(
      this.sources.filter((seed) => seed.vertex === vertices[0]),
    )!;
    const { arrival } = this.targets.find((seed) => seed.vertex === lastVertex)!;
    return {
      departure,
      arrival,
      edgeIds: [departure.snap.edge.id, ...vertices],
      cost: meeting.cost,
    };
  }

  private listDirectLegs(): Leg[] {
    return this.departures.flatMap((departure) => {
      const { edge, fraction } = departure.snap;
      return this.arrivals
        .filter((arrival) => arrival.edge.id === edge.id && arrival.fraction >= fraction)
        .map((arrival) => ({
          departure,
          arrival,
          edgeIds: [edge.id],
          cost: departure.cost + (arrival.fraction - fraction) * getEdgeCost(edge, this.metric),
        }));
    });
  }
}

import { getEdgeCost, getTurnCost, type Metric } from '../../../src/services/directions/routeCost';
import { decodeTurn, encodeTurn } from '../../../src/services/directions/turnCode';
import { buildEdges, type Edge, getEndNode, getStartNode, isReverseEdge } from './buildEdges';
import { describeTurn } from './describeTurn';
import { groupIndexes, listGroup } from './groupIndexes';
import type { Junction } from './junction';
import { NumberList } from './NumberList';
import type { RoadData } from './readRoads';
import { resolveRestrictions } from './resolveRestrictions';
import { RestrictionAutomaton } from './RestrictionAutomaton';

/** The turns of vertex `v` are at `turnOffsets[v]` up to `turnOffsets[v + 1]` in the turn arrays. */
export interface TurnGraph {
  /** By vertex. Vertices from `originalEdgeCount` on repeat the via edges of restrictions. */
  edges: Edge[];
  originalEdgeCount: number;
  turnOffsets: Int32Array;
  turnTargets: Int32Array;
  turnCodes: Int32Array;
}

/** Arcs in parallel arrays. An arc costs its source edge and the turn at the end of it. */
export interface WeightedGraph {
  vertexCount: number;
  sources: Int32Array;
  targets: Int32Array;
  costs: Int32Array;
}

export function buildTurnGraph(data: RoadData, drivingSide: 'left' | 'right'): TurnGraph {
  const edges = buildEdges(data);
  const groupEdges = (getNode: (edge: Edge) => number): ReturnType<typeof groupIndexes> =>
    groupIndexes(edges.length, data.nodes.nodeCount, (index) => getNode(edges[index]));
  const edgesByStartNode = groupEdges(getStartNode);
  const edgesByEndNode = groupEdges(getEndNode);
  const restrictions = resolveRestrictions(data, { edges, edgesByStartNode });
  const automaton = new RestrictionAutomaton(edges.length, restrictions);
  const vertexEdges = Array.from(
    { length: automaton.vertexCount },
    (_, vertex) => edges[automaton.getEdgeIndex(vertex)],
  );

  function listNextVertices(vertex: number): number[] {
    const from = vertexEdges[vertex];
    const isBlocked = data.obstacles.get(getEndNode(from))?.access === 'none';
    return listGroup(edgesByStartNode, getEndNode(from))
      .filter((next) => !isBlocked || isReverseEdge(from, edges[next]))
      .map((next) => automaton.findNextVertex(vertex, next))
      .filter((nextVertex) => nextVertex !== null);
  }

  function createJunction(from: Edge, nextVertices: number[]): Junction {
    const node = getEndNode(from);
    return {
      from,
      exits: nextVertices.map((next) => vertexEdges[next]).filter((to) => !isReverseEdge(from, to)),
      otherEdges: [...listGroup(edgesByStartNode, node), ...listGroup(edgesByEndNode, node)]
        .map((index) => edges[index])
        .filter((edge) => edge !== from && !isReverseEdge(from, edge)),
      obstacle: data.obstacles.get(node),
      drivingSide: from.road.attributes.drivingSide ?? drivingSide,
    };
  }

  const turnOffsets = new Int32Array(vertexEdges.length + 1);
  const turnTargets = new NumberList(Int32Array);
  const turnCodes = new NumberList(Int32Array);
  vertexEdges.forEach((from, vertex) => {
    const nextVertices = listNextVertices(vertex);
    const junction = createJunction(from, nextVertices);
    for (const nextVertex of nextVertices) {
      turnTargets.push(nextVertex);
      turnCodes.push(encodeTurn(describeTurn(junction, vertexEdges[nextVertex])));
    }
    turnOffsets[vertex + 1] = turnTargets.length;
  });
  return {
    edges: vertexEdges,
    originalEdgeCount: edges.length,
    turnOffsets,
    turnTargets: turnTargets.toArray(),
    turnCodes: turnCodes.toArray(),
  };
}

/** The arcs that a route may use anywhere. */
export function weighTurnGraph(graph: TurnGraph, metric: Metric): WeightedGraph {
  const sources = new NumberList(Int32Array);
  const targets = new NumberList(Int32Array);
  const costs = new NumberList(Int32Array);
  graph.edges.forEach((edge, vertex) => {
    for (let index = graph.turnOffsets[vertex]; index < graph.turnOffsets[vertex + 1]; index += 1) {
      const turn = decodeTurn(graph.turnCodes[index]);
      if (turn.isDepartureOnly || graph.turnTargets[index] === vertex) continue;
      sources.push(vertex);
      targets.push(graph.turnTargets[index]);
      costs.push(getEdgeCost(edge, metric) + getTurnCost(turn, metric));
    }
  });
  return {
    vertexCount: graph.edges.length,
    sources: sources.toArray(),
    targets: targets.toArray(),
    costs: costs.toArray(),
  };
}

import type { WeightedGraph } from './buildTurnGraph';
import { groupIndexes } from './groupIndexes';

/** By vertex, 1 or 0: whether it leads to a main component, and whether one leads to it. */
export interface Connectivity {
  canDepart: Uint8Array;
  canArrive: Uint8Array;
}

/** A component of this size is a network of its own, such as an island's. */
const MAIN_COMPONENT_SIZE = 1000;

/** Breadth-first search. `claimVertex` marks a vertex, and returns false to keep the search out. */
type Traverse = (starts: number[], claimVertex: (vertex: number) => boolean) => number[];

function createTraversal(vertexCount: number, tails: Int32Array, heads: Int32Array): Traverse {
  const { offsets, members } = groupIndexes(tails.length, vertexCount, (arc) => tails[arc]);
  return (starts, claimVertex) => {
    const visited = starts.filter(claimVertex);
    for (const vertex of visited) {
      for (let offset = offsets[vertex]; offset < offsets[vertex + 1]; offset += 1) {
        const head = heads[members[offset]];
        if (claimVertex(head)) visited.push(head);
      }
    }
    return visited;
  };
}

/** A strongly connected component is what a pivot both reaches and is reached from. */
function findComponents(vertexCount: number, forward: Traverse, backward: Traverse): number[][] {
  const isAssigned = new Uint8Array(vertexCount);
  const lastPivots = new Int32Array(vertexCount).fill(-1);
  const components: number[][] = [];
  for (let pivot = 0; pivot < vertexCount; pivot += 1) {
    if (isAssigned[pivot]) continue;
    forward([pivot], (vertex) => {
      if (isAssigned[vertex] || lastPivots[vertex] === pivot) return false;
      lastPivots[vertex] = pivot;
      return true;
    });
    const component = backward([pivot], (vertex) => {
      if (isAssigned[vertex] || lastPivots[vertex] !== pivot) return false;
      isAssigned[vertex] = 1;
      return true;
    });
    components.push(component);
  }
  return components;
}

function markReachable(vertexCount: number, starts: number[], traverse: Traverse): Uint8Array {
  const isReachable = new Uint8Array(vertexCount);
  traverse(starts, (vertex) => {
    if (isReachable[vertex]) return false;
    isReachable[vertex] = 1;
    return true;
  });
  return isReachable;
}

/** Only public vertices count toward a component's size: an airfield is no road network. */
export function findConnectivity(
  { vertexCount, sources, targets }: WeightedGraph,
  isPublicVertex: (vertex: number) => boolean,
): Connectivity {
  const forward = createTraversal(vertexCount, sources, targets);
  const backward = createTraversal(vertexCount, targets, sources);
  const components = findComponents(vertexCount, forward, backward);
  const sizes = components.map((component) => component.filter(isPublicVertex).length);
  const largestSize = sizes.reduce((first, second) => Math.max(first, second), 0);
  const minSize = Math.min(MAIN_COMPONENT_SIZE, largestSize / 2);
  const pivots = components.filter((_, index) => sizes[index] >= minSize).map(([pivot]) => pivot);
  return {
    canDepart: markReachable(vertexCount, pivots, backward),
    canArrive: markReachable(vertexCount, pivots, forward),
  };
}

import { NodeCollector } from '../NodeCollector';
import type { OsmRelation, ReadOsmElements } from '../osm';
import { type Obstacle, parseObstacle } from './accessTags';
import type { NodeTable } from './NodeTable';
import { parseDrivingSide, parseRoadAttributes, type RoadAttributes } from './roadTags';

/** A drivable way, or a run of its nodes where the extract lacks some of them. */
export interface Road {
  wayId: number;
  attributes: RoadAttributes;
  nodeIndexes: number[];
}

export interface RoadData {
  nodes: NodeTable;
  /** By node index. */
  obstacles: Map<number, Obstacle>;
  roads: Road[];
  restrictions: OsmRelation[];
  /** The `driving_side` tags of relations, which country boundaries carry. */
  taggedDrivingSides: ('left' | 'right')[];
}

/** Splits at missing nodes, and drops immediately repeated ones. */
function resolveNodeRuns(nodeIds: number[], nodes: NodeTable): number[][] {
  const runs: number[][] = [[]];
  for (const nodeId of nodeIds) {
    const nodeIndex = nodes.findIndex(nodeId);
    const run = runs[runs.length - 1];
    if (nodeIndex === -1) runs.push([]);
    else if (nodeIndex !== run.at(-1)) run.push(nodeIndex);
  }
  // A copy has no spare capacity, which matters with millions of short arrays.
  return runs.filter((run) => run.length > 1).map((run) => run.slice());
}

/** Returns one object for all equal attributes, which the ways of a street mostly have. */
function createAttributePool(): (attributes: RoadAttributes) => RoadAttributes {
  const attributesByKey = new Map<string, RoadAttributes>();
  return (attributes) => {
    const key = JSON.stringify(attributes);
    if (!attributesByKey.has(key)) attributesByKey.set(key, attributes);
    return attributesByKey.get(key)!;
  };
}

/** Collects what routing needs in one pass over the elements. */
export async function readRoads(readElements: ReadOsmElements): Promise<RoadData> {
  const nodeCollector = new NodeCollector();
  const obstacles = new Map<number, Obstacle>();
  let nodes: NodeTable | undefined;
  const roads: Road[] = [];
  const shareAttributes = createAttributePool();
  const restrictions: OsmRelation[] = [];
  const taggedDrivingSides: RoadData['taggedDrivingSides'] = [];

  for await (const elements of readElements()) {
    for (const element of elements) {
      if (element.type === 'node') {
        const nodeIndex = nodeCollector.addNode(element);
        const obstacle = element.tags && parseObstacle(element.tags);
        if (obstacle) obstacles.set(nodeIndex, obstacle);
      } else if (element.type === 'way') {
        const attributes = element.tags && parseRoadAttributes(element.tags);
        if (!attributes) continue;
        nodes ??= nodeCollector.createTable();
        for (const nodeIndexes of resolveNodeRuns(element.refs, nodes)) {
          roads.push({ wayId: element.id, attributes: shareAttributes(attributes), nodeIndexes });
        }
      } else if (element.tags) {
        if (element.tags.type?.startsWith('restriction')) restrictions.push(element);
        const drivingSide = parseDrivingSide(element.tags);
        if (drivingSide) taggedDrivingSides.push(drivingSide);
      }
    }
  }

  nodes ??= nodeCollector.createTable();
  return { nodes, obstacles, roads, restrictions, taggedDrivingSides };
}

import type { OsmRelation, OsmTags } from '../osm';
import { type Edge, getEndNode, isReverseEdge } from './buildEdges';
import { type IndexGroups, listGroup } from './groupIndexes';
import type { RoadData } from './readRoads';

/** A sequence of edge indexes that must not be driven, or that must be once it is entered. */
export interface Restriction {
  path: number[];
  isMandatory: boolean;
}

interface Network {
  edges: Edge[];
  edgesByStartNode: IndexGroups;
}

const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];
const MAX_VIA_EDGE_COUNT = 32;

/** The restriction that binds a car, such as `no_left_turn`. */
function getCarRestriction(tags: OsmTags = {}): string | undefined {
  const exemptModes = tags.except?.split(';').map((mode) => mode.trim()) ?? [];
  if (CAR_MODES.some((mode) => exemptModes.includes(mode))) return undefined;
  const isForCars = ['restriction', 'restriction:motorcar'].includes(tags.type ?? '');
  const value =
    CAR_MODES.map((mode) => tags[`restriction:${mode}`]).find(Boolean) ??
    (isForCars ? tags.restriction : undefined);
  return value && /^(no|only)_/.test(value) && !value.endsWith('_on_red') ? value : undefined;
}

function listMemberIds(relation: OsmRelation, role: string, type: 'node' | 'way'): number[] {
  return relation.members
    .filter((member) => member.role === role && member.type === type)
    .map((member) => member.ref);
}

/** Every extension of `path` that runs along all of `viaWayIds` and ends on one of `toWayIds`. */
function completePaths(
  network: Network,
  path: number[],
  viaWayIds: number[],
  toWayIds: number[],
): number[][] {
  const { edges, edgesByStartNode } = network;
  const lastEdge = edges[path[path.length - 1]];
  const isViaComplete = viaWayIds.every((id) => path.some((edge) => edges[edge].road.wayId === id));
  return listGroup(edgesByStartNode, getEndNode(lastEdge)).flatMap((next) => {
    const { wayId } = edges[next].road;
    if (isViaComplete && toWayIds.includes(wayId)) return [[...path, next]];
    const continuesVia =
      viaWayIds.includes(wayId) &&
      !isReverseEdge(lastEdge, edges[next]) &&
      !path.includes(next) &&
      path.length <= MAX_VIA_EDGE_COUNT;
    return continuesVia ? completePaths(network, [...path, next], viaWayIds, toWayIds) : [];
  });
}

function indexEdgesByWayId(edges: Edge[], wayIds: number[]): Map<number, number[]> {
  const edgesByWayId = new Map(wayIds.map((wayId): [number, number[]] => [wayId, []]));
  edges.forEach((edge, index) => edgesByWayId.get(edge.road.wayId)?.push(index));
  return edgesByWayId;
}

/** A relation whose members are missing or do not connect yields no restriction. */
export function resolveRestrictions(data: RoadData, network: Network): Restriction[] {
  const { edges } = network;
  const edgesByFromWayId = indexEdgesByWayId(
    edges,
    data.restrictions.flatMap((relation) => listMemberIds(relation, 'from', 'way')),
  );

  return data.restrictions.flatMap((relation) => {
    const value = getCarRestriction(relation.tags);
    const viaNodes = listMemberIds(relation, 'via', 'node').map((id) => data.nodes.findIndex(id));
    const viaWayIds = listMemberIds(relation, 'via', 'way');
    const toWayIds = listMemberIds(relation, 'to', 'way');
    if (!value || viaNodes.length + viaWayIds.length === 0) return [];

    // Where one way is both `from` and `to`, only the value tells a U-turn from going straight on.
    const matchesValue = ([from, to]: number[]): boolean =>
      edges[from].road !== edges[to].road ||
      isReverseEdge(edges[from], edges[to]) === value.endsWith('u_turn');

    return listMemberIds(relation, 'from', 'way')
      .flatMap((wayId) => edgesByFromWayId.get(wayId) ?? [])
      .filter((from) => viaWayIds.length > 0 || viaNodes.includes(getEndNode(edges[from])))
      .flatMap((from) => completePaths(network, [from], viaWayIds, toWayIds))
      .filter(matchesValue)
      .map((path) => ({ path, isMandatory: value.startsWith('only_') }));
  });
}

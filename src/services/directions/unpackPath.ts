import type { Meeting } from './HierarchySearch';
import type { HierarchyTiles } from './openRoadNetwork';
import { ARC_SIZE, INCOMING, NO_MIDDLE, OUTGOING, TILE_SHIFT, TILE_SIZE } from './roadFormat';

/** An arc of the hierarchy within a path, with the path's cost up to each of its ends. */
export interface PathArc {
  source: number;
  target: number;
  middle: number;
  sourceCost: number;
  targetCost: number;
}

function findArcOffset(tile: Int32Array, list: number, neighbor: number): number {
  for (let arc = tile[list], end = tile[list + 1]; arc < end; arc += ARC_SIZE) {
    if (tile[arc] === neighbor) return arc;
  }
  throw new Error(`the region file has a shortcut without an arc to neighbor ${neighbor}`);
}

/** Returns the two arcs that a shortcut stands for. Its middle vertex lists both. */
function splitShortcut(tiles: HierarchyTiles, shortcut: PathArc): PathArc[] {
  const { source, target, middle, sourceCost, targetCost } = shortcut;
  const tile = tiles.getTile(middle >> TILE_SHIFT);
  const firstList = 2 * (middle % TILE_SIZE);
  const firstArc = findArcOffset(tile, firstList + INCOMING, source);
  const secondArc = findArcOffset(tile, firstList + OUTGOING, target);
  const middleCost = sourceCost + tile[firstArc + 1];
  return [
    { source, target: middle, middle: tile[firstArc + 2], sourceCost, targetCost: middleCost },
    { source: middle, target, middle: tile[secondArc + 2], sourceCost: middleCost, targetCost },
  ];
}

/** The arcs up to the meeting and down again, in driving order. */
export function listArcs({ forward, backward, cost }: Meeting): PathArc[] {
  const arcs: PathArc[] = [];
  for (let label = forward; label.parent; label = label.parent) {
    arcs.unshift({
      source: label.parent.vertex,
      target: label.vertex,
      middle: label.middle,
      sourceCost: label.parent.cost,
      targetCost: label.cost,
    });
  }
  for (let label = backward; label.parent; label = label.parent) {
    arcs.push({
      source: label.vertex,
      target: label.parent.vertex,
      middle: label.middle,
      sourceCost: cost - label.cost,
      targetCost: cost - label.parent.cost,
    });
  }
  return arcs;
}

/** Every vertex of the path through `meeting`, in driving order. */
export function unpackPath(tiles: HierarchyTiles, meeting: Meeting): number[] {
  const arcs = listArcs(meeting);
  const vertices = [arcs[0]?.source ?? meeting.forward.vertex];
  function appendArc(arc: PathArc): void {
    if (arc.middle === NO_MIDDLE) vertices.push(arc.target);
    else splitShortcut(tiles, arc).forEach(appendArc);
  }
  arcs.forEach(appendArc);
  return vertices;
}

/**
 * Finds the single turn at which `isPast` becomes true along a path, by binary search: it opens
 * one shortcut on each level. Returns null when `isPast` holds for no arc's target.
 */
export function bisectPath(
  tiles: HierarchyTiles,
  arcs: PathArc[],
  isPast: (vertex: number, cost: number) => boolean,
): PathArc | null {
  let arc = arcs.find(({ target, targetCost }) => isPast(target, targetCost));
  while (arc && arc.middle !== NO_MIDDLE) {
    const halves = splitShortcut(tiles, arc);
    arc = halves[isPast(halves[0].target, halves[0].targetCost) ? 0 : 1];
  }
  return arc ?? null;
}

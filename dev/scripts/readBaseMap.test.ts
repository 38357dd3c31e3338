import { describe, expect, it } from 'vitest';

import { readBaseMap } from './readBaseMap';

// Nodes 1 to 4 are a square, and nodes 5 to 7 a triangle inside it.
const NODES = [
  [0, 0],
  [4, 0],
  [4, 4],
  [0, 4],
  [1, 1],
  [2, 1],
  [1, 2],
].map(([lon, lat], index) => ({ type: 'node', id: index + 1, lat, lon }));

function createWay(id, refs, tags = {}) {
  return { type: 'way', id, refs, tags };
}

function readElements(...elements) {
  return readBaseMap(() => [NODES, elements]);
}

describe('readBaseMap', () => {
  it('assembles a multipolygon from ways in either direction, with its hole', async () => {
    const [forest] = await readElements(
      createWay(1, [1, 2, 3]),
      createWay(2, [1, 4, 3]),
      createWay(3, [5, 6, 7, 5]),
      {
        type: 'relation',
        id: 1,
        tags: { type: 'multipolygon', landuse: 'forest' },
        members: ['outer', 'outer', 'inner'].map((role, index) => ({
          type: 'way',
          ref: index + 1,
          role,
        })),
      },
    );

    expect(forest.layer).toBe('green');
    expect(forest.geometry.coordinates.map((ring) => ring.length)).toEqual([5, 4]);
  });

  it('makes no land from a coastline that the extract cuts off', async () => {
    expect(await readElements(createWay(1, [1, 2, 3, 4], { natural: 'coastline' }))).toEqual([]);
  });

  it('draws a road without the nodes that the extract lacks', async () => {
    const [road] = await readElements(createWay(1, [1, 2, 99], { highway: 'primary' }));

    expect(road.geometry.coordinates).toEqual([
      [0, 0],
      [4, 0],
    ]);
  });
});

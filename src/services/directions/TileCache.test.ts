import { expect, it, vi } from 'vitest';

import { TileCache } from './TileCache';

function createCache(maxTileCount: number) {
  const readTile = vi.fn((tileId: number) => `tile ${tileId}`);
  return { readTile, cache: new TileCache(maxTileCount, readTile, () => 1) };
}

it('drops a tile once more than its capacity has been read since', () => {
  const { cache, readTile } = createCache(4);

  [0, 1, 2, 3, 4, 0].forEach((tileId) => cache.getTile(tileId));

  expect(readTile.mock.calls.flat()).toEqual([0, 1, 2, 3, 4, 0]);
});

it('keeps a tile that is still being used', () => {
  const { cache, readTile } = createCache(4);

  [0, 1, 0, 2, 0, 3, 0, 4, 0].forEach((tileId) => cache.getTile(tileId));

  expect(readTile.mock.calls.flat()).toEqual([0, 1, 2, 3, 4]);
});

/**
 * A cache of at most about `maxSizeBytes` that keeps recently used tiles. It has two generations,
 * and drops the older when the newer is full, so that a hit costs one lookup and no bookkeeping.
 */
export class TileCache<Tile> {
  private newer = new Map<number, Tile>();
  private older = new Map<number, Tile>();
  private newerSizeBytes = 0;

  constructor(
    private readonly maxSizeBytes: number,
    private readonly readTile: (tileId: number) => Tile,
    private readonly getSizeBytes: (tile: Tile) => number,
  ) {}

  getTile(tileId: number): Tile {
    return this.newer.get(tileId) ?? this.addTile(tileId);
  }

  private addTile(tileId: number): Tile {
    const tile = this.older.get(tileId) ?? this.readTile(tileId);
    const sizeBytes = this.getSizeBytes(tile);
    if (this.newerSizeBytes + sizeBytes > this.maxSizeBytes / 2) {
      this.older = this.newer;
      this.newer = new Map();
      this.newerSizeBytes = 0;
    }
    this.newer.set(tileId, tile);
    this.newerSizeBytes += sizeBytes;
    return tile;
  }
}

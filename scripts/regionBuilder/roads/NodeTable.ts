import { COORDINATE_UNITS_PER_DEGREE } from '../../../src/services/directions/roadFormat';
import type { LatLon } from '../../../src/types/geo';

/** The position of every node, in parallel arrays. A node is known by its index in them. */
export class NodeTable {
  /** Node indexes in the order of their IDs. Null when the IDs ascend, as in most extracts. */
  private readonly sortedIndexes: Int32Array | null;

  /** `lats` and `lons` are in the units of the region file. */
  constructor(
    private readonly ids: Float64Array,
    readonly lats: Int32Array,
    readonly lons: Int32Array,
  ) {
    const isSorted = ids.every((id, index) => index === 0 || ids[index - 1] <= id);
    this.sortedIndexes = isSorted
      ? null
      : lats.map((_, index) => index).sort((first, second) => ids[first] - ids[second]);
  }

  get nodeCount(): number {
    return this.ids.length;
  }

  /** Returns -1 for a node that the extract lacks. */
  findIndex(id: number): number {
    let low = 0;
    let high = this.ids.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const index = this.sortedIndexes ? this.sortedIndexes[middle] : middle;
      if (this.ids[index] === id) return index;
      if (this.ids[index] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  getPosition(index: number): LatLon {
    return {
      lat: this.lats[index] / COORDINATE_UNITS_PER_DEGREE,
      lon: this.lons[index] / COORDINATE_UNITS_PER_DEGREE,
    };
  }
}

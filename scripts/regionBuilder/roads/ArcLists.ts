import { ARC_SIZE } from '../../../src/services/directions/roadFormat';

/**
 * An editable list of (neighbor, cost, middle) arcs for each vertex, all in one typed array.
 * The list of vertex `v` is `values[starts[v]]` up to `values[ends[v]]`, with room up to
 * `limits[v]`. A full list moves to the end of the array.
 */
export class ArcLists {
  values: Int32Array;
  readonly starts: Int32Array;
  readonly ends: Int32Array;
  private readonly limits: Int32Array;
  private usedLength = 0;

  /** Reserves room for one arc at each vertex in `owners`, which may repeat. */
  constructor(vertexCount: number, owners: Int32Array) {
    this.starts = new Int32Array(vertexCount);
    this.limits = new Int32Array(vertexCount);
    for (const vertex of owners) this.limits[vertex] += ARC_SIZE;
    for (let vertex = 0; vertex < vertexCount; vertex += 1) {
      this.starts[vertex] = this.usedLength;
      this.usedLength += this.limits[vertex];
      this.limits[vertex] = this.usedLength;
    }
    this.ends = this.starts.slice();
    this.values = new Int32Array(this.usedLength * 3);
  }

  countArcs(vertex: number): number {
    return (this.ends[vertex] - this.starts[vertex]) / ARC_SIZE;
  }

  /** Adds the arc, or replaces a costlier one to the same neighbor. */
  addArc(vertex: number, neighbor: number, cost: number, middle: number): void {
    let offset = this.findArc(vertex, neighbor);
    if (offset === -1) {
      if (this.ends[vertex] === this.limits[vertex]) this.growList(vertex);
      offset = this.ends[vertex];
      this.ends[vertex] += ARC_SIZE;
    } else if (this.values[offset + 1] <= cost) {
      return;
    }
    this.values[offset] = neighbor;
    this.values[offset + 1] = cost;
    this.values[offset + 2] = middle;
  }

  /** The arc must exist. */
  removeArc(vertex: number, neighbor: number): void {
    const offset = this.findArc(vertex, neighbor);
    const lastOffset = (this.ends[vertex] -= ARC_SIZE);
    for (let field = 0; field < ARC_SIZE; field += 1) {
      this.values[offset + field] = this.values[lastOffset + field];
    }
  }

  private findArc(vertex: number, neighbor: number): number {
    for (let offset = this.starts[vertex]; offset < this.ends[vertex]; offset += ARC_SIZE) {
      if (this.values[offset] === neighbor) return offset;
    }
    return -1;
  }

  private growList(vertex: number): void {
    const arcCount = this.countArcs(vertex);
    const start = this.usedLength;
    this.usedLength += (arcCount + Math.max(2, arcCount >> 1)) * ARC_SIZE;
    if (this.usedLength > this.values.length) {
      const values = new Int32Array(Math.ceil(this.usedLength * 1.3));
      values.set(this.values);
      this.values = values;
    }
    this.values.copyWithin(start, this.starts[vertex], this.ends[vertex]);
    this.starts[vertex] = start;
    this.ends[vertex] = start + arcCount * ARC_SIZE;
    this.limits[vertex] = this.usedLength;
  }
}

import { COORDINATE_UNITS_PER_DEGREE } from '../../src/services/directions/roadFormat';
import type { OsmNode } from './osm';
import { NodeTable } from './roads/NodeTable';
import { NumberList } from './roads/NumberList';

/** Gathers node positions during a pass over the elements. */
export class NodeCollector {
  private readonly ids = new NumberList(Float64Array);
  private readonly lats = new NumberList(Int32Array);
  private readonly lons = new NumberList(Int32Array);

  /** Returns the node's index in the table. */
  addNode({ id, lat, lon }: OsmNode): number {
    this.ids.push(id);
    this.lats.push(Math.round(lat * COORDINATE_UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * COORDINATE_UNITS_PER_DEGREE));
    return this.ids.length - 1;
  }

  createTable(): NodeTable {
    return new NodeTable(this.ids.toArray(), this.lats.toArray(), this.lons.toArray());
  }
}

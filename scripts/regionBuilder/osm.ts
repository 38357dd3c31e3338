export type OsmTags = Record<string, string | undefined>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/**
 * Starts one pass over OpenStreetMap data, in batches: nodes, then ways, then relations.
 * As in any extract, a way or relation may refer to elements that are missing.
 */
export type ReadOsmElements = () => AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

export type ReportProgress = (message: string) => void;

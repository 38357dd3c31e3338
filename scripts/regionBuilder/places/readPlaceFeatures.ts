import type { LatLon } from '../../../src/types/geo';
import { getBounds } from '../../../src/utils/geo';
import { NodeCollector } from '../NodeCollector';
import type { OsmElement, OsmTags, ReadOsmElements } from '../osm';
import { classifyPlace, getStreetName, type PlaceKind } from './classifyPlace';

export interface PlaceFeature extends LatLon {
  kind: PlaceKind;
  tags: OsmTags;
}

export interface AddressFeature extends LatLon {
  houseNumber: string;
  streetName: string;
  /** The city and postcode, which also find the address. */
  contextText: string;
}

export interface StreetWay {
  name: string;
  tags: OsmTags;
  points: LatLon[];
}

export interface PlaceFeatures {
  places: PlaceFeature[];
  addresses: AddressFeature[];
  streetWays: StreetWay[];
}

/** A way or multipolygon whose coordinates are not read yet. */
interface Shape {
  tags: OsmTags;
  isWay: boolean;
  nodeIds: number[];
  /** A multipolygon's outer ways. */
  wayIds: number[];
}

function getAddressStreet(tags: OsmTags): string | undefined {
  if (!tags['addr:housenumber']) return undefined;
  return (tags['addr:street'] ?? tags['addr:place'])?.trim();
}

function addFeature(features: PlaceFeatures, tags: OsmTags, { lat, lon }: LatLon): void {
  const kind = classifyPlace(tags);
  if (kind) features.places.push({ kind, tags, lat, lon });
  const streetName = getAddressStreet(tags);
  if (!streetName) return;
  const contextText = `${tags['addr:city'] ?? ''} ${tags['addr:postcode'] ?? ''}`;
  for (const houseNumber of tags['addr:housenumber']?.split(/[;,](?=\s*\d)/) ?? []) {
    features.addresses.push({ houseNumber: houseNumber.trim(), streetName, contextText, lat, lon });
  }
}

function toShape(element: Exclude<OsmElement, { type: 'node' }>, tags: OsmTags): Shape | null {
  const isFeature = classifyPlace(tags) !== null || getAddressStreet(tags) !== undefined;
  if (element.type === 'way') {
    if (!isFeature && !getStreetName(tags)) return null;
    return { tags, isWay: true, nodeIds: element.refs, wayIds: [] };
  }
  if (!isFeature || (tags.type !== 'multipolygon' && tags.boundary !== 'national_park'))
    return null;
  const outerWays = element.members.filter(({ type, role }) => type === 'way' && role !== 'inner');
  return { tags, isWay: false, nodeIds: [], wayIds: outerWays.map(({ ref }) => ref) };
}

/** Fills in the `nodeIds` of multipolygons, whose ways precede them in the data. */
async function readMemberWays(readElements: ReadOsmElements, shapes: Shape[]): Promise<void> {
  const nodeIdsByWayId = new Map<number, number[]>();
  for (const { wayIds } of shapes) for (const wayId of wayIds) nodeIdsByWayId.set(wayId, []);
  if (nodeIdsByWayId.size === 0) return;
  for await (const batch of readElements()) {
    for (const element of batch) {
      if (element.type === 'way' && nodeIdsByWayId.has(element.id)) {
        nodeIdsByWayId.set(element.id, element.refs);
      }
    }
  }
  for (const shape of shapes) {
    if (!shape.isWay) shape.nodeIds = shape.wayIds.flatMap((id) => nodeIdsByWayId.get(id) ?? []);
  }
}

function getCenter(points: LatLon[]): LatLon {
  const { south, west, north, east } = getBounds(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Reads the data once, and a second time when a place is a multipolygon. */
export async function readPlaceFeatures(readElements: ReadOsmElements): Promise<PlaceFeatures> {
  const features: PlaceFeatures = { places: [], addresses: [], streetWays: [] };
  const shapes: Shape[] = [];
  const nodeCollector = new NodeCollector();
  for await (const batch of readElements()) {
    for (const element of batch) {
      if (element.type === 'node') {
        nodeCollector.addNode(element);
        if (element.tags) addFeature(features, element.tags, element);
      } else {
        const shape = element.tags && toShape(element, element.tags);
        if (shape) shapes.push(shape);
      }
    }
  }

  await readMemberWays(readElements, shapes);
  const nodes = nodeCollector.createTable();
  for (const { tags, isWay, nodeIds } of shapes) {
    const points = nodeIds
      .map((id) => nodes.findIndex(id))
      .filter((index) => index !== -1)
      .map((index) => nodes.getPosition(index));
    if (points.length === 0) continue;
    const name = isWay ? getStreetName(tags) : null;
    if (name) features.streetWays.push({ name, tags, points });
    else addFeature(features, tags, getCenter(points));
  }
  return features;
}

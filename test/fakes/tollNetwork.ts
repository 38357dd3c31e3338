import type { OsmElement, OsmTags } from '../../scripts/regionBuilder/osm';
import type { LatLon } from '../../src/types/geo';
import { buildTestRegionBytes } from './buildTestRegion';
import type { BundledRegionBytes } from './FakeRegionFileStore';

export const WESTON: LatLon = { lat: 48, lon: 11 };

function createNode(id: number, lat: number, lon: number, tags?: OsmTags): OsmElement {
  return { type: 'node', id, lat, lon, tags };
}

function createWay(id: number, refs: number[], tags: OsmTags): OsmElement {
  return { type: 'way', id, refs, tags };
}

/** Two towns 15 km apart, joined by a toll motorway and a slower free road, with three chargers. */
const ELEMENTS = [
  createNode(1, WESTON.lat, WESTON.lon, { place: 'town', name: 'Weston' }),
  createNode(2, 48, 11.01),
  createNode(3, 48, 11.19),
  createNode(4, 48, 11.2, { place: 'town', name: 'Easton' }),
  createNode(5, 47.99, 11.05),
  createNode(6, 47.99, 11.15),
  createNode(7, 48.0002, 11.005, { amenity: 'charging_station', name: 'Town Charger' }),
  createNode(8, 47.9902, 11.05, { amenity: 'charging_station', name: 'Valley Charger' }),
  createNode(9, 48.0002, 11.195, { amenity: 'charging_station', name: 'Distant Charger' }),
  createWay(1, [1, 2], { highway: 'primary', name: 'West Street' }),
  createWay(2, [2, 3], {
    highway: 'motorway',
    oneway: 'no',
    name: 'Express Motorway',
    toll: 'yes',
  }),
  createWay(3, [2, 5, 6, 3], { highway: 'primary', name: 'Valley Road', maxspeed: '90' }),
  createWay(4, [3, 4], { highway: 'primary', name: 'East Street' }),
];

export async function buildTollRegion(): Promise<BundledRegionBytes> {
  return { id: 'toll-network', bytes: await buildTestRegionBytes(ELEMENTS) };
}

import type { Feature, LineString, Point, Polygon, Position } from 'geojson';

import { NodeCollector } from '../../scripts/regionBuilder/NodeCollector';
import type { OsmRelation, OsmTags, ReadOsmElements } from '../../scripts/regionBuilder/osm';
import type { NodeTable } from '../../scripts/regionBuilder/roads/NodeTable';
import { toCoordinate, toLatLon } from '../../src/components/map/mercator';
import type { LatLon } from '../../src/types/geo';
import { createPolygons, joinRings } from './rings';

/** `tags` lists the `key=value` pairs that select a layer; `*` matches any value. */
export const BASE_MAP_LAYERS = {
  land: { shape: 'area', minZoom: 0, tags: '' },
  water: { shape: 'area', minZoom: 0, tags: 'natural=water waterway=riverbank landuse=reservoir' },
  green: {
    shape: 'area',
    minZoom: 8,
    tags: 'natural=wood natural=scrub landuse=forest landuse=grass leisure=park leisure=garden',
  },
  building: { shape: 'area', minZoom: 13, tags: 'building=*' },
  river: { shape: 'line', minZoom: 8, tags: 'waterway=river waterway=canal' },
  stream: { shape: 'line', minZoom: 13, tags: 'waterway=stream' },
  motorway: { shape: 'line', minZoom: 0, tags: 'highway=motorway highway=motorway_link' },
  majorRoad: {
    shape: 'line',
    minZoom: 7,
    tags: 'highway=trunk highway=trunk_link highway=primary highway=primary_link highway=secondary highway=secondary_link',
  },
  middleRoad: {
    shape: 'line',
    minZoom: 9,
    tags: 'highway=tertiary highway=tertiary_link highway=unclassified',
  },
  minorRoad: {
    shape: 'line',
    minZoom: 11,
    tags: 'highway=residential highway=living_street highway=service highway=pedestrian',
  },
  town: { shape: 'point', minZoom: 0, tags: 'place=city place=town' },
  village: { shape: 'point', minZoom: 10, tags: 'place=village place=suburb' },
} as const;

export type LayerName = keyof typeof BASE_MAP_LAYERS;

export interface BaseMapFeature extends Feature<Point | LineString | Polygon> {
  layer: LayerName;
}

/** For a polygon, the positions of its outer ring. */
export function getFeaturePositions({ geometry }: BaseMapFeature): LatLon[] {
  if (geometry.type === 'Point') return [toLatLon(geometry.coordinates)];
  return (geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates).map(
    toLatLon,
  );
}

const LAYERS_BY_TAG = new Map(
  Object.entries(BASE_MAP_LAYERS).flatMap(([name, { tags }]) =>
    tags.split(' ').map((tag) => [tag, name as LayerName]),
  ),
);

function findLayer(tags: OsmTags, shape: 'point' | 'line' | 'area'): LayerName | undefined {
  return Object.entries(tags)
    .map(([key, value]) => LAYERS_BY_TAG.get(`${key}=${value}`) ?? LAYERS_BY_TAG.get(`${key}=*`))
    .find((layer) => layer && BASE_MAP_LAYERS[layer].shape === shape);
}

function createFeature(
  layer: LayerName,
  geometry: BaseMapFeature['geometry'],
  name?: string,
): BaseMapFeature {
  return { type: 'Feature', layer, geometry, properties: name ? { name } : {} };
}

interface OsmData {
  nodes: NodeTable;
  ways: Map<number, { refs: number[]; tags?: OsmTags }>;
  relations: OsmRelation[];
  /** By descending population. */
  settlements: BaseMapFeature[];
}

async function readOsmData(readElements: ReadOsmElements): Promise<OsmData> {
  const nodeCollector = new NodeCollector();
  const ways: OsmData['ways'] = new Map();
  const relations: OsmRelation[] = [];
  const settlements: { feature: BaseMapFeature; population: number }[] = [];

  for await (const elements of readElements()) {
    for (const element of elements) {
      if (element.type === 'way') ways.set(element.id, element);
      if (element.type === 'relation') relations.push(element);
      if (element.type !== 'node') continue;
      nodeCollector.addNode(element);
      const layer = element.tags && findLayer(element.tags, 'point');
      if (!layer) continue;
      settlements.push({
        feature: createFeature(
          layer,
          { type: 'Point', coordinates: toCoordinate(element) },
          element.tags?.name,
        ),
        population: Number(element.tags?.population) || 0,
      });
    }
  }
  settlements.sort((first, second) => second.population - first.population);
  const nodes = nodeCollector.createTable();
  return { nodes, ways, relations, settlements: settlements.map(({ feature }) => feature) };
}

/** Everything that the preview's base map draws. Settlements come first, the largest first. */
export async function readBaseMap(readElements: ReadOsmElements): Promise<BaseMapFeature[]> {
  const { nodes, ways, relations, settlements: features } = await readOsmData(readElements);
  const resolveRefs = (refs: number[]): Position[] =>
    refs
      .map((id) => nodes.findIndex(id))
      .filter((index) => index !== -1)
      .map((index) => toCoordinate(nodes.getPosition(index)));

  function addAreas(layer: LayerName, outerWays: number[][], innerWays: number[][] = []): void {
    const [outerRings, innerRings] = [outerWays, innerWays].map((refLists) =>
      joinRings(refLists)
        .map(resolveRefs)
        .filter((ring) => ring.length >= 4),
    );
    for (const polygon of createPolygons(outerRings, innerRings))
      features.push(createFeature(layer, polygon));
  }

  const coastlines: number[][] = [];
  for (const { refs, tags = {} } of ways.values()) {
    const areaLayer = findLayer(tags, 'area');
    const lineLayer = findLayer(tags, 'line');
    const coordinates = lineLayer ? resolveRefs(refs) : [];
    if (tags.natural === 'coastline') coastlines.push(refs);
    if (areaLayer) addAreas(areaLayer, [refs]);
    if (lineLayer && coordinates.length >= 2) {
      features.push(createFeature(lineLayer, { type: 'LineString', coordinates }, tags.name));
    }
  }
  addAreas('land', coastlines);

  for (const { members, tags = {} } of relations) {
    const layer = tags.type === 'multipolygon' && findLayer(tags, 'area');
    const getMemberWays = (role: string): number[][] =>
      members
        .filter((member) => member.type === 'way' && member.role === role)
        .map((member) => ways.get(member.ref)?.refs ?? []);
    if (layer) addAreas(layer, getMemberWays('outer'), getMemberWays('inner'));
  }
  return features;
}

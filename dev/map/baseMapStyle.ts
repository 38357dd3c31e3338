import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { BASE_MAP_ZOOM, type PreviewRegion } from '../previewManifest';

export const LABEL_FONT = 'Inter_500Medium';

const DARK_PALETTE = {
  land: '#0F1326',
  green: '#101F27',
  water: '#16305A',
  sea: '#122548',
  building: '#1A1F3A',
  minorRoad: '#2A3054',
  middleRoad: '#323961',
  majorRoad: '#454D7C',
  motorway: '#535C92',
  casing: '#0F1326',
  label: '#A3ABC7',
};

const LIGHT_PALETTE: Palette = {
  land: '#F1F2F8',
  green: '#DFEBE0',
  water: '#BCD4F2',
  sea: '#BCD4F2',
  building: '#E1E3EE',
  minorRoad: '#FFFFFF',
  middleRoad: '#FFFFFF',
  majorRoad: '#FFFFFF',
  motorway: '#FFFFFF',
  casing: '#CBCFE2',
  label: '#555C7A',
};

type Palette = typeof DARK_PALETTE;

/** Line widths in pixels at zoom 9, 14 and 18, from the bottom layer to the top. */
const ROAD_WIDTHS = {
  minorRoad: [0.2, 1.5, 15],
  middleRoad: [0.5, 2.4, 19],
  majorRoad: [1, 4.5, 28],
  motorway: [1.2, 3.6, 24],
};
const ROAD_CLASSES = ['minorRoad', 'middleRoad', 'majorRoad', 'motorway'] as const;

const SAMPLE_SEA_MARGIN_DEG = 12;
const EXTRACT_SEA_MARGIN_DEG = 0.5;

export function getPalette(isDark: boolean): Palette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

function createWidth([far, middle, near]: number[], extraPx = 0): ExpressionSpecification {
  const stops = [9, far + extraPx * 0.8, 14, middle + extraPx, 18, near + extraPx * 1.5];
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

function createSeaOutline({ bounds, isSample }: PreviewRegion): number[][] {
  const marginDeg = isSample ? SAMPLE_SEA_MARGIN_DEG : EXTRACT_SEA_MARGIN_DEG;
  const [west, east] = [bounds.west - marginDeg, bounds.east + marginDeg];
  const [south, north] = [bounds.south - marginDeg, bounds.north + marginDeg];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function createBaseSources(regions: PreviewRegion[]): Record<string, SourceSpecification> {
  const seaPolygons = regions
    .filter((region) => region.isIsland)
    .map((region) => [createSeaOutline(region)]);
  const sources: Record<string, SourceSpecification> = {
    sea: { type: 'geojson', data: { type: 'MultiPolygon', coordinates: seaPolygons } },
  };
  for (const { id, baseMapUrl, bounds } of regions) {
    sources[`region-${id}`] = {
      type: 'vector',
      tiles: [window.location.origin + baseMapUrl],
      bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
      minzoom: BASE_MAP_ZOOM.min,
      maxzoom: BASE_MAP_ZOOM.max,
    };
  }
  return sources;
}

function selectData(
  region: PreviewRegion,
  sourceLayer: string,
  variant = 'main',
): Pick<SymbolLayerSpecification, 'id' | 'source' | 'source-layer'> {
  const source = `region-${region.id}`;
  return { id: `${source}-${sourceLayer}-${variant}`, source, 'source-layer': sourceLayer };
}

function createRegionLayers(region: PreviewRegion, palette: Palette): LayerSpecification[] {
  const createFill = (name: 'land' | 'green' | 'water' | 'building'): LayerSpecification => ({
    ...selectData(region, name),
    type: 'fill',
    paint: { 'fill-color': palette[name] },
  });
  const createLine = (
    name: string,
    color: string,
    width: ExpressionSpecification,
    variant?: string,
  ): LayerSpecification => ({
    ...selectData(region, name, variant),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  });

  return [
    createFill('land'),
    createFill('green'),
    createFill('water'),
    createLine('stream', palette.water, createWidth([0.3, 1, 5])),
    createLine('river', palette.water, createWidth([0.8, 6, 56])),
    createFill('building'),
    ...ROAD_CLASSES.map((name) =>
      createLine(name, palette.casing, createWidth(ROAD_WIDTHS[name], 1.5), 'casing'),
    ),
    ...ROAD_CLASSES.map((name) => createLine(name, palette[name], createWidth(ROAD_WIDTHS[name]))),
  ];
}

/** The layers below the app's lines. */
export function createBaseLayers(regions: PreviewRegion[], palette: Palette): LayerSpecification[] {
  return [
    { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
    { id: 'sea', type: 'fill', source: 'sea', paint: { 'fill-color': palette.sea } },
    ...regions.flatMap((region) => createRegionLayers(region, palette)),
  ];
}

/** The layers above the app's lines. Towns come last, so they win label collisions. */
export function createLabelLayers(
  regions: PreviewRegion[],
  palette: Palette,
): LayerSpecification[] {
  const text: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'name'],
    'text-font': [LABEL_FONT],
    'text-padding': 10,
  };
  const paint = {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1.4,
  };
  const createStreetLabels = (region: PreviewRegion, name: string): LayerSpecification => ({
    ...selectData(region, name, 'label'),
    type: 'symbol',
    minzoom: name === 'minorRoad' ? 15.5 : 14,
    layout: {
      ...text,
      'symbol-placement': 'line',
      'symbol-spacing': 420,
      'text-size': 11.5,
      'text-max-angle': 25,
      'text-pitch-alignment': 'viewport',
      // At driving zoom a name runs beside its street, clear of the route line.
      'text-offset': ['step', ['zoom'], ['literal', [0, 0]], 16, ['literal', [0, -1.4]]],
    },
    paint,
  });
  const createTownLabels = (region: PreviewRegion, name: string): LayerSpecification => ({
    ...selectData(region, name),
    type: 'symbol',
    maxzoom: 16,
    layout: {
      ...text,
      'text-size': name === 'town' ? 14 : 11.5,
      'text-anchor': 'bottom',
      'text-offset': [0, -0.9],
    },
    paint,
  });
  return regions.flatMap((region) => [
    ...ROAD_CLASSES.map((name) => createStreetLabels(region, name)),
    ...['village', 'town'].map((name) => createTownLabels(region, name)),
  ]);
}

import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { projectPosition } from '../../src/components/map/mercator';
import type { Bounds } from '../../src/types/geo';
import { BASE_MAP_ZOOM } from '../previewManifest';
import { BASE_MAP_LAYERS, type BaseMapFeature } from './readBaseMap';

const TILE_EXTENT = 8192;

function* listTiles(bounds: Bounds): Generator<{ zoom: number; x: number; y: number }> {
  const northwest = projectPosition({ lat: bounds.north, lon: bounds.west });
  const southeast = projectPosition({ lat: bounds.south, lon: bounds.east });
  for (let zoom = BASE_MAP_ZOOM.min; zoom <= BASE_MAP_ZOOM.max; zoom++) {
    const scale = 2 ** zoom;
    for (let x = Math.floor(northwest.x * scale); x < southeast.x * scale; x++) {
      for (let y = Math.floor(northwest.y * scale); y < southeast.y * scale; y++)
        yield { zoom, x, y };
    }
  }
}

/** Writes every tile in `bounds`, empty ones too: the dev server answers a missing file with HTML. */
export function writeBaseMapTiles(
  features: BaseMapFeature[],
  bounds: Bounds,
  outputDirectory: string,
): void {
  const layers = Object.entries(BASE_MAP_LAYERS).map(([name, { minZoom }]) => ({
    name,
    minZoom,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features: features.filter(({ layer }) => layer === name) },
      { maxZoom: BASE_MAP_ZOOM.max, extent: TILE_EXTENT, buffer: 128 },
    ),
  }));

  mkdirSync(outputDirectory, { recursive: true });
  for (const { zoom, x, y } of listTiles(bounds)) {
    const tileLayers = layers.flatMap(({ name, minZoom, index }) => {
      const tile = zoom >= minZoom && index.getTile(zoom, x, y);
      return tile ? [[name, tile]] : [];
    });
    const tileBytes = fromGeojsonVt(Object.fromEntries(tileLayers), {
      version: 2,
      extent: TILE_EXTENT,
    });
    writeFileSync(path.join(outputDirectory, `${zoom}-${x}-${y}.pbf`), tileBytes);
  }
}

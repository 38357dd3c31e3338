import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSpatialIndex } from '../../scripts/regionBuilder/places/createSpatialIndex';
import { projectPosition, unprojectPoint } from '../../src/components/map/mercator';
import type { Bounds } from '../../src/types/geo';
import { getBounds, getDistanceM } from '../../src/utils/geo';
import { BASE_MAP_ZOOM } from '../previewManifest';
import { BASE_MAP_LAYERS, type BaseMapFeature, getFeaturePositions } from './readBaseMap';

const TILE_EXTENT = 8192;

/** GeoJSONVT keeps every tile it cuts, so each tile of this zoom gets an index of its own. */
const BLOCK_ZOOM = 11;

interface Tile {
  zoom: number;
  x: number;
  y: number;
}

function listTiles(bounds: Bounds, zoom: number): Tile[] {
  const northwest = projectPosition({ lat: bounds.north, lon: bounds.west });
  const southeast = projectPosition({ lat: bounds.south, lon: bounds.east });
  const scale = 2 ** zoom;
  const tiles: Tile[] = [];
  for (let x = Math.floor(northwest.x * scale); x < southeast.x * scale; x++) {
    for (let y = Math.floor(northwest.y * scale); y < southeast.y * scale; y++) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

/** `tile` and its descendants down to `maxZoom`. */
function listSubtree(tile: Tile, maxZoom: number): Tile[] {
  if (tile.zoom === maxZoom) return [tile];
  const children = [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({ zoom: tile.zoom + 1, x: 2 * tile.x + column, y: 2 * tile.y + row })),
  );
  return [tile, ...children.flatMap((child) => listSubtree(child, maxZoom))];
}

function writeTiles(features: BaseMapFeature[], tiles: Tile[], outputDirectory: string): void {
  const maxZoom = Math.max(...tiles.map((tile) => tile.zoom));
  const layers = Object.entries(BASE_MAP_LAYERS)
    .filter(([, { minZoom }]) => minZoom <= maxZoom)
    .map(([name, { minZoom }]) => ({
      name,
      minZoom,
      index: new GeoJSONVT(
        { type: 'FeatureCollection', features: features.filter(({ layer }) => layer === name) },
        { maxZoom: BASE_MAP_ZOOM.max, extent: TILE_EXTENT, buffer: 128 },
      ),
    }));

  for (const { zoom, x, y } of tiles) {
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

/** Writes every tile in `bounds`, empty ones too: the dev server answers a missing file with HTML. */
export function writeBaseMapTiles(
  features: BaseMapFeature[],
  bounds: Bounds,
  outputDirectory: string,
): void {
  mkdirSync(outputDirectory, { recursive: true });
  const overviewTiles = Array.from({ length: BLOCK_ZOOM - BASE_MAP_ZOOM.min }, (_, index) =>
    listTiles(bounds, BASE_MAP_ZOOM.min + index),
  );
  writeTiles(features, overviewTiles.flat(), outputDirectory);

  const findFeatures = createSpatialIndex(features, (feature) =>
    getBounds(getFeaturePositions(feature)),
  );
  const scale = 2 ** BLOCK_ZOOM;
  for (const block of listTiles(bounds, BLOCK_ZOOM)) {
    const corner = unprojectPoint({ x: block.x / scale, y: block.y / scale });
    const center = unprojectPoint({ x: (block.x + 0.5) / scale, y: (block.y + 0.5) / scale });
    const blockFeatures = findFeatures(center, getDistanceM(center, corner));
    writeTiles(blockFeatures, listSubtree(block, BASE_MAP_ZOOM.max), outputDirectory);
  }
}

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LocalRegion } from '../../scripts/regionBuilder/buildLocalRegions';
import { buildRegion } from '../../scripts/regionBuilder/buildRegion';
import { getRegionName } from '../../scripts/regionBuilder/buildRegionFile';
import type { ReadOsmElements, ReportProgress } from '../../scripts/regionBuilder/osm';
import { findMinimum } from '../../scripts/regionBuilder/places/createSpatialIndex';
import { readExtract } from '../../scripts/regionBuilder/readExtract';
import { toCoordinate } from '../../src/components/map/mercator';
import { REGION_FILE_EXTENSION } from '../../src/services/regions/regionFormat';
import type { LatLon } from '../../src/types/geo';
import { getBounds, getDistanceM } from '../../src/utils/geo';
import { PREVIEW_MANIFEST_URL, type PreviewManifest, type PreviewRegion } from '../previewManifest';
import { createSampleRegion } from '../sampleRegion/createSampleRegion';
import {
  type BaseMapFeature,
  getFeaturePositions,
  type LayerName,
  readBaseMap,
} from './readBaseMap';
import { isInsideRing } from './rings';
import { createSampleRouteFiles } from './sampleRouteFiles';
import { writeBaseMapTiles } from './writeBaseMapTiles';

const PUBLIC_DIRECTORY = 'dev/public';
export const OUTPUT_DIRECTORY = `${PUBLIC_DIRECTORY}/generated`;

interface PreviewRegionSource extends Pick<PreviewRegion, 'id' | 'name' | 'isSample'> {
  regionBytes: Uint8Array;
  readElements: ReadOsmElements;
  start?: LatLon;
}

function writePublicFile(url: string, content: string | Uint8Array): string {
  const filePath = path.join(PUBLIC_DIRECTORY, url);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return url;
}

function listPositions(features: BaseMapFeature[], layers: LayerName[]): LatLon[] {
  return features.filter(({ layer }) => layers.includes(layer)).flatMap(getFeaturePositions);
}

/** The road position nearest to the largest settlement. */
function findStart(features: BaseMapFeature[]): LatLon {
  const [center] = listPositions(features, [
    'town',
    'village',
    'majorRoad',
    'middleRoad',
    'minorRoad',
  ]);
  const roadPositions = listPositions(features, ['majorRoad', 'middleRoad']);
  return findMinimum(roadPositions, (position) => getDistanceM(position, center)) ?? center;
}

async function writeRegion(source: PreviewRegionSource): Promise<PreviewRegion> {
  const { id, name, isSample } = source;
  const features = await readBaseMap(source.readElements);
  const bounds = getBounds(
    listPositions(features, ['land', 'motorway', 'majorRoad', 'middleRoad', 'minorRoad']),
  );
  const start = source.start ?? findStart(features);
  writeBaseMapTiles(features, bounds, path.join(OUTPUT_DIRECTORY, id));
  return {
    id,
    name,
    isSample,
    regionUrl: writePublicFile(`/generated/${id}.${REGION_FILE_EXTENSION}`, source.regionBytes),
    baseMapUrl: `/generated/${id}/{z}-{x}-{y}.pbf`,
    bounds,
    isIsland: features.some(
      ({ layer, geometry }) =>
        layer === 'land' &&
        geometry.type === 'Polygon' &&
        isInsideRing(toCoordinate(start), geometry.coordinates[0]),
    ),
    start,
  };
}

/** Writes the sample island, `localRegions`, their base maps, the sample routes and the manifest. */
export async function writePreviewData(
  localRegions: LocalRegion[],
  reportProgress: ReportProgress,
): Promise<void> {
  reportProgress('Generating the sample island');
  const sample = createSampleRegion();
  const sampleSource = { name: sample.name, dataDate: null, readElements: () => [sample.elements] };
  const regionBytes = await buildRegion(sampleSource, () => {});
  const regions = [
    await writeRegion({
      ...sampleSource,
      id: 'sample',
      isSample: true,
      start: sample.start,
      regionBytes,
    }),
  ];

  for (const { extractPath, regionPath } of localRegions) {
    const name = getRegionName(extractPath);
    reportProgress(`Drawing the base map of ${name}`);
    regions.push(
      await writeRegion({
        id: path.parse(regionPath).name,
        name,
        isSample: false,
        regionBytes: readFileSync(regionPath),
        readElements: () => readExtract(extractPath),
      }),
    );
  }

  const sampleRoutes = createSampleRouteFiles(sample).map(({ fileName, text }) => ({
    fileName,
    url: writePublicFile(`/generated/${fileName}`, text),
  }));
  const manifest: PreviewManifest = { regions, sampleRoutes };
  writePublicFile(PREVIEW_MANIFEST_URL, JSON.stringify(manifest, null, 2));
}

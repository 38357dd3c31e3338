import type { Bounds, LatLon } from '../src/types/geo';

/** Written by `npm run preview:prepare`. */
export const PREVIEW_MANIFEST_URL = '/generated/manifest.json';

/** The zoom levels that have base map tiles. */
export const BASE_MAP_ZOOM = { min: 5, max: 14 };

export interface PreviewRegion {
  id: string;
  name: string;
  isSample: boolean;
  /** The region file. */
  regionUrl: string;
  /** A vector tile URL with {z}, {x} and {y} placeholders. */
  baseMapUrl: string;
  bounds: Bounds;
  /** True when the base map has a closed coastline with sea around it. */
  isIsland: boolean;
  /** A position on a road. */
  start: LatLon;
}

export interface PreviewManifest {
  /** The sample comes first. */
  regions: PreviewRegion[];
  sampleRoutes: { fileName: string; url: string }[];
}

export async function fetchPreviewManifest(): Promise<PreviewManifest> {
  const response = await fetch(PREVIEW_MANIFEST_URL);
  return response.json();
}

import { Map as MapLibreMap } from 'maplibre-gl';
import { type RefObject, useEffect, useState } from 'react';

import { fetchPreviewManifest, type PreviewRegion } from '../previewManifest';
import { createBaseSources, LABEL_FONT } from './baseMapStyle';

export interface PreviewMap {
  map: MapLibreMap;
  regions: PreviewRegion[];
}

function createMap(container: HTMLElement, regions: PreviewRegion[]): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // Without `glyphs`, labels are drawn with the page's fonts and nothing is fetched.
    style: {
      version: 8,
      sources: createBaseSources(regions),
      layers: [],
      transition: { duration: 0 },
    },
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    fadeDuration: 0,
    maxZoom: 19,
  });
  map.touchZoomRotate.disableRotation();
  map.getCanvas().tabIndex = -1;
  Object.assign(map.getCanvas().style, { position: 'absolute', inset: 0, outline: 'none' });
  return map;
}

/** Creates a map in `containerRef`. Null until its style has loaded; throws if it cannot start. */
export function usePreviewMap(containerRef: RefObject<HTMLElement | null>): PreviewMap | null {
  const [previewMap, setPreviewMap] = useState<PreviewMap | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    let map: MapLibreMap | undefined;
    let isCancelled = false;

    async function loadMap(): Promise<void> {
      const { regions } = await fetchPreviewManifest();
      await document.fonts.load(`12px ${LABEL_FONT}`);
      if (isCancelled || !containerRef.current) return;
      map = createMap(containerRef.current, regions);
      await map.once('style.load');
      if (!isCancelled) setPreviewMap({ map, regions });
    }

    loadMap().catch(setError);
    return () => {
      isCancelled = true;
      map?.remove();
    };
  }, [containerRef]);

  if (error) throw error;
  return previewMap;
}

import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';

import { toCoordinate } from '../../src/components/map/mercator';
import type { CameraMove, LineSource, MapViewProps } from '../../src/types/mapView';
import { applyLayers, toLayerSpecification } from './applyLayers';
import { createBaseLayers, createLabelLayers, getPalette } from './baseMapStyle';
import { PreviewAttribution } from './PreviewAttribution';
import { PreviewMarker } from './PreviewMarker';
import { useMapGestures } from './useMapGestures';
import { type PreviewMap, usePreviewMap } from './usePreviewMap';

function useCameraMove(map: MapLibreMap, move: CameraMove | null): void {
  const hasMovedRef = useRef(false);
  useLayoutEffect(() => {
    if (!move) return;
    map.easeTo({
      center: toCoordinate(move.center),
      zoom: move.zoom,
      bearing: move.headingDeg,
      pitch: move.pitchDeg,
      padding: move.padding,
      duration: hasMovedRef.current ? move.durationMs : 0,
      ...(move.easing === 'linear' && { easing: (progress: number) => progress }),
    });
    hasMovedRef.current = true;
  }, [map, move]);
}

/** Sets `data-map-idle`, which screenshots wait for. A follow camera never stops moving. */
function useIdleAttribute(map: MapLibreMap, move: CameraMove | null): void {
  useEffect(() => {
    function updateAttribute(): void {
      const isIdle = map.loaded() && (move?.easing === 'linear' || !map.isMoving());
      map.getContainer().setAttribute('data-map-idle', String(isIdle));
    }
    updateAttribute();
    return map.on('render', updateAttribute).unsubscribe;
  }, [map, move]);
}

function PreviewSource({ map, source }: { map: MapLibreMap; source: LineSource }): null {
  useLayoutEffect(() => {
    const { id, shape, hasLineMetrics } = source;
    const existingSource = map.getSource<GeoJSONSource>(id);
    if (existingSource) existingSource.setData(shape);
    else map.addSource(id, { type: 'geojson', data: shape, lineMetrics: hasLineMetrics });
  }, [map, source]);
  return null;
}

function PreviewMapContent({ map, regions, ...props }: PreviewMap & MapViewProps): ReactElement {
  const { isDark, layers } = props;
  useCameraMove(map, props.cameraMove);
  useEffect(() => {
    const palette = getPalette(isDark);
    applyLayers(map, [
      ...createBaseLayers(regions, palette),
      ...layers.map(toLayerSpecification),
      ...createLabelLayers(regions, palette),
    ]);
  }, [map, regions, isDark, layers]);
  useIdleAttribute(map, props.cameraMove);
  useMapGestures(map, props);

  return (
    <>
      {props.sources.map((source) => (
        <PreviewSource key={source.id} map={map} source={source} />
      ))}
      {props.markers.map((marker) => (
        <PreviewMarker key={marker.id} map={map} marker={marker} />
      ))}
      <PreviewAttribution
        map={map}
        regions={regions}
        isDark={isDark}
        attributionOffset={props.attributionOffset}
      />
    </>
  );
}

/** The preview's fake of the Mapbox view, drawn from the generated base map tiles. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const previewMap = usePreviewMap(containerRef);
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        isolation: 'isolate',
        userSelect: 'none',
        background: getPalette(props.isDark).land,
      }}
    >
      <div
        ref={containerRef}
        data-map-idle="false"
        style={{
          position: 'absolute',
          inset: 0,
          touchAction: 'none',
          pointerEvents: props.isInteractive ? 'auto' : 'none',
        }}
      />
      {previewMap && <PreviewMapContent {...previewMap} {...props} />}
    </div>
  );
}

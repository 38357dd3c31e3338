import type { LngLat, Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import { LINE_HIT_RADIUS_PX } from '../../src/components/map/lineLayers';
import type { LatLon } from '../../src/types/geo';
import type { MapViewProps } from '../../src/types/mapView';

const LONG_PRESS_DELAY_MS = 500;

export function fromLngLat({ lat, lng }: LngLat): LatLon {
  return { lat, lon: lng };
}

/** Translates MapLibre's pointer and camera events into the callbacks of `props`. */
export function useMapGestures(map: MapLibreMap, props: MapViewProps): void {
  const reportPress = useEffectEvent(({ point }: MapMouseEvent) => {
    const [feature] = map.queryRenderedFeatures(
      [
        [point.x - LINE_HIT_RADIUS_PX, point.y - LINE_HIT_RADIUS_PX],
        [point.x + LINE_HIT_RADIUS_PX, point.y + LINE_HIT_RADIUS_PX],
      ],
      { layers: props.layers.map((layer) => layer.id) },
    );
    if (feature) props.onLinePress?.(feature.properties.lineId);
  });
  const reportLongPress = useEffectEvent((lngLat: LngLat) =>
    props.onLongPress?.(fromLngLat(lngLat)),
  );
  const reportGestureMove = useEffectEvent(() => props.onGestureMove());
  const reportGestureEnd = useEffectEvent(() => props.onGestureEnd(fromLngLat(map.getCenter())));

  useEffect(() => {
    let hasGestureMoved = false;
    let longPressTimer: ReturnType<typeof setTimeout> | undefined;
    const cancelLongPress = (): void => clearTimeout(longPressTimer);
    const startLongPress = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
      cancelLongPress();
      longPressTimer = setTimeout(() => reportLongPress(lngLat), LONG_PRESS_DELAY_MS);
    };

    const subscriptions = [
      map.on('click', (event) => reportPress(event)),
      map.on('mousedown', startLongPress),
      map.on('touchstart', startLongPress),
      map.on('mouseup', cancelLongPress),
      map.on('touchend', cancelLongPress),
      map.on('move', ({ originalEvent }) => {
        // A move that the app or a resize caused has no `originalEvent`, nor has a wheel zoom.
        if (!originalEvent && !map.scrollZoom.isZooming()) return;
        hasGestureMoved = true;
        cancelLongPress();
        reportGestureMove();
      }),
      map.on('moveend', () => {
        if (hasGestureMoved) reportGestureEnd();
        hasGestureMoved = false;
      }),
    ];
    return () => {
      cancelLongPress();
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [map]);
}

import type { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { useMarkerPosition } from '../../src/components/map/useMarkerPosition';
import type { MapMarker } from '../../src/types/mapView';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function PreviewMarker({ map, marker }: PreviewMarkerProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  const { lat, lon } = useMarkerPosition(marker);

  useLayoutEffect(() => {
    function positionElement(): void {
      const { x, y } = map.project([lon, lat]);
      elementRef.current?.style.setProperty('translate', `${x}px ${y}px`);
    }
    positionElement();
    return map.on('move', positionElement).unsubscribe;
  }, [map, lat, lon]);

  return (
    <div
      ref={elementRef}
      style={{
        position: 'absolute',
        width: 'max-content',
        transform: `translate(-50%, ${marker.anchor === 'center' ? '-50%' : '-100%'})`,
        zIndex: marker.isRaised ? 1 : 0,
        pointerEvents: marker.isPressable ? 'auto' : 'none',
      }}
    >
      {marker.content}
    </div>
  );
}

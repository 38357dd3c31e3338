import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import type { MapCamera, MapPadding } from '../../types/map';
import { AppMap } from '../map/AppMap';
import { DRIVING_PITCH_DEG, getTargetPins, getZoomForSpeed } from '../map/routeContent';

const INSET_CAMERA: MapCamera = { kind: 'follow', zoom: 14.5, pitchDeg: 0 };

interface DriveMapProps {
  /** Places the marker. Without it, the map is the flat inset. Must keep its identity. */
  padding?: MapPadding;
  attributionInset?: Partial<MapPadding>;
}

export function DriveMap({ padding, attributionInset }: DriveMapProps): ReactElement {
  const { guidance, location } = useServices();
  const { lines, travelledFraction, position, target } = useStore(guidance.store);
  const fix = useStore(location.store, (state) => state.fix);
  const zoom = getZoomForSpeed(fix?.speedMps ?? 0);

  const camera = useMemo(
    (): MapCamera =>
      padding ? { kind: 'follow', zoom, pitchDeg: DRIVING_PITCH_DEG, padding } : INSET_CAMERA,
    [padding, zoom],
  );
  const pins = useMemo(() => getTargetPins(target), [target]);

  return (
    <AppMap
      camera={camera}
      lines={lines}
      travelledFraction={travelledFraction}
      pins={pins}
      position={position ?? fix}
      positionMarker={padding ? 'arrow' : 'dot'}
      isInteractive={padding !== undefined}
      attributionInset={attributionInset}
    />
  );
}

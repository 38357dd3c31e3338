import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import type { MapCamera, MapPadding, MapPin } from '../../types/map';
import { AppMap } from '../map/AppMap';

const STANDSTILL_ZOOM = 17;
const MOTORWAY_ZOOM = 15;
const MOTORWAY_SPEED_MPS = 35;
const PITCH_DEG = 50;
const INSET_CAMERA: MapCamera = { kind: 'follow', zoom: 14.5, pitchDeg: 0 };

/** Shows more of the road ahead the faster the car goes, in steps of 0.1. */
function getZoomForSpeed(speedMps: number): number {
  const fraction = Math.min(1, speedMps / MOTORWAY_SPEED_MPS);
  return Math.round((STANDSTILL_ZOOM + (MOTORWAY_ZOOM - STANDSTILL_ZOOM) * fraction) * 10) / 10;
}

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
      padding ? { kind: 'follow', zoom, pitchDeg: PITCH_DEG, padding } : INSET_CAMERA,
    [padding, zoom],
  );
  const pins = useMemo(
    (): MapPin[] => (target ? [{ ...target.end, id: 'destination', kind: 'destination' }] : []),
    [target],
  );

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

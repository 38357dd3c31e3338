import type { DirectionsRoute } from '../../types/directions';
import type { GuidanceState } from '../../types/guidance';
import type { MapCamera, MapLine, MapPadding, MapPin } from '../../types/map';
import type { Place } from '../../types/place';
import { findLabelPoint } from '../../utils/findLabelPoint';
import { type Formatter, joinQuantity } from '../../utils/formatter';
import { getBounds } from '../../utils/geo';

export const DRIVING_PITCH_DEG = 50;

const STANDSTILL_ZOOM = 17;
const MOTORWAY_ZOOM = 15;
const MOTORWAY_SPEED_MPS = 35;
const DESTINATION_ZOOM = 14;

/** Shows more of the road ahead the faster the car goes, in steps of 0.1. */
export function getZoomForSpeed(speedMps: number): number {
  const fraction = Math.min(1, speedMps / MOTORWAY_SPEED_MPS);
  return Math.round((STANDSTILL_ZOOM + (MOTORWAY_ZOOM - STANDSTILL_ZOOM) * fraction) * 10) / 10;
}

export function getTargetPins(target: GuidanceState['target']): MapPin[] {
  return target ? [{ ...target.end, id: 'destination', kind: 'destination' }] : [];
}

export function getAlternativesCamera(
  destination: Place,
  routes: DirectionsRoute[],
  padding: MapPadding,
): MapCamera {
  if (routes.length === 0) {
    return { kind: 'center', center: destination, zoom: DESTINATION_ZOOM, padding };
  }
  return { kind: 'bounds', bounds: getBounds(routes.flatMap((route) => route.geometry)), padding };
}

/** Each route's line and label have its index as their id. */
export function getAlternativesLayers(
  destination: Place,
  routes: DirectionsRoute[],
  selectedIndex: number,
  formatter: Formatter,
): { lines: MapLine[]; pins: MapPin[] } {
  const geometries = routes.map((route) => route.geometry);
  const lines = geometries.map((geometry, index): MapLine => ({
    id: String(index),
    role: index === selectedIndex ? 'route' : 'alternative',
    segments: [geometry],
  }));
  const labels = routes.map(({ geometry, durationS }, index): MapPin => ({
    ...findLabelPoint(
      geometry,
      geometries.filter((other) => other !== geometry),
    ),
    id: String(index),
    kind: 'label',
    text: joinQuantity(formatter.formatTravelTime(durationS)),
    isSelected: index === selectedIndex,
  }));
  const starts = geometries
    .slice(0, 1)
    .map(([point]): MapPin => ({ ...point, id: 'start', kind: 'start' }));
  return {
    lines,
    pins: [...starts, { ...destination, id: 'destination', kind: 'destination' }, ...labels],
  };
}

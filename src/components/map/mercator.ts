import type { Position } from 'geojson';

import type { LatLon } from '../../types/geo';

const MAX_LATITUDE = 85.05;

/** Web Mercator coordinates from 0 to 1, with the origin in the northwest. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectPosition({ lat, lon }: LatLon): WorldPoint {
  const latRad = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  const latRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRad * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

export function toCoordinate({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

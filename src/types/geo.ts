export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** One GPS measurement. An invalid speed or heading is null, never 0 or -1. */
export interface LocationFix extends LatLon {
  /** Wall-clock time of the measurement. */
  timestampMs: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number;
}

export interface RoundedDistance {
  value: number;
  unit: 'meters' | 'kilometers' | 'feet' | 'miles';
}

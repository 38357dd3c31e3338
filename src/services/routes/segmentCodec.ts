import type { RoutePoint } from '../../types/route';
import { countPoints } from '../../utils/simplifyLine';

// Each segment is its point count followed by lat, lon and ele per point, all as 32-bit integers.
const VALUES_PER_POINT = 3;
/** About 1 cm. */
const UNITS_PER_DEGREE = 1e7;
const UNITS_PER_METER = 100;
const NO_ELEVATION = -(2 ** 31);
const POINTS_PER_STEP = 2048;

export function* encodeSegments(segments: RoutePoint[][]): Generator<void, Uint8Array> {
  const values = new Int32Array(segments.length + countPoints(segments) * VALUES_PER_POINT);
  let offset = 0;
  let pointCount = 0;
  for (const segment of segments) {
    values[offset] = segment.length;
    offset += 1;
    for (const { lat, lon, ele } of segment) {
      values[offset] = Math.round(lat * UNITS_PER_DEGREE);
      values[offset + 1] = Math.round(lon * UNITS_PER_DEGREE);
      values[offset + 2] = ele === null ? NO_ELEVATION : Math.round(ele * UNITS_PER_METER);
      offset += VALUES_PER_POINT;
      pointCount += 1;
      if (pointCount % POINTS_PER_STEP === 0) yield;
    }
  }
  return new Uint8Array(values.buffer);
}

export function decodeSegments(bytes: Uint8Array): RoutePoint[][] {
  // The copy starts at offset 0 of its buffer, which Int32Array needs for alignment.
  const values = new Int32Array(new Uint8Array(bytes).buffer);
  const segments: RoutePoint[][] = [];
  let offset = 0;
  while (offset < values.length) {
    const segment: RoutePoint[] = [];
    const endOffset = offset + 1 + values[offset] * VALUES_PER_POINT;
    for (offset += 1; offset < endOffset; offset += VALUES_PER_POINT) {
      segment.push({
        lat: values[offset] / UNITS_PER_DEGREE,
        lon: values[offset + 1] / UNITS_PER_DEGREE,
        ele: values[offset + 2] === NO_ELEVATION ? null : values[offset + 2] / UNITS_PER_METER,
      });
    }
    segments.push(segment);
  }
  return segments;
}

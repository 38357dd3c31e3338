import type { RoutePoint } from '../../types/route';

const MIN_ELEVATION_M = -1000;
const MAX_ELEVATION_M = 20_000;

/** A GPX track or route, or a TCX course or activity. */
export interface DocumentLine {
  name: string;
  segments: RoutePoint[][];
  skippedPointCount: number;
}

/** What a GPX or TCX file holds, before the lines to import are selected. */
export interface RouteDocument {
  name: string;
  tracks: DocumentLine[];
  routes: DocumentLine[];
  waypointCount: number;
}

/** NaN for missing or blank text. Some exporters write their locale's decimal comma. */
export function parseNumber(text: string | undefined): number {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** Null for the placeholders, such as -32768 and 1e25, that devices write for "unknown". */
export function parseElevation(text: string): number | null {
  const elevationM = parseNumber(text);
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null;
}

/** Devices write exactly 0,0 while they have no fix. */
export function hasValidPosition({ lat, lon }: RoutePoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

export function startLine(lines: DocumentLine[]): DocumentLine {
  const line = { name: '', segments: [[]], skippedPointCount: 0 };
  lines.push(line);
  return line;
}

export function appendPoint(line: DocumentLine, point: RoutePoint): void {
  if (hasValidPosition(point)) line.segments[line.segments.length - 1].push(point);
  else line.skippedPointCount += 1;
}

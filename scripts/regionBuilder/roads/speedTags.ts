import { METERS_PER_MILE } from '../../../src/utils/units';
import type { OsmTags } from '../osm';

const KMH_PER_MPH = METERS_PER_MILE / 1000;
const MIN_SPEED_LIMIT_KMH = 5;
const MAX_SPEED_LIMIT_KMH = 160;

/** Limits that `maxspeed` names by country and road type. */
const IMPLICIT_LIMITS = new Map([
  ['at:rural', '100'],
  ['at:urban', '50'],
  ['ch:rural', '80'],
  ['ch:urban', '50'],
  ['de:rural', '100'],
  ['de:urban', '50'],
  ['fr:rural', '80'],
  ['fr:urban', '50'],
  ['gb:motorway', '70 mph'],
  ['gb:nsl_dual', '70 mph'],
  ['gb:nsl_single', '60 mph'],
  ['it:rural', '90'],
  ['it:urban', '50'],
  ['ro:rural', '90'],
  ['ro:urban', '50'],
  ['ru:living_street', '20'],
  ['ru:motorway', '110'],
  ['ru:rural', '90'],
  ['ru:urban', '60'],
  ['ua:rural', '90'],
  ['ua:urban', '50'],
]);

const MAX_SPEED_KMH_BY_SURFACE = new Map([
  ['compacted', 50],
  ['fine_gravel', 50],
  ['paving_stones', 40],
  ['sett', 40],
  ['cobblestone', 30],
  ['gravel', 30],
  ['pebblestone', 30],
  ['unpaved', 30],
  ['dirt', 20],
  ['earth', 20],
  ['ground', 20],
  ['grass', 15],
  ['sand', 15],
  ['mud', 10],
]);

/** Traffic averages this fraction of a posted limit. */
const SPEED_LIMIT_FACTOR = 0.95;
/** A high limit on a minor road, such as a national limit on a lane, is not a speed driven there. */
const MAX_DEFAULT_SPEED_FACTOR = 1.5;

/** Null for a missing, unlimited or implausible value. */
export function parseSpeedLimitKmh(value: string | undefined): number | null {
  if (value === undefined) return null;
  const text = value.trim().toLowerCase();
  const match = /^(\d+(?:\.\d+)?) *(mph|km\/h|kmh|kph)?$/.exec(IMPLICIT_LIMITS.get(text) ?? text);
  if (!match) return null;
  const limitKmh = Number(match[1]) * (match[2] === 'mph' ? KMH_PER_MPH : 1);
  const isPlausible = limitKmh >= MIN_SPEED_LIMIT_KMH && limitKmh <= MAX_SPEED_LIMIT_KMH;
  return isPlausible ? Math.round(limitKmh * 10) / 10 : null;
}

export function estimateSpeedKmh(
  tags: OsmTags,
  defaultSpeedKmh: number,
  speedLimitKmh: number | null,
): number {
  const speedKmh =
    speedLimitKmh === null
      ? defaultSpeedKmh
      : Math.min(speedLimitKmh * SPEED_LIMIT_FACTOR, defaultSpeedKmh * MAX_DEFAULT_SPEED_FACTOR);
  return Math.min(speedKmh, MAX_SPEED_KMH_BY_SURFACE.get(tags.surface ?? '') ?? Infinity);
}

/** Reads `mm`, `hh:mm` or `hh:mm:ss`. Null for anything else. */
export function parseDurationS(value: string | undefined): number | null {
  if (value === undefined || !/^\d{1,3}(:\d\d){0,2}$/.test(value)) return null;
  const parts = value.split(':').map(Number);
  const [hours, minutes, seconds = 0] = parts.length === 1 ? [0, ...parts] : parts;
  return hours * 3600 + minutes * 60 + seconds || null;
}

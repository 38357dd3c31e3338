import type { RoadClass } from '../../../src/services/directions/roadFormat';
import type { OsmTags } from '../osm';
import { type Access, parseCarAccess } from './accessTags';
import { estimateSpeedKmh, parseDurationS, parseSpeedLimitKmh } from './speedTags';

/** One direction in which a way can be driven. */
export interface Travel {
  access: Access;
  speedKmh: number;
  speedLimitKmh: number | null;
}

export interface RoadAttributes {
  name: string;
  ref: string;
  roadClass: RoadClass;
  isLink: boolean;
  isRoundabout: boolean;
  isToll: boolean;
  drivingSide: 'left' | 'right' | null;
  /** The timetabled crossing time of a ferry. */
  durationS: number | null;
  forward: Travel | null;
  backward: Travel | null;
}

type RoadType = [roadClass: RoadClass, defaultSpeedKmh: number];

const ROAD_TYPES = new Map<string, RoadType>([
  ['motorway', ['motorway', 105]],
  ['motorway_link', ['motorway', 60]],
  ['trunk', ['trunk', 85]],
  ['trunk_link', ['trunk', 50]],
  ['primary', ['primary', 68]],
  ['primary_link', ['primary', 45]],
  ['secondary', ['secondary', 56]],
  ['secondary_link', ['secondary', 40]],
  ['tertiary', ['tertiary', 47]],
  ['tertiary_link', ['tertiary', 35]],
  ['unclassified', ['local', 38]],
  ['residential', ['local', 32]],
  ['road', ['local', 25]],
  ['living_street', ['local', 12]],
  ['service', ['service', 18]],
  ['track', ['service', 12]],
]);
const FERRY_TYPE: RoadType = ['ferry', 20];
const MAX_ROUNDABOUT_SPEED_KMH = 35;

function getRoadType(tags: OsmTags): RoadType | undefined {
  if (tags.route === 'ferry' || tags.route === 'shuttle_train') return FERRY_TYPE;
  const isUnusable =
    tags.area === 'yes' || tags.smoothness === 'impassable' || tags.service === 'emergency_access';
  return isUnusable ? undefined : ROAD_TYPES.get(tags.highway ?? '');
}

/** Most ferries carry no cars and most tracks are closed to them, so these need an access tag. */
function getDefaultAccess(tags: OsmTags, roadClass: RoadClass): Access {
  if (roadClass === 'ferry') return 'none';
  if (tags.highway === 'track') return tags.tracktype === 'grade1' ? 'destination' : 'none';
  return 'public';
}

function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

function allowsDirection(tags: OsmTags, direction: 'forward' | 'backward'): boolean {
  const impliedValue = isRoundabout(tags) || tags.highway === 'motorway' ? 'yes' : 'no';
  const value =
    tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? impliedValue;
  // The direction of a reversible road depends on the time of day, so neither is safe.
  if (value === 'reversible') return false;
  if (['yes', 'true', '1'].includes(value)) return direction === 'forward';
  if (['-1', 'reverse'].includes(value)) return direction === 'backward';
  return true;
}

function parseTravel(
  tags: OsmTags,
  [roadClass, defaultSpeedKmh]: RoadType,
  direction: 'forward' | 'backward',
): Travel | null {
  const access = parseCarAccess(tags, direction) ?? getDefaultAccess(tags, roadClass);
  if (access === 'none' || !allowsDirection(tags, direction)) return null;
  const speedLimitKmh = parseSpeedLimitKmh(tags[`maxspeed:${direction}`] ?? tags.maxspeed);
  const speedKmh = Math.min(
    estimateSpeedKmh(tags, defaultSpeedKmh, speedLimitKmh),
    isRoundabout(tags) ? MAX_ROUNDABOUT_SPEED_KMH : Infinity,
  );
  return { access, speedKmh, speedLimitKmh };
}

export function parseDrivingSide(tags: OsmTags): 'left' | 'right' | null {
  return tags.driving_side === 'left' || tags.driving_side === 'right' ? tags.driving_side : null;
}

/** Null for a way that a car cannot use. */
export function parseRoadAttributes(tags: OsmTags): RoadAttributes | null {
  const roadType = getRoadType(tags);
  if (!roadType) return null;
  const forward = parseTravel(tags, roadType, 'forward');
  const backward = parseTravel(tags, roadType, 'backward');
  if (!forward && !backward) return null;
  return {
    name: tags.name?.trim() ?? '',
    ref: tags.ref?.split(';')[0].trim() ?? '',
    roadClass: roadType[0],
    isLink: tags.highway?.endsWith('_link') ?? false,
    isRoundabout: isRoundabout(tags),
    isToll: (tags['toll:motorcar'] ?? tags['toll:motor_vehicle'] ?? tags.toll) === 'yes',
    drivingSide: parseDrivingSide(tags),
    durationS: roadType === FERRY_TYPE ? parseDurationS(tags.duration) : null,
    forward,
    backward,
  };
}

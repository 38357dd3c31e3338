import type { OsmTags } from '../osm';

/** `destination` and `private` roads may start or end a route, but are never a shortcut. */
export type Access = 'public' | 'destination' | 'private' | 'none';

/** The most specific key decides. */
const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];

const ACCESS_BY_VALUE = new Map<string, Access>([
  ...['yes', 'permissive', 'designated', 'official', 'public'].map(mapTo('public')),
  ...['destination', 'customers', 'delivery', 'discouraged'].map(mapTo('destination')),
  ...['private', 'permit', 'residents'].map(mapTo('private')),
  ...['no', 'agricultural', 'forestry', 'emergency', 'military', 'psv', 'bus'].map(mapTo('none')),
]);

const ACCESS_ORDER: Access[] = ['public', 'destination', 'private', 'none'];

/** Barriers that a car passes unless an access tag says otherwise. Every other barrier blocks. */
const PASSABLE_BARRIERS = new Set([
  'no',
  'arch',
  'border_control',
  'bump_gate',
  'cattle_grid',
  'checkpoint',
  'coupure',
  'entrance',
  'gate',
  'height_restrictor',
  'kerb',
  'lift_gate',
  'sally_port',
  'sliding_gate',
  'swing_gate',
  'toll_booth',
  'width_restrictor',
  'yes',
]);

function mapTo(access: Access): (value: string) => [string, Access] {
  return (value) => [value, access];
}

/** A list such as `agricultural;destination` grants what its most permissive value grants. */
function parseAccessValue(value: string | undefined): Access | undefined {
  if (value === undefined) return undefined;
  const granted = value.split(';').map((item) => ACCESS_BY_VALUE.get(item.trim()));
  return ACCESS_ORDER.find((access) => granted.includes(access));
}

/** Undefined when no tag states the access for cars. */
export function parseCarAccess(
  tags: OsmTags,
  direction?: 'forward' | 'backward',
): Access | undefined {
  for (const key of CAR_ACCESS_KEYS) {
    const directionalValue = direction && tags[`${key}:${direction}`];
    const access = parseAccessValue(directionalValue ?? tags[key]);
    if (access) return access;
  }
  return undefined;
}

export function isStricterAccess(access: Access, reference: Access): boolean {
  return ACCESS_ORDER.indexOf(access) > ACCESS_ORDER.indexOf(reference);
}

/** What a node on a road means for a car that passes it. */
export interface Obstacle {
  access: Access;
  delayS: number;
  isTollPoint: boolean;
}

const DELAY_S_BY_NODE_TYPE = new Map([
  ['border_control', 120],
  ['gate', 20],
  ['lift_gate', 20],
  ['sliding_gate', 20],
  ['swing_gate', 20],
  ['toll_booth', 15],
  ['traffic_signals', 2],
  ['stop', 2],
]);

function parseBarrierAccess(tags: OsmTags): Access {
  if (tags.barrier === undefined) return 'public';
  const defaultAccess = tags.locked === 'yes' ? 'private' : 'public';
  return parseCarAccess(tags) ?? (PASSABLE_BARRIERS.has(tags.barrier) ? defaultAccess : 'none');
}

export function parseObstacle(tags: OsmTags): Obstacle | null {
  const access = parseBarrierAccess(tags);
  const delayS = DELAY_S_BY_NODE_TYPE.get(tags.barrier ?? tags.highway ?? '') ?? 0;
  const isTollPoint = tags.barrier === 'toll_booth' || tags.highway === 'toll_gantry';
  return access !== 'public' || delayS > 0 || isTollPoint ? { access, delayS, isTollPoint } : null;
}

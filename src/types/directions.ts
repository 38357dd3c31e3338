import type { LatLon } from './geo';

export const MAX_WAYPOINT_COUNT = 25;

/** `roundabout` is at the entry. `roundaboutExit` follows it, where the route leaves the circle. */
export const MANEUVER_TYPES = [
  'depart',
  'turn',
  'fork',
  'onRamp',
  'offRamp',
  'merge',
  'roundabout',
  'roundaboutExit',
  'ferry',
  'arrive',
] as const;

export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export const MANEUVER_MODIFIERS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uturn',
] as const;

export type ManeuverModifier = (typeof MANEUVER_MODIFIERS)[number];

export interface Maneuver {
  type: ManeuverType;
  /** For a roundabout, the direction of the exit relative to the entry. */
  modifier: ManeuverModifier;
  /** The name, else the ref, of the road after the maneuver. Empty when it has neither. */
  name: string;
  /** Roundabouts only, counted from 1. */
  exitNumber: number | null;
  drivingSide: 'left' | 'right';
}

export interface RouteStep extends Maneuver {
  /** Index into `geometry` of the point where the maneuver happens. */
  geometryIndex: number;
  /** From this maneuver to the next. */
  distanceM: number;
  durationS: number;
}

/** Holds from `geometryIndex` up to the next entry. */
export interface SpeedLimitSpan {
  geometryIndex: number;
  /** Null where no limit is mapped. */
  speedLimitKmh: number | null;
}

export interface DirectionsRoute {
  distanceM: number;
  /** The expected travel time, equal to `trafficDurationS`. */
  durationS: number;
  typicalDurationS: number;
  /** Never less than `typicalDurationS`. */
  trafficDurationS: number;
  /** The number of continuous tolled stretches. */
  tollSegments: number;
  /** The road that best tells this route from its alternatives. Empty when none has a name. */
  viaName: string;
  geometry: LatLon[];
  /** For each waypoint, the index into `geometry` of the point that it snapped to. */
  waypointIndexes: number[];
  /** One `depart`, the maneuvers, and one `arrive`. Intermediate waypoints add no step. */
  steps: RouteStep[];
  speedLimits: SpeedLimitSpan[];
}

export interface Waypoint extends LatLon {
  /** The direction of travel here. Snapping prefers a road that can be driven that way. */
  headingDeg?: number;
}

export interface DirectionsOptions {
  /** From 1 to 3; 3 by default. Alternatives exist only between exactly two waypoints. */
  maxRouteCount?: number;
  /** Uses a toll road only where no toll-free route exists. */
  avoidsTolls?: boolean;
}

export interface Directions {
  /** Best route first; empty when no road connects the waypoints. Rejects with a `ProviderError`. */
  getRoutes(waypoints: Waypoint[], options?: DirectionsOptions): Promise<DirectionsRoute[]>;
}

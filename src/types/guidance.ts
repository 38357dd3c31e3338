import type { DirectionsRoute, Maneuver } from './directions';
import type { LatLon } from './geo';
import type { MapLine, MapPosition } from './map';
import type { Place } from './place';
import type { Route } from './route';
import type { ReadableStore } from './store';

export type GuidanceTarget =
  | { kind: 'destination'; destination: Place; route: DirectionsRoute }
  /** `joinAt` decides where a rider who is away from the route is led. */
  | { kind: 'track'; route: Route; isReversed: boolean; joinAt: 'nearest' | 'start' };

export type GuidanceStatus =
  'idle' | 'waitingForLocation' | 'onRoute' | 'offRoute' | 'rerouting' | 'arrived';

/** Object-valued fields keep their identity until their content changes. */
export interface GuidanceState {
  status: GuidanceStatus;
  /** Null only while idle. `routeId` is set when following an imported route. */
  target: { name: string; routeId: string | null; end: LatLon } | null;
  /** The route and, while it is left, the connector back to it. Simplified for display. */
  lines: MapLine[];
  /** The share of the `route` line's drawn length that lies behind the driver, from 0 to 1. */
  travelledFraction: number;
  /** Snapped to the route while on it, and estimated while GPS is lost. */
  position: MapPosition | null;
  isGpsLost: boolean;
  /** While off the route, it is a maneuver of the connector, or null when there is none. */
  nextManeuver: Maneuver | null;
  distanceToManeuverM: number;
  /** Set only when it comes soon after `nextManeuver`. */
  followingManeuver: Maneuver | null;
  remainingDistanceM: number;
  remainingDurationS: number;
  speedLimitKmh: number | null;
  /** The straight line back to the route, when no road route leads there, or across a gap in it. */
  rejoin: { distanceM: number; bearingDeg: number } | null;
  /** Guidance that was running when the process was killed. */
  resumeOffer: { name: string; routeId: string | null } | null;
}

export interface GuidanceService {
  store: ReadableStore<GuidanceState>;
  /** Sets `resumeOffer`. Never rejects. */
  loadResumeOffer(): Promise<void>;
  /** Replaces any running guidance. */
  startGuidance(target: GuidanceTarget): void;
  resumeGuidance(): void;
  discardResumeOffer(): void;
  stopGuidance(): void;
}

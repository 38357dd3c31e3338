import { strings } from '../i18n';
import type { DirectionsRoute } from '../types/directions';
import { type Formatter, joinQuantity, type Quantity } from './formatter';

const text = strings.plan.preview;

export interface RouteDescription {
  duration: Quantity;
  /** "27.6 km · arrive 14:51". */
  arrival: string;
  via: string | null;
  tolls: string;
  /** The estimated traffic delay, or null when it rounds to less than a minute. */
  delay: string | null;
}

export function describeArrival(
  { distanceM, durationS }: Pick<DirectionsRoute, 'distanceM' | 'durationS'>,
  formatter: Formatter,
  nowMs: number,
): string {
  const distance = joinQuantity(formatter.formatDistance(distanceM));
  return strings.drive.arrival(distance, formatter.formatTime(nowMs + durationS * 1000));
}

/** The texts of one alternative, as the phone and the car display show them. */
export function describeRoute(
  route: DirectionsRoute,
  formatter: Formatter,
  nowMs: number,
): RouteDescription {
  const delayS = route.trafficDurationS - route.typicalDurationS;
  return {
    duration: formatter.formatTravelTime(route.durationS),
    arrival: describeArrival(route, formatter, nowMs),
    via: route.viaName ? text.via(route.viaName) : null,
    tolls: route.tollSegments > 0 ? text.tolls(route.tollSegments) : text.noTolls,
    delay: delayS >= 30 ? joinQuantity(formatter.formatTravelTime(delayS)) : null,
  };
}

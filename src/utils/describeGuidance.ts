import { strings } from '../i18n';
import type { Maneuver } from '../types/directions';
import type { GuidanceState } from '../types/guidance';
import { describeManeuver } from './describeManeuver';
import type { Formatter, Quantity } from './formatter';
import { getCompassPoint, getTurnAngleDeg } from './geo';

const text = strings.drive.guidanceStatus;

export type BannerSymbol =
  | { kind: 'maneuver'; maneuver: Maneuver }
  /** Points at the route, relative to the direction of travel. */
  | { kind: 'pointer'; angleDeg: number }
  | { kind: 'arrived' | 'waiting' };

export interface BannerContent {
  symbol: BannerSymbol;
  /** A distance, or a status when there is none. */
  headline: Quantity | string;
  detail: string;
  /** A warning, which takes the place of the following maneuver. */
  warning: string | null;
  followingManeuver: Maneuver | null;
}

/** The next instruction, as the phone and the car display show it. */
export function describeGuidance(state: GuidanceState, formatter: Formatter): BannerContent {
  const { status, rejoin, nextManeuver, position } = state;
  const offRouteWarning = status === 'offRoute' ? text.offRoute : null;
  const base = {
    detail: state.target?.name ?? '',
    warning: state.isGpsLost ? text.gpsLost : offRouteWarning,
    followingManeuver: null,
  };
  if (status === 'arrived')
    return { ...base, symbol: { kind: 'arrived' }, headline: text.arrived, warning: null };
  if (status === 'rerouting')
    return { ...base, symbol: { kind: 'waiting' }, headline: text.rerouting };
  if (rejoin) {
    return {
      ...base,
      symbol: {
        kind: 'pointer',
        angleDeg: getTurnAngleDeg(position?.headingDeg ?? 0, rejoin.bearingDeg),
      },
      headline: formatter.formatDistance(rejoin.distanceM),
      detail: strings.drive.rejoin(strings.drive.directions[getCompassPoint(rejoin.bearingDeg)]),
    };
  }
  if (!nextManeuver || status === 'waitingForLocation') {
    return { ...base, symbol: { kind: 'waiting' }, headline: text.waitingForLocation };
  }
  const action = describeManeuver(nextManeuver);
  const { type, name } = nextManeuver;
  const exitDetail = type === 'roundabout' && name ? `${action} · ${name}` : null;
  return {
    ...base,
    symbol: { kind: 'maneuver', maneuver: nextManeuver },
    headline: formatter.formatDistance(state.distanceToManeuverM),
    detail: type === 'arrive' ? base.detail : (exitDetail ?? (name || action)),
    followingManeuver: state.followingManeuver,
  };
}

import type { LocationFix } from '../../types/geo';
import type { GuidanceState, GuidanceStatus } from '../../types/guidance';
import type { MapLine, MapPosition } from '../../types/map';
import { getBearingDeg, getDistanceM } from '../../utils/geo';
import { getDrawnFraction } from '../navigation/displayLine';
import { getBearingAt, getPointAt, isInGap } from '../navigation/routeLine';
import { getOutlook, type PlanOutlook } from '../navigation/routePlan';
import { findRejoinPathM } from '../navigation/routeProgress';
import { createManeuver } from '../navigation/turnCues';
import type { GuidanceSession } from './GuidanceSession';
import type { RouteFollower } from './RouteFollower';

/** Farther from the line than this, the marker shows the measured position. */
const MAX_SNAP_DISTANCE_M = 30;
const UTURN = createManeuver('turn', 'uturn');
const NO_CUES = {
  nextManeuver: null,
  distanceToManeuverM: 0,
  followingManeuver: null,
  speedLimitKmh: null,
};

type SessionView = Partial<Omit<GuidanceState, 'target' | 'resumeOffer' | 'isGpsLost'>>;

function getStatus(
  { fix, isRerouting, target }: GuidanceSession,
  follower: RouteFollower,
): GuidanceStatus {
  const { status, isWrongWay } = follower.progress;
  if (!fix) return 'waitingForLocation';
  if (isRerouting) return 'rerouting';
  return isWrongWay && target.kind === 'destination' ? 'offRoute' : status;
}

/** Returns `previousLines` itself when it is unchanged, so that the map is not sent it again. */
function getLines(
  { connector }: GuidanceSession,
  follower: RouteFollower,
  previousLines: MapLine[],
): MapLine[] {
  const lines: MapLine[] = [
    { id: 'route', role: 'route', segments: follower.plan.display.segments },
  ];
  if (connector) {
    const { segments } = connector.follower.plan.display;
    lines.push({ id: 'connector', role: 'connector', segments });
  }
  const reusedLines = lines.map(
    (line) => previousLines.find(({ segments }) => segments === line.segments) ?? line,
  );
  const isUnchanged =
    reusedLines.length === previousLines.length &&
    reusedLines.every((line, index) => line === previousLines[index]);
  return isUnchanged ? previousLines : reusedLines;
}

function getPosition(follower: RouteFollower, fix: LocationFix, outageS: number): MapPosition {
  const { plan, progress } = follower;
  const pathM = follower.estimatePathM(outageS);
  const point = getPointAt(plan.line, pathM);
  const isOnLine = follower.isOnRoute && progress.match?.isMatched;
  const isNear =
    getDistanceM(point, fix) <= MAX_SNAP_DISTANCE_M && !isInGap(follower.plan.line, pathM);
  if (isOnLine && (isNear || outageS > 0)) {
    return { ...point, headingDeg: getBearingAt(plan.line, pathM) };
  }
  return { lat: fix.lat, lon: fix.lon, headingDeg: progress.motion.headingDeg };
}

/** The leg to the route at `pathM`, plus the rest of the route from there. */
function addRemainder(
  { averageSpeedMps }: GuidanceSession,
  follower: RouteFollower,
  pathM: number,
  leg: Pick<PlanOutlook, 'remainingDistanceM' | 'remainingDurationS'>,
): SessionView {
  const rest = getOutlook(follower.plan, pathM, averageSpeedMps);
  return {
    remainingDistanceM: leg.remainingDistanceM + rest.remainingDistanceM,
    remainingDurationS: leg.remainingDurationS + rest.remainingDurationS,
  };
}

function viewStraightRejoin(
  session: GuidanceSession,
  follower: RouteFollower,
  fix: LocationFix,
): SessionView {
  const pathM = findRejoinPathM(follower.plan.line, follower.progress, fix);
  const point = getPointAt(follower.plan.line, pathM);
  const distanceM = getDistanceM(fix, point);
  return {
    ...NO_CUES,
    ...addRemainder(session, follower, pathM, {
      remainingDistanceM: distanceM,
      remainingDurationS: distanceM / session.averageSpeedMps,
    }),
    rejoin: session.isRerouting ? null : { distanceM, bearingDeg: getBearingDeg(fix, point) },
  };
}

function viewCues(session: GuidanceSession, follower: RouteFollower, outageS: number): SessionView {
  const { connector, fix, averageSpeedMps } = session;
  if (connector) {
    const { plan } = connector.follower;
    const outlook = getOutlook(plan, connector.follower.estimatePathM(outageS), averageSpeedMps);
    return { ...outlook, ...addRemainder(session, follower, connector.rejoinPathM, outlook) };
  }
  const { status, pathM, isWrongWay } = follower.progress;
  const isCrossingGap = status === 'onRoute' && outageS === 0 && isInGap(follower.plan.line, pathM);
  if (fix && (status === 'offRoute' || isCrossingGap)) {
    return viewStraightRejoin(session, follower, fix);
  }
  const outlook = getOutlook(follower.plan, follower.estimatePathM(outageS), averageSpeedMps);
  return isWrongWay ? { ...outlook, ...NO_CUES, nextManeuver: UTURN } : outlook;
}

/** What the screens show of `session`. `outageS` is 0 unless GPS is lost. */
export function viewSession(
  session: GuidanceSession,
  outageS: number,
  previousLines: MapLine[],
): SessionView {
  const { follower, connector, fix } = session;
  if (!follower) return {};
  return {
    status: getStatus(session, follower),
    lines: getLines(session, follower, previousLines),
    travelledFraction: getDrawnFraction(follower.plan.display, follower.estimatePathM(outageS)),
    position: fix && getPosition(connector?.follower ?? follower, fix, outageS),
    rejoin: null,
    ...viewCues(session, follower, outageS),
  };
}

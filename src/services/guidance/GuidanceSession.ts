import type { Clock } from '../../types/device';
import type { LocationFix } from '../../types/geo';
import type { GuidanceTarget } from '../../types/guidance';
import { Emitter } from '../../utils/emitter';
import { reverseSegments } from '../../utils/geo';
import { PROVIDER_TIMEOUT_MS, RATE_LIMIT_BACKOFF_MS } from '../../utils/providerRequest';
import { runInSlices, type SliceOptions } from '../../utils/runInSlices';
import { createOriginWaypoint } from '../navigation/fixQuality';
import { planRoadRoute, planTrackInSteps, type RoutePlan } from '../navigation/routePlan';
import { findRejoinPathM } from '../navigation/routeProgress';
import { createWaypointAt } from '../navigation/trackWaypoints';
import { type Connector, isConnecting, planConnector } from './connector';
import type { RequestRoute } from './createRouteRequester';
import { addRoadData } from './roadData';
import { RouteFollower } from './RouteFollower';

/** The estimate for a track's duration starts from this speed and adapts to the rider's. */
const INITIAL_AVERAGE_SPEED_MPS = 12;
const AVERAGE_SPEED_FIX_COUNT = 300;
/** The first prompt on a track waits this long for street names. */
const ROAD_DATA_WAIT_MS = 3000;

export interface SessionContext {
  clock: Clock;
  requestRoute: RequestRoute;
  reportError(error: unknown): void;
  /** Called when the session changes other than during `applyFix`. */
  onChange(): void;
}

/** One guided drive: the route being followed, and the requests that replace or extend it. */
export class GuidanceSession {
  /** Null while the route is being prepared. */
  follower: RouteFollower | null = null;
  connector: Connector | null = null;
  fix: LocationFix | null = null;
  averageSpeedMps = INITIAL_AVERAGE_SPEED_MPS;

  private readonly abortController = new AbortController();
  private readonly fixEvents = new Emitter<void>();
  private reroute: { startedAtMs: number; isPending: boolean; isRetry: boolean } | null = null;
  private roadDataWaitEndMs = -Infinity;
  private roadDataRetryMs = Infinity;

  /** `resumeFraction` is the share of the line that an interrupted drive had covered. */
  constructor(
    private readonly context: SessionContext,
    public target: GuidanceTarget,
    readonly avoidsTolls: boolean,
    private readonly resumeFraction: number,
  ) {}

  /** Repeated attempts after a failed one do not count. */
  get isRerouting(): boolean {
    if (!this.reroute?.isPending || this.reroute.isRetry) return false;
    return this.context.clock.getMonotonicMs() - this.reroute.startedAtMs < PROVIDER_TIMEOUT_MS;
  }

  get coveredFraction(): number {
    return this.follower?.coveredFraction ?? this.resumeFraction;
  }

  get isAwaitingRoadData(): boolean {
    return this.context.clock.getMonotonicMs() < this.roadDataWaitEndMs;
  }

  start(): void {
    this.prepareRoute().catch(this.context.reportError);
  }

  stop(): void {
    this.abortController.abort();
  }

  applyFix(fix: LocationFix): void {
    this.fix = fix;
    this.fixEvents.emit();
    const { follower } = this;
    if (!follower) return;
    follower.applyFix(fix);
    const { status, motion, isWrongWay } = follower.progress;
    if (motion.speedMps > 0) {
      this.averageSpeedMps += (motion.speedMps - this.averageSpeedMps) / AVERAGE_SPEED_FIX_COUNT;
    }
    if (this.context.clock.getMonotonicMs() >= this.roadDataRetryMs) {
      this.loadRoadData(follower).catch(this.context.reportError);
    }
    if (status === 'offRoute' || (isWrongWay && this.target.kind === 'destination')) {
      return this.handleDeviation(follower, fix);
    }
    this.connector = null;
    this.reroute = null;
  }

  private get sliceOptions(): SliceOptions {
    const { signal } = this.abortController;
    return { clock: this.context.clock, signal, wakeEvents: this.fixEvents };
  }

  private followPlan(plan: RoutePlan, resumeFraction: number): RouteFollower {
    const resumePathM = resumeFraction * plan.line.pathLengthM;
    this.follower = new RouteFollower(
      plan,
      this.target.kind === 'track'
        ? { kind: 'track', joinAt: this.target.joinAt, resumePathM }
        : { kind: 'directions', resumePathM },
    );
    this.connector = null;
    if (this.fix) this.follower.applyFix(this.fix);
    return this.follower;
  }

  private async prepareRoute(): Promise<void> {
    const { target, context } = this;
    if (target.kind === 'destination') {
      this.followPlan(planRoadRoute(target.route), this.resumeFraction);
      return context.onChange();
    }
    const { segments } = target.route;
    const plan = await runInSlices(
      planTrackInSteps(target.isReversed ? reverseSegments(segments) : segments),
      this.sliceOptions,
    );
    if (!plan) return;
    const follower = this.followPlan(plan, this.resumeFraction);
    this.roadDataWaitEndMs = context.clock.getMonotonicMs() + ROAD_DATA_WAIT_MS;
    context.onChange();
    await this.loadRoadData(follower);
  }

  private async loadRoadData(follower: RouteFollower): Promise<void> {
    if (this.target.kind !== 'track' || this.abortController.signal.aborted) return;
    this.roadDataRetryMs = Infinity;
    const { clock, requestRoute } = this.context;
    const context = { requestRoute, ...this.sliceOptions };
    const plan = await addRoadData(context, this.target.route, follower.plan);
    this.roadDataWaitEndMs = -Infinity;
    if (!plan) {
      this.roadDataRetryMs = clock.getMonotonicMs() + RATE_LIMIT_BACKOFF_MS;
    } else if (plan.line !== follower.plan.line) {
      this.followPlan(plan, follower.coveredFraction);
    } else if (plan !== follower.plan) {
      follower.replacePlan(plan);
    }
    this.context.onChange();
  }

  private handleDeviation(follower: RouteFollower, fix: LocationFix): void {
    if (this.connector) {
      const { follower: connectorFollower, rejoinPathM } = this.connector;
      connectorFollower.applyFix(fix);
      if (connectorFollower.isOnRoute) return;
      this.connector = null;
      this.reroute = null;
      if (connectorFollower.progress.status === 'arrived') return follower.rejoinAt(rejoinPathM);
    }
    // The time is read at each fix, because the timer of a request's timeout can be suspended.
    const nowMs = this.context.clock.getMonotonicMs();
    if (this.reroute && nowMs - this.reroute.startedAtMs < PROVIDER_TIMEOUT_MS) return;
    const reroute = { startedAtMs: nowMs, isPending: true, isRetry: this.reroute !== null };
    this.reroute = reroute;
    const isCurrent = (): boolean => this.reroute === reroute && this.follower === follower;
    const request =
      this.target.kind === 'destination'
        ? this.rerouteToDestination(this.target, fix, isCurrent)
        : this.rerouteToTrack(follower, fix, isCurrent);
    request
      .finally(() => {
        reroute.isPending = false;
        this.context.onChange();
      })
      .catch(this.context.reportError);
  }

  private async rerouteToDestination(
    target: Extract<GuidanceTarget, { kind: 'destination' }>,
    fix: LocationFix,
    isCurrent: () => boolean,
  ): Promise<void> {
    const { lat, lon } = target.destination;
    const waypoints = [createOriginWaypoint(fix), { lat, lon }];
    const { route } = await this.context.requestRoute(waypoints, this.avoidsTolls);
    if (!route || !isCurrent()) return;
    this.target = { ...target, route };
    this.followPlan(planRoadRoute(route), 0);
  }

  private async rerouteToTrack(
    { plan: { line }, progress }: RouteFollower,
    fix: LocationFix,
    isCurrent: () => boolean,
  ): Promise<void> {
    const rejoinPathM = findRejoinPathM(line, progress, fix);
    const waypoints = [createOriginWaypoint(fix), createWaypointAt(line, rejoinPathM)];
    const { route } = await this.context.requestRoute(waypoints);
    if (!route || !isCurrent() || !isConnecting(route, fix, line, rejoinPathM)) return;
    const plan = planConnector(route, line, rejoinPathM);
    this.connector = { follower: new RouteFollower(plan, { kind: 'directions' }), rejoinPathM };
    this.connector.follower.applyFix(this.fix ?? fix);
  }
}

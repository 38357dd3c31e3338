import type { LocationFix } from '../../types/geo';
import type { RoutePlan } from '../navigation/routePlan';
import {
  createRouteProgress,
  type FollowOptions,
  rejoinAt,
  type RouteProgress,
  updateRouteProgress,
} from '../navigation/routeProgress';
import { INITIAL_PROMPT_CURSOR, type Prompt, selectPrompt } from './promptSchedule';

/** Longer than the drive through almost any tunnel. */
const MAX_ESTIMATE_DURATION_S = 900;
/** An estimate stops this far before the end: only a measured fix arrives. */
const ESTIMATE_END_MARGIN_M = 50;
/** A first fix this far along can be noise, so it skips no maneuver. */
const DEPARTURE_LENGTH_M = 25;
/** After moving back this far, the maneuvers ahead are announced again. */
const PROMPT_RESET_DISTANCE_M = 150;

/** The driver's progress on one plan, and the prompts given for it. */
export class RouteFollower {
  progress: RouteProgress;
  private promptCursor = INITIAL_PROMPT_CURSOR;
  private promptedPathM = 0;

  constructor(
    public plan: RoutePlan,
    options: FollowOptions,
  ) {
    this.progress = createRouteProgress(options);
  }

  get isOnRoute(): boolean {
    return this.progress.status === 'onRoute' && !this.progress.isWrongWay;
  }

  /** The share of the line that lies behind the driver. */
  get coveredFraction(): number {
    return Math.min(1, this.progress.pathM / (this.plan.line.pathLengthM || 1));
  }

  applyFix(fix: LocationFix): void {
    this.progress = updateRouteProgress(this.plan.line, this.progress, fix);
    if (!this.isOnRoute) this.promptCursor = INITIAL_PROMPT_CURSOR;
  }

  rejoinAt(pathM: number): void {
    this.progress = rejoinAt(this.progress, pathM);
  }

  /** `plan` has the same line as the current one, with other maneuvers. */
  replacePlan(plan: RoutePlan): void {
    this.plan = plan;
    this.promptCursor = INITIAL_PROMPT_CURSOR;
  }

  /** Where the driver is after `outageS` without a fix, assuming the last speed. */
  estimatePathM(outageS: number): number {
    const { pathM, motion, match } = this.progress;
    if (!this.isOnRoute || !match?.isMatched) return pathM;
    const estimateM = pathM + motion.speedMps * Math.min(outageS, MAX_ESTIMATE_DURATION_S);
    return Math.max(pathM, Math.min(estimateM, this.plan.line.pathLengthM - ESTIMATE_END_MARGIN_M));
  }

  /** Returns the prompt that is due, once. There is none away from the line. */
  takePrompt(outageS: number): Prompt | null {
    if (!this.isOnRoute || !this.progress.match?.isMatched) return null;
    const estimateM = this.estimatePathM(outageS);
    const isDeparting =
      this.promptCursor === INITIAL_PROMPT_CURSOR && estimateM < DEPARTURE_LENGTH_M;
    const pathM = isDeparting ? 0 : estimateM;
    if (pathM < this.promptedPathM - PROMPT_RESET_DISTANCE_M) {
      this.promptCursor = INITIAL_PROMPT_CURSOR;
    }
    const due = selectPrompt(this.plan, this.promptCursor, pathM, this.progress.motion.speedMps);
    if (!due) return null;
    this.promptCursor = due.cursor;
    this.promptedPathM = pathM;
    return due.prompt;
  }
}

import type { RoadClass } from './roadFormat';

const MS_PER_HOUR = 3_600_000;
/** 1 January 1970 was a Thursday. Days count from Monday. */
const EPOCH_WEEKDAY = 3;
const SATURDAY = 5;

/** The delay at the worst hour of the week, as a fraction of the typical duration. */
const PEAK_DELAY_BY_CLASS: Record<RoadClass, number> = {
  motorway: 0.2,
  trunk: 0.3,
  primary: 0.35,
  secondary: 0.3,
  tertiary: 0.2,
  local: 0.1,
  service: 0,
  ferry: 0,
};

// The percentage of the peak delay in each hour from midnight.
// prettier-ignore
const WORKDAY_LOAD = [0, 0, 0, 0, 0, 5, 30, 80, 100, 60, 30, 30, 35, 35, 40, 60, 85, 100, 70, 35, 15, 5, 0, 0];
// prettier-ignore
const SATURDAY_LOAD = [0, 0, 0, 0, 0, 0, 0, 5, 10, 20, 35, 45, 50, 45, 40, 35, 35, 35, 25, 15, 10, 5, 0, 0];
// prettier-ignore
const SUNDAY_LOAD = [0, 0, 0, 0, 0, 0, 0, 0, 0, 5, 15, 25, 30, 30, 25, 25, 30, 30, 20, 10, 5, 0, 0, 0];

/**
 * The estimated delay as a fraction of the typical duration, never negative.
 * `localTimeMs` is the wall time plus the UTC offset.
 */
export function getTrafficDelayFraction(roadClass: RoadClass, localTimeMs: number): number {
  const hourCount = Math.floor(localTimeMs / MS_PER_HOUR);
  const weekday = (Math.floor(hourCount / 24) + EPOCH_WEEKDAY) % 7;
  const weekendLoad = weekday === SATURDAY ? SATURDAY_LOAD : SUNDAY_LOAD;
  const load = weekday < SATURDAY ? WORKDAY_LOAD : weekendLoad;
  return (PEAK_DELAY_BY_CLASS[roadClass] * load[hourCount % 24]) / 100;
}

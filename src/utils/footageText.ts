import { strings } from '../i18n';
import type { Clip, Trip } from '../types/footage';
import type { TripListItem } from '../types/library';
import type { Formatter } from './formatter';

const MS_PER_MINUTE = 60_000;

/**
 * Shifts `instant` so that formatting it in the phone's time zone gives the time at the UTC offset
 * of `clip`. Lists then agree with the burned-in overlay after the user changes time zone.
 */
export function toClipTimeMs(instant: string, clip: Pick<Clip, 'utcOffsetMin'>): number {
  const date = new Date(instant);
  return date.getTime() + (clip.utcOffsetMin + date.getTimezoneOffset()) * MS_PER_MINUTE;
}

export function getTripStartMs({ trip, clips }: TripListItem): number {
  return toClipTimeMs(trip.startedAt, clips[0]);
}

function getDayPeriod(hour: number): keyof typeof strings.trip.unnamed {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function getTripTitle(item: TripListItem): string {
  const { destinationName, routeId } = item.trip;
  if (destinationName) {
    return routeId ? destinationName : strings.trip.toDestination(destinationName);
  }
  return strings.trip.unnamed[getDayPeriod(new Date(getTripStartMs(item)).getHours())];
}

/** "14:09 – 14:46", or "Since 14:09" while the trip is open. */
export function formatTripTimes(item: TripListItem, formatter: Formatter): string {
  const start = formatter.formatTime(getTripStartMs(item));
  if (item.trip.endedAt === null) return strings.trip.since(start);
  const end = formatter.formatTime(toClipTimeMs(item.trip.endedAt, item.clips[0]));
  return start === end ? start : `${start} – ${end}`;
}

export type TripStatus = keyof typeof strings.trip.statuses;

/** Null for a trip that the user ended and that was never interrupted. */
export function getTripStatus({ state, stopReason }: Trip): TripStatus | null {
  if (stopReason === 'storageFull' || stopReason === 'deviceFull') return stopReason;
  return state === 'finished' ? null : state;
}

export function sumSizeBytes(clips: Clip[]): number {
  return clips.reduce((sum, clip) => sum + clip.sizeBytes, 0);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

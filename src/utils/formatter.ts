import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { strings } from '../i18n';
import type { DeviceLocale } from '../types/device';
import type { RoundedDistance } from '../types/geo';
import type { SpeedUnits } from '../types/settings';
import {
  BYTES_PER_GB,
  BYTES_PER_MB,
  convertSpeed,
  METERS_PER_FOOT,
  METERS_PER_MILE,
} from './units';

/** A number and its unit, kept apart because screens draw the unit smaller. */
export interface Quantity {
  value: string;
  unit: string;
}

/** An ISO string or epoch milliseconds. */
type Instant = string | number;

const { units: unitLabels } = strings.common;

export function joinQuantity({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

/** "3:07" or "1:03:07". */
export function formatTimer(durationS: number): string {
  const totalS = Math.floor(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor((totalS % 3600) / 60);
  const seconds = String(totalS % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

function roundToDisplayedDigits(value: number): number {
  return value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Short distances are rounded to a step that a driver can read at a glance. */
export function roundDistance(distanceM: number, units: SpeedUnits): RoundedDistance {
  if (units === 'mph') {
    const miles = distanceM / METERS_PER_MILE;
    if (miles >= 0.1) return { value: roundToDisplayedDigits(miles), unit: 'miles' };
    return { value: roundToStep(distanceM / METERS_PER_FOOT, 10), unit: 'feet' };
  }
  const roundedM = roundToStep(distanceM, distanceM < 300 ? 10 : 50);
  if (roundedM < 1000) return { value: roundedM, unit: 'meters' };
  return { value: roundToDisplayedDigits(distanceM / 1000), unit: 'kilometers' };
}

/** Formats figures in the phone's locale and the user's units. */
export class Formatter {
  private readonly integerFormat: Intl.NumberFormat;
  private readonly decimalFormat: Intl.NumberFormat;
  private readonly timeFormat: Intl.DateTimeFormat;
  private readonly weekdayFormat: Intl.DateTimeFormat;
  private readonly dateFormat: Intl.DateTimeFormat;

  constructor(
    { languageTag, uses24HourClock }: DeviceLocale,
    readonly units: SpeedUnits,
  ) {
    const time: Intl.DateTimeFormatOptions = uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hour12: true };
    const day: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };
    this.integerFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 });
    this.decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
    this.timeFormat = new Intl.DateTimeFormat(languageTag, time);
    this.weekdayFormat = new Intl.DateTimeFormat(languageTag, { ...day, weekday: 'short' });
    this.dateFormat = new Intl.DateTimeFormat(languageTag, { ...day, year: 'numeric' });
  }

  formatCount(count: number): string {
    return this.integerFormat.format(count);
  }

  formatDistance(distanceM: number): Quantity {
    const { value, unit } = roundDistance(distanceM, this.units);
    return this.formatDecimal(value, unitLabels[unit]);
  }

  formatElevation(elevationM: number): Quantity {
    return this.units === 'mph'
      ? this.formatInteger(elevationM / METERS_PER_FOOT, unitLabels.feet)
      : this.formatInteger(elevationM, unitLabels.meters);
  }

  formatSpeed(speedMps: number | null): Quantity {
    const unit = unitLabels[this.units];
    if (speedMps === null) return { value: strings.common.noValue, unit };
    return this.formatInteger(convertSpeed(speedMps, this.units), unit);
  }

  /** "45 s", "37 min", "2 h" or "1 h 5 min". */
  formatDuration(durationS: number): Quantity {
    if (Math.round(durationS) < 60) return this.formatInteger(durationS, unitLabels.seconds);
    const totalMinutes = Math.round(durationS / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return this.formatInteger(minutes, unitLabels.minutes);
    if (minutes === 0) return this.formatInteger(hours, unitLabels.hours);
    return { value: `${hours} ${unitLabels.hours} ${minutes}`, unit: unitLabels.minutes };
  }

  /** Like `formatDuration`, but never under one minute: an estimate has no seconds. */
  formatTravelTime(durationS: number): Quantity {
    return this.formatDuration(Math.max(60, durationS));
  }

  formatSize(sizeBytes: number): Quantity {
    if (sizeBytes >= 1000 * BYTES_PER_MB) return this.formatGigabytes(sizeBytes);
    if (sizeBytes >= BYTES_PER_MB || sizeBytes === 0) {
      return this.formatInteger(sizeBytes / BYTES_PER_MB, unitLabels.megabytes);
    }
    return this.formatInteger(Math.ceil(sizeBytes / 1024), unitLabels.kilobytes);
  }

  formatGigabytes(sizeBytes: number): Quantity {
    return this.formatDecimal(sizeBytes / BYTES_PER_GB, unitLabels.gigabytes);
  }

  formatTime(instant: Instant): string {
    return this.timeFormat.format(new Date(instant));
  }

  formatDate(instant: Instant): string {
    return this.dateFormat.format(new Date(instant));
  }

  /** "Today", "Yesterday", "Fri, 8 Jan" or, in another year, "8 Jan 2026". */
  formatDay(instant: Instant, nowMs: number): string {
    const date = new Date(instant);
    const ageDays = differenceInCalendarDays(nowMs, date);
    if (ageDays === 0) return strings.common.today;
    if (ageDays === 1) return strings.common.yesterday;
    return (isSameYear(date, nowMs) ? this.weekdayFormat : this.dateFormat).format(date);
  }

  private formatInteger(value: number, unit: string): Quantity {
    return { value: this.integerFormat.format(value), unit };
  }

  private formatDecimal(value: number, unit: string): Quantity {
    return { value: (value < 100 ? this.decimalFormat : this.integerFormat).format(value), unit };
  }
}

const formatterCache = new Map<string, Formatter>();

/** Shares one formatter per locale and unit, since creating `Intl` formats is slow on Hermes. */
export function getFormatter(locale: DeviceLocale, units: SpeedUnits): Formatter {
  const key = `${locale.languageTag} ${locale.uses24HourClock} ${units}`;
  const formatter = formatterCache.get(key) ?? new Formatter(locale, units);
  formatterCache.set(key, formatter);
  return formatter;
}

import { strings } from '../i18n';
import type { LocationFix } from '../types/geo';
import type { OverlayCue } from '../types/recorder';
import type { OverlayFields } from '../types/recording';
import type { SpeedUnits } from '../types/settings';
import { getCompassPoint } from './geo';
import { convertSpeed } from './units';

export const MAX_FIX_AGE_MS = 3000;
/** Covers the frames that are still in the capture pipeline. */
const CUE_LOOKBACK_MS = 1000;
const CUE_LOOKAHEAD_MS = 4000;

export interface OverlayInput {
  fix: LocationFix | null;
  units: SpeedUnits;
  utcOffsetMin: number;
}

const { noValue, units: unitLabels } = strings.common;

/** At the given offset, which for a stored clip can differ from the phone's current time zone. */
export function formatClockFields(
  timeMs: number,
  utcOffsetMin: number,
): Pick<OverlayFields, 'date' | 'time'> {
  const localTime = new Date(timeMs + utcOffsetMin * 60_000).toISOString();
  return { date: localTime.slice(0, 10), time: localTime.slice(11, 19) };
}

function formatSpeed(speedMps: number | null, units: SpeedUnits): string {
  return speedMps === null ? noValue : `${convertSpeed(speedMps, units)} ${unitLabels[units]}`;
}

function formatHeading(headingDeg: number | null): string {
  if (headingDeg === null) return noValue;
  return `${getCompassPoint(headingDeg)} ${Math.round(headingDeg) % 360}°`;
}

/** The overlay of a frame captured at the wall-clock time `frameMs`. */
export function getOverlayFields(input: OverlayInput, frameMs: number): OverlayFields {
  const { fix, units, utcOffsetMin } = input;
  const clockFields = formatClockFields(frameMs, utcOffsetMin);
  if (!fix || frameMs - fix.timestampMs > MAX_FIX_AGE_MS) {
    return { ...clockFields, speed: noValue, heading: noValue, position: noValue };
  }
  return {
    ...clockFields,
    speed: formatSpeed(fix.speedMps, units),
    heading: formatHeading(fix.headingDeg),
    position: `${fix.lat.toFixed(4)}, ${fix.lon.toFixed(4)}`,
  };
}

function formatOverlayText({ date, time, speed, heading, position }: OverlayFields): string {
  return [`${date} ${time}`, speed, heading, position].join(' · ');
}

/** Contiguous cues around `nowMs`: one for each second, split where the fix becomes stale. */
export function buildOverlayCues(input: OverlayInput, nowMs: number): OverlayCue[] {
  const staleFromMs = input.fix ? Math.floor(input.fix.timestampMs) + MAX_FIX_AGE_MS + 1 : 0;
  const cues: OverlayCue[] = [];
  let startMs = Math.floor((nowMs - CUE_LOOKBACK_MS) / 1000) * 1000;
  while (startMs < nowMs + CUE_LOOKAHEAD_MS) {
    const nextSecondMs = (Math.floor(startMs / 1000) + 1) * 1000;
    const endMs = staleFromMs > startMs ? Math.min(staleFromMs, nextSecondMs) : nextSecondMs;
    cues.push({ startMs, endMs, text: formatOverlayText(getOverlayFields(input, startMs)) });
    startMs = endMs;
  }
  return cues;
}

import type { Clip, TelemetrySample } from '../types/footage';
import type { SpeedUnits } from '../types/settings';
import type { Quantity } from './formatter';
import { getOverlayFields, MAX_FIX_AGE_MS } from './overlay';

export interface TimedSample extends TelemetrySample {
  /** Position in the clip. */
  offsetS: number;
}

interface ClipFigures {
  /** Null while the overlay shows no position. */
  sample: TimedSample | null;
  speed: Quantity;
  heading: Quantity;
  time: Quantity;
}

function splitAtSpace(text: string): Quantity {
  const [value, unit = ''] = text.split(' ');
  return { value, unit };
}

/** The values of the burned-in overlay at `positionS`. `samples` must be in time order. */
export function getClipFigures(
  clip: Pick<Clip, 'startedAt' | 'utcOffsetMin'>,
  samples: TimedSample[],
  positionS: number,
  units: SpeedUnits,
): ClipFigures {
  const frameMs = Date.parse(clip.startedAt) + positionS * 1000;
  const latest = samples.filter((sample) => sample.offsetS <= positionS).pop();
  const fix = latest ? { ...latest, timestampMs: Date.parse(latest.t) } : null;
  const fields = getOverlayFields({ fix, units, utcOffsetMin: clip.utcOffsetMin }, frameMs);
  const [hours, minutes, seconds] = fields.time.split(':');
  return {
    sample: latest && (positionS - latest.offsetS) * 1000 <= MAX_FIX_AGE_MS ? latest : null,
    speed: splitAtSpace(fields.speed),
    heading: splitAtSpace(fields.heading),
    time: { value: `${hours}:${minutes}`, unit: seconds },
  };
}

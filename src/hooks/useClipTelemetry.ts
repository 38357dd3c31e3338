import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { splitTrack } from '../services/library/tripTrack';
import type { LatLon } from '../types/geo';
import type { TimedSample } from '../utils/clipFigures';
import { MAX_FIX_AGE_MS } from '../utils/overlay';
import type { ClipDetail } from './useClipDetail';

/** Starts with the last sample of the previous clip while the first frames still show it. */
export function useClipTelemetry({ clip, previousClip }: ClipDetail): TimedSample[] {
  const { library } = useServices();
  const { id, startedAt, state } = clip;
  const previousId = previousClip?.id;
  return useMemo(() => {
    if (state !== 'saved') return [];
    const carriedOver = previousId ? library.listTelemetry(previousId).slice(-1) : [];
    const startMs = Date.parse(startedAt);
    return [...carriedOver, ...library.listTelemetry(id)]
      .map((sample) => ({ ...sample, offsetS: (Date.parse(sample.t) - startMs) / 1000 }))
      .filter((sample) => sample.offsetS >= -MAX_FIX_AGE_MS / 1000);
  }, [library, id, previousId, startedAt, state]);
}

/** The line of a clip's map, without the stray fixes that the trip's map also leaves out. */
export function getClipTrace(samples: TimedSample[]): LatLon[][] {
  const lines = splitTrack(samples, []).filter((points) => points.length > 1);
  return lines.length > 0 ? lines : [samples];
}

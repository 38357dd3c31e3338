import { useEffect, useRef, useState } from 'react';

import type { LatLon } from '../../types/geo';
import type { MapMarker } from '../../types/mapView';
import { getGlideDurationMs, interpolatePosition } from './glide';

/** The position at which a map view draws `marker` in the current frame. */
export function useMarkerPosition({ lat, lon, isGliding }: MapMarker): LatLon {
  const [position, setPosition] = useState<LatLon>({ lat, lon });
  const positionRef = useRef(position);

  useEffect(() => {
    const from = positionRef.current;
    const to = { lat, lon };
    if (from.lat === lat && from.lon === lon) return;

    const durationMs = isGliding ? getGlideDurationMs(from, to) : 0;
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const elapsedMs = performance.now() - startMs;
      const isFinished = elapsedMs >= durationMs;
      positionRef.current = isFinished ? to : interpolatePosition(from, to, elapsedMs / durationMs);
      setPosition(positionRef.current);
      if (!isFinished) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, isGliding]);

  return isGliding ? position : { lat, lon };
}

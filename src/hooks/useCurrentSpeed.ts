import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { LocationFix } from '../types/geo';
import { MAX_FIX_AGE_MS } from '../utils/overlay';

/** The measured speed in m/s, or null once the last fix is older than 3 s. */
export function useCurrentSpeed(): number | null {
  const { clock, location } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const [expiredFix, setExpiredFix] = useState<LocationFix | null>(() =>
    fix && clock.getWallTimeMs() - fix.timestampMs > MAX_FIX_AGE_MS ? fix : null,
  );
  useEffect(() => clock.startTimer(() => setExpiredFix(fix), MAX_FIX_AGE_MS), [clock, fix]);
  return fix && fix !== expiredFix ? fix.speedMps : null;
}

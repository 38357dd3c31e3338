import { useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';

const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * For a button whose first tap puts another action under the finger. The returned function records
 * a tap and reports whether it is the second of a double tap.
 */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useServices();
  const lastTapMs = useRef(-Infinity);
  return function isDoubleTap() {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastTapMs.current < DOUBLE_TAP_WINDOW_MS) return true;
    lastTapMs.current = nowMs;
    return false;
  };
}

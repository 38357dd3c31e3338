import type { Clock } from '../types/device';

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

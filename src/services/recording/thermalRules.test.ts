import { describe, expect, it } from 'vitest';

import { UNTHROTTLED, updateThermalState } from './thermalRules';

/** The throttle after readings given as { second: thermalState }. */
function getThrottleAfter(readings) {
  return Object.entries(readings).reduce(
    (state, [second, thermalState]) =>
      updateThermalState(state, thermalState, Number(second) * 1000),
    UNTHROTTLED,
  ).throttle;
}

describe('updateThermalState', () => {
  it('does not throttle at fair', () => {
    expect(getThrottleAfter({ 0: 'fair' })).toBe('none');
  });

  it('keeps the throttle for 59 s at fair or better', () => {
    expect(getThrottleAfter({ 0: 'serious', 10: 'fair', 69: 'nominal' })).toBe('serious');
  });

  it('removes the throttle after 60 s at fair or better', () => {
    expect(getThrottleAfter({ 0: 'critical', 10: 'fair', 40: 'nominal', 70: 'fair' })).toBe('none');
  });

  it('restarts the 60 s when serious returns', () => {
    const readings = { 0: 'serious', 10: 'fair', 50: 'serious', 51: 'fair', 110: 'fair' };

    expect(getThrottleAfter(readings)).toBe('serious');
  });

  it('keeps the critical limits at serious', () => {
    expect(getThrottleAfter({ 0: 'critical', 10: 'serious', 500: 'serious' })).toBe('critical');
  });

  it('counts a recovery that ended between two readings', () => {
    expect(getThrottleAfter({ 0: 'critical', 10: 'nominal', 500: 'serious' })).toBe('serious');
  });
});

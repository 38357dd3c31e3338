import { describe, expect, it } from 'vitest';

import { detectHardBraking, detectImpact, updateMotionState } from './incidentRules';

const UPRIGHT = { x: 0, y: -1, z: 0 };

function hasImpact(samples, vehicle = 'car', gravity = UPRIGHT) {
  let state = updateMotionState(null, gravity);
  return samples.some((sample) => {
    state = updateMotionState(state, sample);
    return detectImpact(state, vehicle);
  });
}

function hasHardBraking(speedsMps, vehicle = 'car', accuracyM = 5, intervalMs = 1000) {
  const fixes = speedsMps.map((speedMps, index) => ({
    lat: 48,
    lon: 11,
    headingDeg: 0,
    timestampMs: index * intervalMs,
    speedMps,
    accuracyM,
  }));
  return fixes.some((_, index) => detectHardBraking(fixes.slice(0, index + 1), vehicle));
}

describe('detectImpact', () => {
  const collision = [0, 2, 3.5, 3.5, 2, 0].map((z) => ({ ...UPRIGHT, z }));

  it('detects a collision', () => {
    expect(hasImpact(collision)).toBe(true);
  });

  it('detects a collision with the phone in landscape', () => {
    const samples = collision.map(({ z }) => ({ x: 1, y: 0, z }));

    expect(hasImpact(samples, 'car', { x: 1, y: 0, z: 0 })).toBe(true);
  });

  it('needs a harder one on a motorcycle', () => {
    expect(hasImpact(collision, 'motorcycle')).toBe(false);
  });

  it('ignores a pothole, even one that also jolts the mount forwards', () => {
    const pothole = [3, 5, 4, -3, -2].map((jolt) => ({ x: 0, y: -1 - jolt, z: jolt * 0.6 }));

    expect(hasImpact(pothole)).toBe(false);
  });

  it('ignores a rattling mount', () => {
    const rattle = Array.from({ length: 100 }, (_, index) => ({
      ...UPRIGHT,
      z: index % 2 ? 4 : -4,
    }));

    expect(hasImpact(rattle)).toBe(false);
  });

  it('ignores turning the phone over', () => {
    expect(hasImpact(Array(100).fill({ x: 0, y: 0, z: 1.3 }))).toBe(false);
  });
});

describe('detectHardBraking', () => {
  it.each([
    ['from 100 km/h', [28, 28, 21, 13, 5, 0]],
    ['from 50 km/h, starting between two fixes', [14, 12.4, 4.4, 0]],
  ])('detects an emergency stop %s', (_name, speedsMps) => {
    expect(hasHardBraking(speedsMps)).toBe(true);
  });

  it.each([
    ['firm braking for a red light', [17, 13.5, 10, 6.5, 3, 0]],
    ['one wrong speed', [20, 20, 9, 20, 20]],
    ['one wrong high speed', [20, 20, 31, 20, 20]],
    ['a speed that falls to 0 at a tunnel', [25, 25, 0, 0]],
    ['a missing speed', [25, null, 5, 0]],
  ])('ignores %s', (_name, speedsMps) => {
    expect(hasHardBraking(speedsMps)).toBe(false);
  });

  it('ignores inaccurate fixes', () => {
    expect(hasHardBraking([28, 20, 12], 'car', 60)).toBe(false);
  });

  it('ignores a drop across lost fixes', () => {
    expect(hasHardBraking([60, 30, 0], 'car', 5, 5000)).toBe(false);
  });

  it('needs harder braking on a motorcycle', () => {
    const speedsMps = [28, 22, 16];

    expect([hasHardBraking(speedsMps), hasHardBraking(speedsMps, 'motorcycle')]).toEqual([
      true,
      false,
    ]);
  });
});

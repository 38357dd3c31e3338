import { describe, expect, it } from 'vitest';

import { getCameraMove } from './cameraMove';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const VIEW_SIZE = { width: 512, height: 800 };
const FOLLOW = { kind: 'follow', zoom: 16, pitchDeg: 50 };
const POSITION = { lat: 42.5, lon: 1.5, headingDeg: 90 };
// 1/1024 of the world's width, which is 512 px at zoom 10.
const WIDE_BOUNDS = { south: 0, north: 0.01, west: 0, east: 360 / 1024 };

function fitBounds(bounds, padding = NO_PADDING, viewSize = VIEW_SIZE) {
  return getCameraMove(
    { camera: { kind: 'bounds', bounds, padding }, position: null, viewSize },
    null,
    false,
  );
}

function followPosition(position, previous = null, isMotionReduced = false) {
  return getCameraMove({ camera: FOLLOW, position, viewSize: null }, previous, isMotionReduced);
}

describe('a bounds camera', () => {
  it('fills the view with the bounds', () => {
    const move = fitBounds(WIDE_BOUNDS);

    expect(move.zoom).toBeCloseTo(10);
    expect(move.center.lon).toBeCloseTo(180 / 1024);
  });

  it('zooms out by one level when padding halves the view', () => {
    expect(fitBounds(WIDE_BOUNDS, { ...NO_PADDING, left: 256 }).zoom).toBeCloseTo(9);
  });

  it('shows a single point at street level', () => {
    expect(fitBounds({ south: 42, north: 42, west: 1, east: 1 }).zoom).toBe(16);
  });

  it('shrinks padding that is larger than the view', () => {
    const { padding } = fitBounds(WIDE_BOUNDS, { ...NO_PADDING, top: 600, bottom: 600 });

    expect(padding.top + padding.bottom).toBeLessThan(VIEW_SIZE.height);
  });

  it('waits for the view size', () => {
    expect(fitBounds(WIDE_BOUNDS, NO_PADDING, null)).toBeNull();
  });
});

describe('a follow camera', () => {
  const firstMove = followPosition(POSITION);
  const nextPosition = { ...POSITION, lon: 1.5003 };

  it('jumps to the first position, heading up and pitched', () => {
    expect(firstMove).toMatchObject({ headingDeg: 90, pitchDeg: 50, durationMs: 0 });
  });

  it('glides to the next fix at a constant speed', () => {
    expect(followPosition(nextPosition, firstMove)).toMatchObject({
      durationMs: 1000,
      easing: 'linear',
    });
  });

  it('keeps its heading when a fix has none', () => {
    expect(followPosition({ ...nextPosition, headingDeg: null }, firstMove).headingDeg).toBe(90);
  });

  it('jumps to a distant position', () => {
    expect(followPosition({ ...POSITION, lat: 43 }, firstMove).durationMs).toBe(0);
  });

  it('jumps when motion is reduced', () => {
    expect(followPosition(nextPosition, firstMove, true).durationMs).toBe(0);
  });
});

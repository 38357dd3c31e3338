import { describe, expect, it } from 'vitest';

import { BYTES_PER_GB } from '../../utils/units';
import { checkDeviceFit, selectClipsToPrune } from './storageRules';

function createClip(id, fields = {}) {
  return { id, sizeBytes: 10, locked: false, state: 'saved' as const, ...fields };
}

function selectIds(clipsOldestFirst, excessBytes, retainedIds = []) {
  return selectClipsToPrune({
    clipsOldestFirst,
    usedBytes: 100 + excessBytes,
    limitBytes: 100,
    isRetained: (clipId) => retainedIds.includes(clipId),
  }).map(({ id }) => id);
}

describe('selectClipsToPrune', () => {
  const [first, second, third] = ['first', 'second', 'third'].map((id) => createClip(id));

  it.each([
    [0, []],
    [1, ['first']],
    [10, ['first']],
    [11, ['first', 'second']],
    [99, ['first', 'second', 'third']],
  ])('with %i bytes over the limit selects %j', (excessBytes, expectedIds) => {
    expect(selectIds([first, second, third], excessBytes)).toEqual(expectedIds);
  });

  it('never selects the live clip', () => {
    expect(selectIds([first, createClip('live', { state: 'recording' })], 99)).toEqual(['first']);
  });

  it('never selects a locked clip', () => {
    expect(selectIds([createClip('locked', { locked: true }), second], 99)).toEqual(['second']);
  });

  it('never selects a retained clip', () => {
    expect(selectIds([first, second], 99, ['first'])).toEqual(['second']);
  });

  it('reads no further than it needs', () => {
    function* iterateClips() {
      yield first;
      throw new Error('The second clip was read');
    }

    expect(selectIds(iterateClips(), 5)).toEqual(['first']);
  });
});

describe('checkDeviceFit', () => {
  it.each([
    [21, { doesLimitFit: true, largestFittingLimitGB: 20 }],
    [20.9, { doesLimitFit: false, largestFittingLimitGB: 10 }],
    [5.9, { doesLimitFit: false, largestFittingLimitGB: null }],
  ])('keeps 1 GB free of %d GB for a 20 GB limit', (availableGB, expectedFit) => {
    expect(checkDeviceFit(20, availableGB * BYTES_PER_GB)).toEqual(expectedFit);
  });
});

import { expect, test } from 'vitest';

import { NO_CLOCK_OFFSET, updateClockOffset } from './clockOffset';

test.each([
  ['ordinary delivery', [0, 1, 2], [0.4, 1.5, 2.4], 0],
  ['a cached fix that is delivered twice', [0, 0], [600, 600], 0],
  ['a batch', [0, 1, 2], [60, 60, 60], 0],
  ['a phone clock that is ahead', [0, 1], [300, 301], 300],
  ['a phone clock that is behind', [300, 301], [0, 1], -300],
  ['a phone clock that is corrected', [0, 1, 2, 3], [300, 301, 2, 3], 0],
])('the offset after %s', (_name, timestampsS, receivedTimesS, expectedOffsetS) => {
  const { offsetMs } = timestampsS.reduce(
    (offset, timestampS, index) =>
      updateClockOffset(offset, timestampS * 1000, receivedTimesS[index] * 1000),
    NO_CLOCK_OFFSET,
  );

  expect(offsetMs).toBe(expectedOffsetS * 1000);
});

import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { expect, it, vi } from 'vitest';

import type { ClipRow } from '../../../src/services/storage/ClipRepository';
import { BYTES_PER_GB } from '../../../src/utils/units';
import { listClipGapsMs } from './clipGaps';
import { type FootageApp, launchApp, launchRecordingApp } from './FootageApp';

const HOUR_COUNT = 12;
/** 25 bytes leaked each second would exceed this over 10 hours. */
const MAX_HEAP_GROWTH_BYTES = 900_000;

setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

function measureHeapBytes() {
  collectGarbage();
  return process.memoryUsage().heapUsed;
}

function countResources({ recorder, accelerometer, locationSource, phone }: FootageApp) {
  return {
    listenerCounts: [recorder, accelerometer, locationSource].map((source) => source.listenerCount),
    timerCount: phone.clock.timerCount,
    cueCount: recorder.cues.length,
  };
}

it('records for 12 hours with no gap, within the limit, in flat memory', async () => {
  const app = await launchRecordingApp({ clipLengthMin: 3 });
  const clips = new Map<string, Pick<ClipRow, 'startedAt' | 'durationS'>>();
  const hours = [];

  for (let hour = 1; hour <= HOUR_COUNT; hour += 1) {
    await app.driveSeconds(3600);
    // The limit holds 85 minutes, so each clip is seen before it is pruned.
    for (const { id, startedAt, durationS } of app.listClipRows())
      clips.set(id, { startedAt, durationS });
    hours.push({ heapBytes: measureHeapBytes(), resources: countResources(app) });
    expect(app.usage.usedBytes).toBeLessThanOrEqual(5 * BYTES_PER_GB);
  }

  expect(listClipGapsMs([...clips.values()])).toEqual(Array(HOUR_COUNT * 20).fill(0));
  expect(app.state).toMatchObject({ status: 'recording', recordedS: HOUR_COUNT * 3600 });
  expect(app.errors).toEqual([]);
  const [secondHour, lastHour] = [hours[1], hours[HOUR_COUNT - 1]];
  expect(lastHour.resources).toEqual(secondHour.resources);
  expect(lastHour.heapBytes - secondHour.heapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
}, 300_000);

it('leaves no listener or timer behind after many trips', async () => {
  const app = await launchRecordingApp();

  for (let tripIndex = 0; tripIndex < 10; tripIndex += 1) {
    await app.startTrip();
    await app.driveSeconds(2);
    if (tripIndex % 2 === 1) app.recorder.failWrite();
    await app.stopTrip();
  }

  expect(countResources(app)).toMatchObject({ listenerCounts: [1, 0, 1], timerCount: 0 });
});

// On the phone, each query that is built prepares a statement that is never finalized.
it('builds no query between clip boundaries, even over the limit', async () => {
  const app = await launchApp();
  await app.seedClips([{ sizeBytes: 6 * BYTES_PER_GB, locked: true }]);
  await app.startTrip({ allowsSingleClip: true });
  await app.driveSeconds(1);
  const builders = (['select', 'insert', 'update', 'delete', 'transaction'] as const).map((name) =>
    vi.spyOn(app.process.database, name),
  );

  await app.driveSeconds(10);

  expect(builders.flatMap((builder) => builder.mock.calls)).toHaveLength(0);
});

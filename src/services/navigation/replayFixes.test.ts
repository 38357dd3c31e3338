import { describe, expect, it } from 'vitest';

import { DRIVE_SCENARIOS } from '../../../test/navigation/driveScenarios';
import { measureLengthM, recordTrack, simulateDrive } from '../../../test/navigation/simulateDrive';
import {
  CORNER,
  createLine,
  HAIRPINS,
  LOOP,
  OUT_AND_BACK,
  shiftPosition,
  STRAIGHT,
} from '../../../test/navigation/trackShapes';
import { replayFixes } from './replayFixes';

const MAX_PROGRESS_ERROR_M = 80;
const MAX_EARLY_ARRIVAL_M = 60;

const CONDITIONS = [
  { seed: 1, speedMps: 14 },
  { seed: 2, speedMps: 25, correlationS: 20 },
  { seed: 3, speedMps: 5, correlationS: 20, headingNoiseDeg: 20 },
  { seed: 4, speedMps: 14, hasHeading: false, hasSpeed: false },
];

function listStates(results) {
  return results.map(({ state }) => state).filter((state, index, all) => state !== all[index - 1]);
}

function getDistanceLeftAtArrivalM(fixes, results) {
  const arrivalIndex = results.findIndex(({ state }) => state === 'arrived');
  return arrivalIndex < 0 ? Infinity : fixes.at(-1).drivenM - fixes[arrivalIndex].drivenM;
}

/** A noise-free drive along STRAIGHT that is `offsetM` beside it from second 20 to 20 + `durationS`. */
function driveBeside(offsetM, durationS, fixFields = {}) {
  return simulateDrive(STRAIGHT).map((fix, second) =>
    second >= 20 && second <= 20 + durationS
      ? { ...fix, ...shiftPosition(fix, [0, offsetM]), ...fixFields }
      : fix,
  );
}

describe.each(DRIVE_SCENARIOS)('$name, with 8 m of noise', (scenario) => {
  it.each(CONDITIONS)('is followed to its end under %j', (condition) => {
    const fixes = scenario.createFixes({ noiseM: 8, ...condition });

    const results = replayFixes(scenario.segments, fixes);

    const errorsM = results.map(({ progressM }, index) =>
      Math.abs(progressM - (scenario.getExpectedProgressM(fixes[index].drivenM) ?? progressM)),
    );
    expect(Math.max(...errorsM)).toBeLessThan(MAX_PROGRESS_ERROR_M);
    expect(getDistanceLeftAtArrivalM(fixes, results)).toBeLessThan(MAX_EARLY_ARRIVAL_M);
    expect(listStates(results)).toEqual(
      scenario.leavesRoute ? ['onRoute', 'offRoute', 'onRoute', 'arrived'] : ['onRoute', 'arrived'],
    );
  });
});

describe('deviation', () => {
  it.each([
    { offsetM: 49, durationS: 60, isOff: false },
    { offsetM: 51, durationS: 10, isOff: true },
    { offsetM: 80, durationS: 9, isOff: false },
    { offsetM: 80, durationS: 10, isOff: true },
  ])('$offsetM m off for $durationS s is off route: $isOff', ({ offsetM, durationS, isOff }) => {
    const results = replayFixes([STRAIGHT], driveBeside(offsetM, durationS));

    expect(listStates(results).includes('offRoute')).toBe(isOff);
  });

  it('is detected without a measured speed', () => {
    const results = replayFixes([STRAIGHT], driveBeside(80, 10, { speedMps: null }));

    expect(results[30].state).toBe('offRoute');
  });

  it('does not follow from 8 s off route without a measured speed and heading', () => {
    const fixes = driveBeside(80, 8).map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));

    expect(listStates(replayFixes([STRAIGHT], fixes))).toEqual(['onRoute', 'arrived']);
  });

  it('ends with the first fix that is back on the route', () => {
    expect(replayFixes([STRAIGHT], driveBeside(80, 10))[31].state).toBe('onRoute');
  });

  it.each([
    { offsetM: 80, accuracyM: 40 },
    { offsetM: 400, accuracyM: 150 },
  ])('ignores fixes $offsetM m off with an accuracy of $accuracyM m', ({ offsetM, accuracyM }) => {
    const results = replayFixes([STRAIGHT], driveBeside(offsetM, 60, { accuracyM }));

    expect(listStates(results)).toEqual(['onRoute', 'arrived']);
  });

  it.each([true, false])('ignores a stop 80 m off, with hasSpeed %s', (hasSpeed) => {
    const driven = createLine([0, 0], [1000, 0], [1000, 80], [1040, 0], [3000, 0]);
    const stop = { atM: 1080, durationS: 300 };
    const fixes = simulateDrive(driven, { speedMps: 10, noiseM: 4, hasSpeed, stop });

    expect(listStates(replayFixes([STRAIGHT], fixes))).toEqual(['onRoute', 'arrived']);
  });
});

describe('a later part of the route', () => {
  const track = createLine([0, 0], [2000, 0], [2000, 400], [0, 400], [0, 2000]);

  it.each([
    { angleDeg: 90, exitEastM: 900 },
    { angleDeg: 45, exitEastM: 100 },
  ])('advances nothing when crossed at $angleDeg°', ({ exitEastM }) => {
    const driven = createLine([0, 0], [900, 0], [exitEastM, 800]);

    const results = replayFixes([track], simulateDrive(driven, { noiseM: 8 }));

    expect(results.at(-1).state).toBe('offRoute');
    expect(results.at(-1).progressM).toBeLessThan(950);
  });

  it('takes over when travelled along', () => {
    const driven = createLine([0, 0], [900, 0], [900, 400], [700, 400]);

    const { state, progressM } = replayFixes([track], simulateDrive(driven)).at(-1);

    expect(state).toBe('onRoute');
    expect(progressM).toBeCloseTo(3700, -2);
  });

  it('takes over when the rider turns back early on an out-and-back', () => {
    const fixes = simulateDrive(createLine([0, 0], [550, 0], [0, 0]), { noiseM: 8 });

    const results = replayFixes([OUT_AND_BACK], fixes);

    expect(getDistanceLeftAtArrivalM(fixes, results)).toBeLessThan(MAX_EARLY_ARRIVAL_M);
  });
});

describe('starting', () => {
  it('just before the end of a loop is the beginning', () => {
    const results = replayFixes([LOOP], simulateDrive(createLine([-120, 0], [300, 0])));

    expect(listStates(results)).not.toContain('arrived');
    expect(results.at(-1).progressM).toBeCloseTo(300, -2);
  });

  it('backwards from the end of a track that ends near its start reverses it', () => {
    const fixes = simulateDrive([...HAIRPINS].reverse(), { speedMps: 10 });

    expect(replayFixes([HAIRPINS], fixes)[5].progressM).toBeCloseTo(50, -1);
  });

  it('towards a loop, in line with its last leg, does not reverse it', () => {
    const loop = createLine([0, 0], [800, 0], [800, 800], [0, 800], [0, 0]);
    const fixes = simulateDrive(createLine([0, -200], [0, 0], [80, 0]), { speedMps: 10 });

    expect(replayFixes([loop], fixes).at(-1).progressM).toBeCloseTo(80, -1);
  });

  it('and turning straight back on an out-and-back does not arrive', () => {
    const fixes = simulateDrive(createLine([0, 0], [150, 0], [0, 0]));

    expect(listStates(replayFixes([OUT_AND_BACK], fixes))).toEqual(['onRoute']);
  });

  it('far away is off route until the track is reached', () => {
    const fixes = simulateDrive(createLine([500, -2000], [500, 0], [1000, 0], [1000, 1500]));

    expect(listStates(replayFixes([CORNER], fixes))).toEqual(['offRoute', 'onRoute', 'arrived']);
  });
});

describe('arrival', () => {
  it('counts parking just short of the end', () => {
    const stop = { atM: 2960, durationS: 5 };
    const fixes = simulateDrive(createLine([0, 0], [2962, 0]), { speedMps: 10, stop });

    expect(replayFixes([STRAIGHT], fixes).at(-1).state).toBe('arrived');
  });

  it('counts reaching the end by another road', () => {
    const fixes = simulateDrive(createLine([0, 0], [2000, 0], [2000, 400], [3000, 400], [3000, 0]));

    expect(listStates(replayFixes([STRAIGHT], fixes))).toEqual(['onRoute', 'offRoute', 'arrived']);
  });

  it('does not wait for the jitter with which a recording ends', () => {
    const track = recordTrack(STRAIGHT, { noiseM: 6, stop: { atM: 2985, durationS: 600 } });

    expect(replayFixes([track], simulateDrive(STRAIGHT)).at(-1).state).toBe('arrived');
  });
});

describe('unusual tracks', () => {
  it.each([
    { name: 'hairpins', road: HAIRPINS },
    { name: 'an out-and-back', road: OUT_AND_BACK },
  ])('follows a dense, jittery recording of $name that includes a stop', ({ road }) => {
    const track = recordTrack(road, { speedMps: 2, noiseM: 3, stop: { atM: 700, durationS: 300 } });
    const fixes = simulateDrive(road, { seed: 5, speedMps: 10, noiseM: 8 });

    const results = replayFixes([track], fixes);

    expect(listStates(results)).toEqual(['onRoute', 'arrived']);
    expect(getDistanceLeftAtArrivalM(fixes, results)).toBeLessThan(MAX_EARLY_ARRIVAL_M);
    expect(results.at(-1).progressM).toBeCloseTo(measureLengthM(track));
  });

  it('crosses the antimeridian', () => {
    const eastward = [179.99, 180.01].map((lon) => ({ lat: -16.8, lon }));
    const wrapLon = (point) => ({ ...point, lon: point.lon > 180 ? point.lon - 360 : point.lon });

    const results = replayFixes([eastward.map(wrapLon)], simulateDrive(eastward).map(wrapLon));

    expect(listStates(results)).toEqual(['onRoute', 'arrived']);
  });

  it('arrives at once on a track of two equal points', () => {
    const [fix] = simulateDrive(STRAIGHT);

    expect(replayFixes([[STRAIGHT[0], STRAIGHT[0]]], [fix])).toEqual([
      { state: 'arrived', progressM: 0 },
    ]);
  });

  it('does not take a long stop without GPS at the start of a loop for a lap', () => {
    const fixes = simulateDrive(LOOP).slice(0, 20);
    const delayed = fixes.map((fix, second) =>
      second < 2 ? fix : { ...fix, timestampMs: fix.timestampMs + 250_000 },
    );

    expect(replayFixes([LOOP], delayed).at(-1).progressM).toBeCloseTo(285, -1);
  });
});

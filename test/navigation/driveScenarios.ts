import type { LatLon } from '../../src/types/geo';
import { type DriveOptions, simulateDrive, type SimulatedFix } from './simulateDrive';
import {
  CORNER,
  createLine,
  FIGURE_EIGHT,
  HAIRPINS,
  LOOP,
  OUT_AND_BACK,
  STRAIGHT,
  THREE_LAPS,
} from './trackShapes';

export interface DriveScenario {
  name: string;
  segments: LatLon[][];
  createFixes(options: DriveOptions): SimulatedFix[];
  /** The true progress on the route. Null where the drive leaves it open. */
  getExpectedProgressM(drivenM: number): number | null;
  leavesRoute: boolean;
}

function createScenario(
  name: string,
  track: LatLon[],
  driven = track,
  overrides: Partial<DriveScenario> = {},
): DriveScenario {
  return {
    name,
    segments: [track],
    createFixes: (options) => simulateDrive(driven, options),
    getExpectedProgressM: (drivenM) => drivenM,
    leavesRoute: false,
    ...overrides,
  };
}

function createTunnelScenario(name: string, track: LatLon[]): DriveScenario {
  return createScenario(name, track, track, {
    createFixes: (options) =>
      simulateDrive(track, options).filter((_, second) => second < 20 || second >= 80),
  });
}

function createFuelStopScenario(name: string, track: LatLon[], atM: number): DriveScenario {
  return createScenario(name, track, track, {
    createFixes: (options) => simulateDrive(track, { ...options, stop: { atM, durationS: 300 } }),
  });
}

/** The approach road keeps the two ends apart. */
const OPEN_HAIRPINS = [...createLine([-1000, 0]), ...HAIRPINS];

export const DRIVE_SCENARIOS: DriveScenario[] = [
  createScenario('a loop', LOOP),
  createScenario('an out-and-back on one road', OUT_AND_BACK),
  createScenario('a figure eight', FIGURE_EIGHT),
  createScenario('stacked hairpins 30 m apart', HAIRPINS),
  createScenario('three laps of a circuit', THREE_LAPS),
  createScenario('a mid-track start', LOOP, LOOP.slice(2), {
    getExpectedProgressM: (drivenM) => 1600 + drivenM,
  }),
  createScenario('a start on the return leg', OUT_AND_BACK, OUT_AND_BACK.slice(4), {
    getExpectedProgressM: (drivenM) => (drivenM < 150 ? null : 2224 + drivenM),
  }),
  createScenario('a track in reverse', CORNER, [...CORNER].reverse()),
  createScenario('stacked hairpins in reverse', OPEN_HAIRPINS, [...OPEN_HAIRPINS].reverse()),
  createScenario('a loop in reverse', LOOP, [...LOOP].reverse(), {
    getExpectedProgressM: (drivenM) => (drivenM < 200 ? null : drivenM),
  }),
  createScenario('a segment gap', STRAIGHT, STRAIGHT, {
    segments: [createLine([0, 0], [1000, 0]), createLine([1600, 0], [3000, 0])],
    getExpectedProgressM: (drivenM) => Math.max(Math.min(drivenM, 1000), drivenM - 600),
  }),
  createTunnelScenario('a 60 s tunnel', LOOP),
  createTunnelScenario('a 60 s tunnel on an out-and-back', OUT_AND_BACK),
  createFuelStopScenario('a fuel stop on an out-and-back', OUT_AND_BACK, 800),
  createFuelStopScenario('a fuel stop between hairpins', HAIRPINS, 840),
  createScenario('a missed turn', CORNER, createLine([0, 0], [1400, 0], [1000, 0], [1000, 1500]), {
    getExpectedProgressM: (drivenM) => Math.max(Math.min(drivenM, 1000), drivenM - 800),
    leavesRoute: true,
  }),
  createScenario(
    'a detour that rejoins later',
    STRAIGHT,
    createLine([0, 0], [800, 0], [800, 300], [1800, 300], [1800, 0], [3000, 0]),
    {
      getExpectedProgressM: (drivenM) => {
        if (drivenM < 2330) return Math.min(drivenM, 800);
        return drivenM < 2530 ? null : drivenM - 600;
      },
      leavesRoute: true,
    },
  ),
];

import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, it } from 'vitest';

import { createRegionLookup } from '../../../scripts/regionBuilder/loadRegion';
import { loadReferenceRegion } from '../../../test/fakes/buildReferenceRegion';
import { FakeClock } from '../../../test/fakes/FakeClock';
import {
  createDestinationTarget,
  createGuidanceFixture,
  createTrackTarget,
  listStatusChanges,
} from '../../../test/navigation/createGuidanceFixture';
import { measureLengthM, simulateDrive } from '../../../test/navigation/simulateDrive';
import { getReferencePath, shouldSkipReferenceTests } from '../../../test/referenceData';
import { createRegionDirections } from '../directions/createRegionDirections';
import { planRoadRoute } from '../navigation/routePlan';
import { describePrompt } from './describePrompt';
import { RouteFollower } from './RouteFollower';

const DRIVE_COUNT = 50;
const STAGE_ORDER = ['continue', 'prepare', 'approach', 'now'];

async function loadDirections(extractName) {
  const regions = createRegionLookup(await loadReferenceRegion(extractName));
  return createRegionDirections({ regions, clock: new FakeClock() });
}

function listJunctionDistancesM({ steps }) {
  let distanceM = 0;
  return steps.map((step) => (distanceM += step.distanceM)).slice(0, -1);
}

/** Drives each step at its own speed and brakes for junctions. Odd seeds have drifting noise. */
function simulateRoute(route, seed) {
  const junctionsM = listJunctionDistancesM(route);
  const getSpeedMps = (drivenM) => {
    const stepIndex = junctionsM.filter((junctionM) => junctionM <= drivenM).length;
    const { distanceM, durationS } = route.steps[Math.min(stepIndex, junctionsM.length - 1)];
    const nearestM = Math.min(...junctionsM.map((junctionM) => Math.abs(junctionM - drivenM)));
    return Math.min(Math.max(6, distanceM / (durationS || 1)), Math.sqrt(8 ** 2 + 3 * nearestM));
  };
  const correlationS = seed % 2 === 0 ? 0 : 20;
  return simulateDrive(route.geometry, { seed, noiseM: 8, correlationS, speedMps: getSpeedMps });
}

/** Each prompt of a drive, with the maneuvers that it names and the true position. */
function listPrompts(route, fixes) {
  const plan = planRoadRoute(route);
  const follower = new RouteFollower(plan, { kind: 'directions' });
  return fixes.flatMap((fix) => {
    follower.applyFix(fix);
    const prompt = follower.takePrompt(0);
    if (!prompt) return [];
    const index = plan.maneuvers.findIndex(({ maneuver }) => maneuver === prompt.maneuver);
    const lastIndex = index + prompt.followingManeuvers.length;
    return [{ ...prompt, index, lastIndex, drivenM: fix.drivenM }];
  });
}

describe.skipIf(shouldSkipReferenceTests).each(['andorra', 'delaware'])(
  '50 drives on %s with 8 m of noise',
  (extractName) => {
    const drives = [];

    beforeAll(async () => {
      const directions = await loadDirections(extractName);
      const pairsPath = getReferencePath('regions', `${extractName}.routes.json`);
      for (const { origin, destination } of JSON.parse(readFileSync(pairsPath, 'utf8'))) {
        if (drives.length === DRIVE_COUNT) break;
        const [route] = await directions.getRoutes([origin, destination], { maxRouteCount: 1 });
        if (!route) continue;
        const fixes = simulateRoute(route, drives.length);
        const fixture = createGuidanceFixture(directions);
        await fixture.startGuidance(createDestinationTarget(route));
        const states = await fixture.drive(fixes);
        drives.push({
          route,
          statuses: listStatusChanges(states),
          lineCount: new Set(states.map(({ lines }) => lines)).size,
          arrivalM: fixes[states.findIndex(({ status }) => status === 'arrived')]?.drivenM,
          utterances: fixture.speaker.utterances,
          prompts: listPrompts(route, fixes),
        });
      }
      expect(drives).toHaveLength(DRIVE_COUNT);
    }, 600_000);

    it('all arrive at the end', () => {
      for (const { route, arrivalM } of drives) {
        expect(measureLengthM(route.geometry) - arrivalM).toBeLessThan(60);
      }
    });

    it('none is rerouted', () => {
      for (const { statuses, lineCount } of drives) {
        expect({ statuses, lineCount }).toEqual({ statuses: ['onRoute', 'arrived'], lineCount: 1 });
      }
    });

    it('speak each prompt, and nothing else before the arrival', () => {
      for (const { prompts, utterances } of drives) {
        const texts = prompts.map((prompt) => describePrompt(prompt, 'kmh'));
        expect(utterances).toEqual([...texts, 'You have arrived']);
      }
    });

    it('announce maneuvers in order and once per stage', () => {
      for (const { prompts } of drives) {
        const ranks = prompts.map(({ index, stage }) => 10 * index + STAGE_ORDER.indexOf(stage));
        expect(ranks).toEqual([...new Set(ranks)].sort((first, second) => first - second));
      }
    });

    it('give every prompt before its junction', () => {
      const latePrompts = drives.flatMap(({ route, prompts }) => {
        const junctionsM = listJunctionDistancesM(route);
        return prompts.filter(({ index, drivenM }) => drivenM >= junctionsM[index]);
      });
      expect(latePrompts).toEqual([]);
    });

    it('announce every maneuver', () => {
      const missedSteps = drives.flatMap(({ route, prompts }, driveIndex) =>
        route.steps
          .slice(1, -1)
          .map((step, index) => ({ ...step, driveIndex, index }))
          .filter(({ type, index }) => {
            // The prompt for a roundabout's entry names its exit.
            const subjectIndex = type === 'roundaboutExit' && index > 0 ? index - 1 : index;
            return !prompts.some(
              (prompt) =>
                prompt.stage !== 'continue' &&
                prompt.index <= subjectIndex &&
                subjectIndex <= prompt.lastIndex,
            );
          }),
      );
      expect(missedSteps).toEqual([]);
    });
  },
);

describe.skipIf(shouldSkipReferenceTests)('roads in Andorra', () => {
  const ANDORRA_LA_VELLA = { lat: 42.5075, lon: 1.5218 };
  const ORDINO = { lat: 42.5562, lon: 1.5332 };
  const COLL_D_ORDINO = { lat: 42.5563, lon: 1.5722 };
  const CANILLO = { lat: 42.5669, lon: 1.5996 };
  const PAS_DE_LA_CASA = { lat: 42.5425, lon: 1.7335 };
  let directions;

  beforeAll(async () => {
    directions = await loadDirections('andorra');
  });

  async function driveBackroad() {
    const waypoints = [ANDORRA_LA_VELLA, ORDINO, COLL_D_ORDINO, CANILLO];
    const [backroad] = await directions.getRoutes(waypoints);
    const fixture = createGuidanceFixture(directions);
    await fixture.startGuidance(createTrackTarget(backroad.geometry));
    const fixes = simulateDrive(backroad.geometry, { noiseM: 8, speedMps: 12 });
    return { backroad, states: await fixture.drive(fixes) };
  }

  it('follows a backroad track along its own line', async () => {
    const [fastest] = await directions.getRoutes([ANDORRA_LA_VELLA, CANILLO]);
    const { backroad, states } = await driveBackroad();

    expect(backroad.distanceM).toBeGreaterThan(1.5 * fastest.distanceM);
    expect(states[0].remainingDistanceM / backroad.distanceM).toBeCloseTo(1, 2);
    expect(listStatusChanges(states)).toEqual(['onRoute', 'arrived']);
  });

  it('gives a backroad track its real maneuvers and street names', async () => {
    const { backroad, states } = await driveBackroad();

    const listNamedSteps = (steps) =>
      steps.filter(({ name }) => name !== '').map(({ type, name }) => `${type} ${name}`);
    const shownSteps = listNamedSteps([...new Set(states.map((state) => state.nextManeuver))]);
    const realSteps = listNamedSteps(backroad.steps.slice(1, -1));
    expect(realSteps).toEqual(expect.arrayContaining(shownSteps));
    // Where directions take a shortcut between two waypoints, the cues come from geometry.
    expect(shownSteps.length).toBeGreaterThan(realSteps.length / 2);
  });

  it('keeps a driver who chose the toll-free route off the toll road when rerouting', async () => {
    const [chosen] = await directions.getRoutes([CANILLO, PAS_DE_LA_CASA], { avoidsTolls: true });
    const [wrongRoad] = await directions.getRoutes([CANILLO, COLL_D_ORDINO]);
    const reroutes = [];
    const fixture = createGuidanceFixture({
      async getRoutes(...request) {
        const routes = await directions.getRoutes(...request);
        reroutes.push(routes[0]);
        return routes;
      },
    });
    await fixture.startGuidance(createDestinationTarget(chosen));

    await fixture.drive(simulateDrive(wrongRoad.geometry).slice(0, 90));

    expect(reroutes.length).toBeGreaterThan(0);
    expect(reroutes.filter(({ tollSegments }) => tollSegments > 0)).toEqual([]);
  });
});

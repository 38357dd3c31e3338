import { describe, expect, it, vi } from 'vitest';

import { createRegionLookup } from '../../../scripts/regionBuilder/loadRegion';
import { buildRoads } from '../../../test/handBuiltRoads';
import { createRegionDirections } from './createRegionDirections';

const buildBlock = () =>
  buildRoads({
    map: `
      A---B---v---C---D
          |       |
          E-------F`,
    ways: { ABvCD: { name: 'High Street' }, BEFC: { name: 'Back Lane' } },
  });

describe('snapping', () => {
  it('starts at the nearest point of the nearest road', async () => {
    const roads = await buildBlock();
    const { lat, lon } = roads.getPosition('A');

    const route = await roads.getBestRoute([
      { lat: lat + 0.002, lon: lon + 0.001 },
      roads.getPosition('D'),
    ]);

    expect(route.geometry[0]).toEqual({
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon + 0.001, 5),
    });
  });

  it('ignores a nearer road that is cut off from the network', async () => {
    const roads = await buildRoads({
      map: `
        A---B---C---D
        x-y`,
      ways: { AB: {}, BC: {}, CD: {}, xy: {} },
    });

    expect(await roads.getPath('xD')).toBe('ABCD');
  });

  it('takes the carriageway that matches the heading, although the other is nearer', async () => {
    const roads = await buildRoads({
      map: `
        D---------y---------C
        A---------x---------B`,
      ways: { AxBCyDA: { oneway: 'yes' } },
      rowHeightM: 15,
    });

    const path = await roads.getPath([
      { ...roads.getPosition('x'), headingDeg: 270 },
      roads.getPosition('A'),
    ]);

    expect(path).toBe('yDA');
  });

  it('leaves in the direction of the heading', async () => {
    const roads = await buildBlock();

    const path = await roads.getPath([
      { ...roads.getPosition('v'), headingDeg: 90 },
      roads.getPosition('A'),
    ]);

    expect(path).toBe('vCFEBA');
  });

  it('announces a U-turn at the next junction where there is no way around', async () => {
    const roads = await buildRoads({ map: 'A-v-B--------C', ways: { AvB: {}, BC: {} } });
    const waypoints = [{ ...roads.getPosition('v'), headingDeg: 90 }, roads.getPosition('A')];

    expect(await roads.getPath(waypoints)).toBe('vBvA');
    expect(await roads.getInstructions(waypoints)).toEqual(['turn uturn']);
  });

  it('returns a route of no length between equal waypoints', async () => {
    const routes = await (await buildBlock()).getRoutes('vv');

    expect(routes).toMatchObject([
      { distanceM: 0, waypointIndexes: [0, 1], steps: [{ type: 'depart' }, { type: 'arrive' }] },
    ]);
  });
});

describe('regions', () => {
  it.each([
    ['outside every region', 1],
    ['in a region but 4 km from its roads', 0.036],
  ])('rejects a waypoint %s', async (_, latOffset) => {
    const roads = await buildBlock();
    const { lat, lon } = roads.getPosition('A');

    const routes = roads.getRoutes([
      { lat, lon },
      { lat: lat + latOffset, lon },
    ]);

    await expect(routes).rejects.toMatchObject({ name: 'ProviderError', code: 'outsideRegions' });
  });

  it('falls back to another region when the preferred one has no route', async () => {
    const broken = await buildRoads({ map: 'A-B  C-D', ways: { AB: {}, CD: {} } });
    const whole = await buildRoads({ map: 'A-B--C-D', ways: { ABCD: {} } });
    const regions = createRegionLookup(broken.region, whole.region);
    const directions = createRegionDirections({ regions, clock: whole.clock });

    const routes = await directions.getRoutes([whole.getPosition('A'), whole.getPosition('D')]);

    expect(routes.map(whole.spellRoute)).toEqual(['ABCD']);
  });

  it('reads each tile once', async () => {
    const roads = await buildBlock();
    await roads.getRoutes('AD');
    const selectRows = vi.spyOn(roads.region.database, 'selectRows');

    await roads.getRoutes('AD');

    expect(selectRows.mock.calls.filter(([sql]) => sql.includes('tiles'))).toEqual([]);
  });
});

describe('intermediate waypoints', () => {
  it('passes through each, and reports where', async () => {
    const roads = await buildBlock();

    const route = await roads.getBestRoute('AFD');

    expect(roads.spellRoute(route)).toBe('ABEFCD');
    expect(route.waypointIndexes).toEqual([0, 3, 5]);
  });

  it('drives on around the block instead of turning around', async () => {
    expect(await (await buildBlock()).getPath('AvA')).toMatch(/^AB(vCFE|EFCv)BA$/);
  });

  it('turns around where driving on is a long detour', async () => {
    const roads = await buildRoads({ map: `A--v${'-'.repeat(60)}B`, ways: { AvB: {} } });

    expect(await roads.getPath('AvA')).toBe('AvA');
    expect(await roads.getInstructions('AvA')).toEqual(['turn uturn']);
  });

  it('keeps the step of a turn at the waypoint itself', async () => {
    expect(await (await buildBlock()).getInstructions('ABE')).toEqual(['turn right Back Lane']);
  });

  it('accepts 25 waypoints', async () => {
    const route = await (await buildBlock()).getBestRoute(`${'vFE'.repeat(8)}v`);

    expect(route.waypointIndexes).toHaveLength(25);
  });

  it.each([1, 26])('refuses %i waypoints', async (waypointCount) => {
    await expect((await buildBlock()).getRoutes('A'.repeat(waypointCount))).rejects.toThrow(
      `waypointCount must be between 2 and 25, received ${waypointCount}`,
    );
  });
});

describe('alternatives and tolls', () => {
  const buildValley = (middleTags = {}) =>
    buildRoads({
      map: `
          N-------------------O
        A-B---------m---------C-D
          |                   |
          S-------------------T`,
      ways: {
        AB: {},
        CD: {},
        BmC: { name: 'Middle Road', ...middleTags },
        BNOC: { name: 'North Road' },
        BSTC: { name: 'South Road' },
      },
    });

  it('offers three routes, fastest first, each named by its own road', async () => {
    const routes = await (await buildValley()).getRoutes('AD');

    expect(routes.map((route) => route.viaName)).toEqual([
      'Middle Road',
      'North Road',
      'South Road',
    ]);
  });

  it('offers no more than maxRouteCount', async () => {
    expect(await (await buildValley()).getRoutes('AD', { maxRouteCount: 2 })).toHaveLength(2);
  });

  it('offers no detour into a side street or around a single block', async () => {
    const roads = await buildRoads({
      map: `
                    E-F
        A-----------B-C-----G-----------D
                            |
                            |
                            H`,
      ways: { ABCGD: {}, BEFC: {}, GH: {} },
    });

    expect(await roads.getRoutes('AD')).toHaveLength(1);
  });

  it('includes the toll-free route even when it is much slower', async () => {
    const roads = await buildValley({ highway: 'motorway', toll: 'yes' });

    const routes = await roads.getRoutes('AD');

    expect(routes.map((route) => route.tollSegments)).toEqual([1, 0]);
  });

  it('offers only toll-free routes when avoiding tolls', async () => {
    const routes = await (
      await buildValley({ toll: 'yes' })
    ).getRoutes('AD', { avoidsTolls: true });

    expect(routes.map((route) => route.viaName)).toEqual(['North Road', 'South Road']);
  });

  it('counts continuous tolled stretches, and uses them where nothing else connects', async () => {
    const roads = await buildRoads({
      map: 'A--B--C--D--E-t-F',
      ways: { AB: { toll: 'yes' }, BC: { toll: 'yes' }, CDE: {}, EtF: {} },
      nodes: { t: { barrier: 'toll_booth' } },
    });

    expect(await roads.getRoutes('AF', { avoidsTolls: true })).toMatchObject([{ tollSegments: 2 }]);
  });

  it('counts one stretch across a short gap in the toll tags', async () => {
    const roads = await buildRoads({
      map: 'A---B-C---D',
      ways: { AB: { toll: 'yes' }, BC: {}, CD: { toll: 'yes' } },
    });

    expect((await roads.getBestRoute('AD')).tollSegments).toBe(1);
  });
});

describe('speed limits', () => {
  it('lists each change along the route in km/h', async () => {
    const roads = await buildRoads({
      map: 'A--B--C--D--E',
      ways: { AB: { maxspeed: '50' }, BC: { maxspeed: '50' }, CD: {}, DE: { maxspeed: '30 mph' } },
    });

    expect((await roads.getBestRoute('AE')).speedLimits).toEqual([
      { geometryIndex: 0, speedLimitKmh: 50 },
      { geometryIndex: 2, speedLimitKmh: null },
      { geometryIndex: 3, speedLimitKmh: 48.3 },
    ]);
  });

  it('uses the limit of the direction driven', async () => {
    const tags = { 'maxspeed:forward': '70', 'maxspeed:backward': '40' };
    const roads = await buildRoads({ map: 'A--B', ways: { AB: tags } });

    expect((await roads.getBestRoute('BA')).speedLimits[0].speedLimitKmh).toBe(40);
  });
});

describe('traffic', () => {
  async function getDelayFraction(utcTime: string, utcOffsetMin: number) {
    const roads = await buildRoads({ map: 'A--------B', ways: { AB: { highway: 'primary' } } });
    roads.clock.shiftWallTime(Date.parse(utcTime) - roads.clock.getWallTimeMs());
    roads.clock.utcOffsetMin = utcOffsetMin;
    const route = await roads.getBestRoute('AB');
    expect(route.durationS).toBe(route.trafficDurationS);
    return route.trafficDurationS / route.typicalDurationS - 1;
  }

  it.each([
    ['Monday at 08:00', '2027-01-11T08:00Z', 0, 0.35],
    ['Monday at 08:00 local time', '2027-01-11T13:00Z', -300, 0.35],
    ['Monday at 03:00', '2027-01-11T03:00Z', 0, 0],
    ['Sunday at 08:00', '2027-01-10T08:00Z', 0, 0],
  ])('estimates the delay on %s', async (_, utcTime, utcOffsetMin, expectedFraction) => {
    expect(await getDelayFraction(utcTime, utcOffsetMin)).toBeCloseTo(expectedFraction);
  });
});

import { describe, expect, it } from 'vitest';

import type { OsmTags } from '../../../scripts/regionBuilder/osm';
import { buildRoads } from '../../../test/handBuiltRoads';

describe('at ordinary junctions', () => {
  const buildCrossroads = () =>
    buildRoads({
      map: `
            N
        W---X---E
            S`,
      ways: { SXN: { name: 'High Street' }, WX: { name: 'West Road' }, XE: { ref: 'B 12' } },
    });

  it('names the direction and the road of a turn', async () => {
    expect(await (await buildCrossroads()).getInstructions('SW')).toEqual(['turn left West Road']);
  });

  it('uses the ref of a road without a name', async () => {
    expect(await (await buildCrossroads()).getInstructions('SE')).toEqual(['turn right B 12']);
  });

  it('says nothing for going straight across, even onto another name', async () => {
    expect(await (await buildCrossroads()).getInstructions('WE')).toEqual([]);
  });

  it('says nothing for the bends of a road', async () => {
    const roads = await buildRoads({
      map: `
        A-------B
          D-----C
          E-------F`,
      ways: { AB: { name: 'Pass Road' }, BCD: { name: 'Pass Road' }, DEF: { name: 'Summit Road' } },
    });

    expect(await roads.getInstructions('AF')).toEqual([]);
  });

  it('announces a road that turns off while another goes straight on', async () => {
    const roads = await buildRoads({
      map: `
        A---B---C
            D`,
      ways: { ABD: { highway: 'secondary', name: 'Mill Road' }, BC: {} },
    });

    expect(await roads.getInstructions('AD')).toEqual(['turn right Mill Road']);
  });

  it('tells the branches of a fork apart', async () => {
    const roads = await buildRoads({
      map: `
                    L
        A-----B
                    R`,
      ways: { AB: {}, BL: { name: 'Upper Way' }, BR: { name: 'Lower Way' } },
    });

    expect(await roads.getInstructions('AL')).toEqual(['fork slightLeft Upper Way']);
    expect(await roads.getInstructions('AR')).toEqual(['fork slightRight Lower Way']);
  });

  it('gives one U-turn for two turns across a median', async () => {
    const carriageway = { name: 'Grand Avenue', oneway: 'yes' };
    const roads = await buildRoads({
      map: `
        F-------------------E---------D
        A-------------------B---------C`,
      ways: { ABC: carriageway, DEF: carriageway, BE: {}, CD: {}, FA: {} },
      rowHeightM: 15,
    });
    const { getPosition } = roads;
    const lon = (getPosition('A').lon + getPosition('B').lon) / 2;

    const instructions = await roads.getInstructions([
      { lat: getPosition('A').lat, lon },
      { lat: getPosition('F').lat, lon },
    ]);

    expect(instructions).toEqual(['turn uturn Grand Avenue']);
  });
});

describe('on motorways', () => {
  const buildMotorway = () => {
    const ramp = { highway: 'motorway_link', oneway: 'yes' };
    return buildRoads({
      map: `
        A-------B-----------C-------D
          P                       Q
          R-----------------------S`,
      ways: {
        ABCD: { highway: 'motorway', ref: 'M1' },
        PB: ramp,
        CQ: ramp,
        APR: {},
        RS: {},
        SQD: { name: 'Exit Road' },
      },
    });
  };

  it('gives the ramps and the merge, each with the road that it leads to', async () => {
    expect(await (await buildMotorway()).getInstructions('RC')).toEqual([
      'onRamp right M1',
      'merge slightLeft M1',
    ]);
  });

  it('gives the side of an exit', async () => {
    expect(await (await buildMotorway()).getInstructions('BS')).toEqual([
      'offRamp slightRight Exit Road',
      'turn right Exit Road',
    ]);
  });

  it('says nothing for passing an entry and an exit', async () => {
    expect(await (await buildMotorway()).getInstructions('AD')).toEqual([]);
  });
});

describe('at roundabouts', () => {
  const COUNTERCLOCKWISE = 'senws';
  const CLOCKWISE = 'swnes';

  const buildRoundabout = (circle: string, eastTags: OsmTags = {}) =>
    buildRoads({
      map: `
              N

              n
        W---w   e---E
              s

              S`,
      ways: {
        [circle]: { junction: 'roundabout' },
        Ss: {},
        eE: { name: 'East', ...eastTags },
        nN: { name: 'North' },
        wW: { name: 'West' },
      },
      rowHeightM: 30,
    });

  it.each([
    [COUNTERCLOCKWISE, 'SE', '1 right East'],
    [COUNTERCLOCKWISE, 'SN', '2 straight North'],
    [COUNTERCLOCKWISE, 'SW', '3 left West'],
    [CLOCKWISE, 'SW', '1 left West'],
    [CLOCKWISE, 'SN', '2 straight North'],
    [CLOCKWISE, 'SE', '3 right East'],
  ])('around %s, counts the exit of %s as %s', async (circle, waypoints, exit) => {
    const instructions = await (await buildRoundabout(circle)).getInstructions(waypoints);

    expect(instructions).toEqual([`roundabout ${exit}`, `roundaboutExit ${exit}`]);
  });

  it.each([
    [COUNTERCLOCKWISE, 'right'],
    [CLOCKWISE, 'left'],
  ])('concludes from the winding %s that traffic keeps %s', async (circle, drivingSide) => {
    const { steps } = await (await buildRoundabout(circle)).getBestRoute('SN');

    expect(steps[1].drivingSide).toBe(drivingSide);
  });

  it('does not count a road that only enters', async () => {
    const roads = await buildRoundabout(COUNTERCLOCKWISE, { oneway: '-1' });

    expect((await roads.getBestRoute('SN')).steps[1].exitNumber).toBe(1);
  });

  it('gives only the exit, without a number, to a route that starts inside', async () => {
    const { steps } = await (await buildRoundabout(COUNTERCLOCKWISE)).getBestRoute('sN');

    expect(steps.slice(1, -1)).toMatchObject([{ type: 'roundaboutExit', exitNumber: null }]);
  });
});

it('takes the driving side from a tag where there is no roundabout', async () => {
  const roads = await buildRoads({ map: 'A--B', ways: { AB: { driving_side: 'left' } } });

  expect((await roads.getBestRoute('AB')).steps[0].drivingSide).toBe('left');
});

it('locates each step on the geometry, with the distance to the next', async () => {
  const roads = await buildRoads({
    map: `
      A---B---C
          D`,
    ways: { ABC: { name: 'High Street' }, BD: { name: 'Oak Lane' } },
  });

  expect((await roads.getBestRoute('AD')).steps).toMatchObject([
    { type: 'depart', name: 'High Street', geometryIndex: 0, distanceM: expect.closeTo(200, 0) },
    { type: 'turn', name: 'Oak Lane', geometryIndex: 1, distanceM: expect.closeTo(100, 0) },
    { type: 'arrive', name: 'Oak Lane', geometryIndex: 2, distanceM: 0 },
  ]);
});

import { describe, expect, it } from 'vitest';

import type { OsmTags } from '../../../scripts/regionBuilder/osm';
import { buildRoads, type RoadSketch } from '../../../test/handBuiltRoads';

const DIRECT = 'ABMCD';
const DETOUR = 'ABEFCD';

/** A short way BMC with the given tags, and a long public one around it. */
function buildShortcut(wayTags: OsmTags, nodeTags?: OsmTags) {
  return buildRoads({
    map: `
      A--B-M-C--D
         |   |
         |   |
         E---F`,
    ways: { AB: {}, BMC: wayTags, CD: {}, BEFC: {} },
    nodes: nodeTags && { M: nodeTags },
  });
}

describe('one-way roads', () => {
  it.each<OsmTags>([{ oneway: 'yes' }, { junction: 'roundabout' }, { highway: 'motorway' }])(
    'drives %o only forward',
    async (tags) => {
      const roads = await buildShortcut(tags);

      expect(await roads.getPath('AD')).toBe(DIRECT);
      expect(await roads.getPath('DA')).toBe('DCFEBA');
    },
  );

  it('drives oneway=-1 only backward', async () => {
    const roads = await buildShortcut({ oneway: '-1' });

    expect(await roads.getPath('AD')).toBe(DETOUR);
    expect(await roads.getPath('DA')).toBe('DCMBA');
  });

  it('goes around the block to a point behind the origin', async () => {
    const roads = await buildRoads({
      map: `
        A-x-y-B
        |     |
        D-----C`,
      ways: { AxyB: { oneway: 'yes' }, BCDA: { oneway: 'yes' } },
    });

    expect(await roads.getPath('yx')).toBe('yBCDAx');
  });
});

describe('access', () => {
  it.each<OsmTags>([
    { access: 'private' },
    { access: 'destination' },
    { access: 'no' },
    { motor_vehicle: 'no' },
    { access: 'yes', motorcar: 'no' },
    { motor_vehicle: 'agricultural;forestry' },
    { 'motor_vehicle:forward': 'no' },
    { oneway: 'reversible' },
    { highway: 'footway' },
    { highway: 'track' },
    { highway: 'construction' },
  ])('takes no shortcut over %o', async (tags) => {
    expect(await (await buildShortcut(tags)).getPath('AD')).toBe(DETOUR);
  });

  it('lets a tag for cars override a general ban', async () => {
    const roads = await buildShortcut({ access: 'no', motorcar: 'yes' });

    expect(await roads.getPath('AD')).toBe(DIRECT);
  });

  it('enters a private road for a destination on it', async () => {
    expect(await (await buildShortcut({ access: 'private' })).getPath('AM')).toBe('ABM');
  });

  it('adds no time for entering a private road', async () => {
    const privateRoute = await (await buildShortcut({ access: 'private' })).getBestRoute('AM');
    const publicRoute = await (await buildShortcut({})).getBestRoute('AM');

    expect(privateRoute.typicalDurationS).toBeCloseTo(publicRoute.typicalDurationS);
  });

  it('pays a toll rather than cross a private road, even when avoiding tolls', async () => {
    const roads = await buildRoads({
      map: `
        A--B---C--D
           E---F`,
      ways: { AB: {}, BC: { access: 'private' }, CD: {}, BEFC: { toll: 'yes' } },
    });

    const routes = await roads.getRoutes('AD', { avoidsTolls: true });

    expect(routes.map(roads.spellRoute)).toEqual(['ABEFCD']);
  });
});

describe('barriers', () => {
  it.each<OsmTags>([
    { barrier: 'bollard' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'lift_gate', motor_vehicle: 'no' },
  ])('goes around %o', async (tags) => {
    expect(await (await buildShortcut({}, tags)).getPath('AD')).toBe(DETOUR);
  });

  it.each<OsmTags>([
    { barrier: 'cattle_grid' },
    { barrier: 'gate' },
    { barrier: 'bollard', motorcar: 'yes' },
  ])('passes %o', async (tags) => {
    expect(await (await buildShortcut({}, tags)).getPath('AD')).toBe(DIRECT);
  });
});

describe('surfaces and ferries', () => {
  it('prefers a longer paved road to mud', async () => {
    const roads = await buildRoads({
      map: `
        A--B-------C--D
           E-------F`,
      ways: { AB: {}, BC: { surface: 'mud' }, CD: {}, BEFC: {} },
    });

    expect(await roads.getPath('AD')).toBe('ABEFCD');
  });

  const createCrossing = (tags: OsmTags): RoadSketch => ({
    map: 'A--B~~~~~~C--D',
    ways: { AB: {}, BC: { highway: undefined, route: 'ferry', ...tags }, CD: { name: 'Quay' } },
  });

  it('takes a car ferry, for its timetabled duration plus boarding', async () => {
    const roads = await buildRoads(
      createCrossing({ motor_vehicle: 'yes', duration: '01:00', name: 'Sound Ferry' }),
    );

    const [, crossing, landing] = (await roads.getBestRoute('AD')).steps;

    expect(crossing).toMatchObject({ type: 'ferry', name: 'Sound Ferry' });
    expect(crossing.durationS).toBeCloseTo(3600 + 600);
    expect(landing.name).toBe('Quay');
  });

  it('finds no route over a passenger ferry', async () => {
    const roads = await buildRoads(createCrossing({ foot: 'yes' }));

    expect(await roads.getRoutes('AD')).toEqual([]);
  });
});

describe('turn restrictions', () => {
  function buildCrossroads(restrictions: RoadSketch['restrictions']) {
    return buildRoads({
      map: `
            N---P
            |   |
        W---X---E
            |
            S`,
      ways: { SX: {}, XN: {}, XW: {}, XE: {}, NPE: {} },
      restrictions,
    });
  }

  it('turns freely without a restriction', async () => {
    expect(await (await buildCrossroads([])).getPath('SW')).toBe('SXW');
  });

  it.each<OsmTags>([
    { restriction: 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'bicycle;psv' },
    { 'restriction:motorcar': 'no_left_turn' },
  ])('goes around the block for %o', async (tags) => {
    const roads = await buildCrossroads([{ from: 'SX', via: 'X', to: 'XW', tags }]);

    expect(await roads.getPath('SW')).toMatch(/^SX(NPE|EPN)XW$/);
  });

  it.each<OsmTags>([
    { restriction: 'no_left_turn', except: 'motorcar' },
    { 'restriction:hgv': 'no_left_turn' },
    { type: 'restriction:hgv', restriction: 'no_left_turn' },
  ])('ignores %o, which does not bind cars', async (tags) => {
    const roads = await buildCrossroads([{ from: 'SX', via: 'X', to: 'XW', tags }]);

    expect(await roads.getPath('SW')).toBe('SXW');
  });

  it('takes only the mandatory exit', async () => {
    const tags = { restriction: 'only_straight_on' };
    const roads = await buildCrossroads([{ from: 'SX', via: 'X', to: 'XN', tags }]);

    expect(await roads.getPath('SE')).toBe('SXNPE');
  });

  it('ignores a restriction whose member is missing from the extract', async () => {
    const tags = { restriction: 'only_straight_on' };
    const roads = await buildCrossroads([{ from: 'SX', via: 'X', to: 'missing', tags }]);

    expect(await roads.getPath('SW')).toBe('SXW');
  });
});

describe('turn restrictions through via ways', () => {
  function buildLadder(restrictions: RoadSketch['restrictions']) {
    return buildRoads({
      map: `
        A---B-------C
            |       |
        G---M       |
            m       |
        F---E-------D`,
      ways: { AB: {}, BM: {}, MmE: {}, EF: {}, GM: {}, BCDE: {} },
      restrictions,
    });
  }
  const NO_U_TURN = {
    from: 'AB',
    via: ['BM', 'MmE'],
    to: 'EF',
    tags: { restriction: 'no_u_turn' },
  };

  it('forbids the whole sequence', async () => {
    expect(await (await buildLadder([NO_U_TURN])).getPath('AF')).toBe('ABCDEF');
  });

  it('allows the end of the sequence to traffic that joins it midway', async () => {
    expect(await (await buildLadder([NO_U_TURN])).getPath('GF')).toBe('GMmEF');
  });

  it('allows leaving the sequence, or stopping within it', async () => {
    const roads = await buildLadder([NO_U_TURN]);

    expect(await roads.getPath('AG')).toBe('ABMG');
    expect(await roads.getPath('Am')).toBe('ABMm');
  });

  it('applies a restriction that starts within another', async () => {
    const tags = { restriction: 'no_left_turn' };
    const roads = await buildLadder([
      { ...NO_U_TURN, to: 'BCDE' },
      { from: 'BM', via: ['MmE'], to: 'EF', tags },
    ]);

    expect(await roads.getPath('AF')).toBe('ABCDEF');
  });
});

import { createRegionLookup } from '../scripts/regionBuilder/loadRegion';
import type { OsmElement, OsmTags } from '../scripts/regionBuilder/osm';
import { createRegionDirections } from '../src/services/directions/createRegionDirections';
import type { DirectionsOptions, DirectionsRoute, Waypoint } from '../src/types/directions';
import type { LatLon } from '../src/types/geo';
import { getDistanceM } from '../src/utils/geo';
import { buildTestRegion } from './fakes/buildTestRegion';
import { FakeClock } from './fakes/FakeClock';

export interface RoadSketch {
  /** A drawing with north up. Each letter is a node, and every other character is decoration. */
  map: string;
  /** By the letters of their nodes. A way is a residential street unless its tags say otherwise. */
  ways: Record<string, OsmTags>;
  nodes?: Record<string, OsmTags>;
  /** `via` is one letter, or the keys of ways. */
  restrictions?: { from: string; via: string | string[]; to: string; tags: OsmTags }[];
  /** The distance between rows. Columns are half as far apart, as they look in a text editor. */
  rowHeightM?: number;
}

const METERS_PER_DEGREE = 111_195;

function parsePositions({ map, rowHeightM = 100 }: RoadSketch): Map<string, LatLon> {
  const stepDeg = rowHeightM / METERS_PER_DEGREE;
  return new Map(
    map
      .split('\n')
      .flatMap((line, row) =>
        Array.from(line.matchAll(/[A-Za-z]/g), ({ 0: letter, index }): [string, LatLon] => [
          letter,
          { lat: 1 - row * stepDeg, lon: 1 + (index * stepDeg) / 2 },
        ]),
      ),
  );
}

function createSketchElements(sketch: RoadSketch): OsmElement[] {
  const getNodeId = (letter: string) => letter.charCodeAt(0);
  const getWayId = (key: string) => Object.keys(sketch.ways).indexOf(key) + 1;
  const createWayMember = (key: string, role: string) =>
    ({ type: 'way', ref: getWayId(key), role }) as const;
  return [
    ...Array.from(parsePositions(sketch), ([letter, position]): OsmElement => {
      return { type: 'node', id: getNodeId(letter), ...position, tags: sketch.nodes?.[letter] };
    }),
    ...Object.entries(sketch.ways).map(([key, tags]): OsmElement => {
      const refs = Array.from(key, getNodeId);
      return { type: 'way', id: getWayId(key), refs, tags: { highway: 'residential', ...tags } };
    }),
    ...(sketch.restrictions ?? []).map(({ from, via, to, tags }, index): OsmElement => {
      const viaMembers = Array.isArray(via)
        ? via.map((key) => createWayMember(key, 'via'))
        : [{ type: 'node', ref: getNodeId(via), role: 'via' } as const];
      const members = [createWayMember(from, 'from'), ...viaMembers, createWayMember(to, 'to')];
      return { type: 'relation', id: index + 1, members, tags: { type: 'restriction', ...tags } };
    }),
  ];
}

/** Runs the real builder over a sketch, and returns the real router with helpers to query it. */
export async function buildRoads(sketch: RoadSketch) {
  const positions = parsePositions(sketch);
  const clock = new FakeClock();
  const region = await buildTestRegion(createSketchElements(sketch));
  const directions = createRegionDirections({ regions: createRegionLookup(region), clock });

  const getPosition = (letter: string) => positions.get(letter)!;
  /** `waypoints` is a string of letters, or a list. */
  const getRoutes = (waypoints: string | Waypoint[], options?: DirectionsOptions) =>
    directions.getRoutes(
      typeof waypoints === 'string' ? Array.from(waypoints, getPosition) : waypoints,
      options,
    );
  const getBestRoute = async (waypoints: string | Waypoint[]) => (await getRoutes(waypoints))[0];

  /** The letters of the nodes that `route` passes, such as "ABD". */
  const spellRoute = ({ geometry }: DirectionsRoute) =>
    geometry
      .map((point) => [...positions].find(([, node]) => getDistanceM(point, node) < 1)?.[0] ?? '')
      .join('')
      .replace(/(.)\1+/g, '$1');

  return {
    clock,
    region,
    getPosition,
    getRoutes,
    getBestRoute,
    spellRoute,
    getPath: async (waypoints: string | Waypoint[]) => spellRoute(await getBestRoute(waypoints)),
    /** The steps between departure and arrival, such as "turn left Oak Street". */
    getInstructions: async (waypoints: string | Waypoint[]) =>
      (await getBestRoute(waypoints)).steps
        .slice(1, -1)
        .map(({ type, exitNumber, modifier, name }) =>
          [type, exitNumber, modifier, name].filter(Boolean).join(' '),
        ),
  };
}

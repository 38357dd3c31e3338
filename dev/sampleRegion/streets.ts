import {
  createPointIndex,
  getLineAngle,
  movePoint,
  type Point,
  type Random,
  STEP_M,
} from './geometry';
import { createNameSequence } from './names';
import { findSettlement, type SampleFeature, SETTLEMENTS, type Terrain } from './terrain';

const SNAP_RADIUS_M = 26;
const MIN_JUNCTION_SPACING_M = 55;

interface GrowthRules {
  attemptCount: number;
  maxLengthM: number;
  /** The least distance from the middle of a new road to any other. */
  clearanceM: number;
  /** The largest random change of curvature per step, in radians. */
  bend: number;
  deadEndChance: number;
  isAllowed(point: Point): boolean;
  createTags(): SampleFeature['tags'];
}

/**
 * Grows side roads at right angles from `mainRoads` and from each other until they meet a road.
 * Each starts on the network, so all are connected.
 */
export function growSideRoads(
  random: Random,
  terrain: Terrain,
  mainRoads: SampleFeature[],
): SampleFeature[] {
  const sideRoads: SampleFeature[] = [];
  const roadIndex = createPointIndex();
  const junctionIndex = createPointIndex();
  const motorwayIndex = createPointIndex();
  const branchPoints: { point: Point; angle: number }[] = [];

  function addRoad(points: Point[]): void {
    roadIndex.addPoints(points);
    junctionIndex.addPoints([points[0], points[points.length - 1]]);
    branchPoints.push(
      ...points.map((point, index) => ({ point, angle: getLineAngle(points, index) })),
    );
  }

  function traceRoad(start: Point, startAngle: number, rules: GrowthRules): Point[] | null {
    const points = [start];
    let angle = startAngle;
    let curvature = 0;
    while (points.length * STEP_M < rules.maxLengthM) {
      const next = movePoint(points[points.length - 1], angle, STEP_M);
      if (!terrain.isOpenLand(next) || !rules.isAllowed(next)) break;
      const junction = points.length > 1 && roadIndex.findNearestPoint(next, SNAP_RADIUS_M);
      if (junction) return [...points, junction];
      points.push(next);
      curvature = curvature * 0.85 + random.getNumber(-rules.bend, rules.bend);
      angle += curvature - (angle - startAngle) * 0.03;
    }
    return random.getNumber(0, 1) < rules.deadEndChance ? points : null;
  }

  function hasClearance(points: Point[], clearanceM: number): boolean {
    const marginCount = Math.ceil(clearanceM / STEP_M);
    const middle = points.slice(marginCount, -marginCount);
    return (
      middle.length > 0 &&
      middle.every((point) => !roadIndex.findNearestPoint(point, clearanceM * 0.8))
    );
  }

  function growRoads(rules: GrowthRules): void {
    const candidates = branchPoints.filter(({ point }) => rules.isAllowed(point));
    for (let attempt = 0; attempt < rules.attemptCount; attempt++) {
      const { point, angle } = random.pickItem(candidates);
      if (junctionIndex.findNearestPoint(point, MIN_JUNCTION_SPACING_M)) continue;
      // Growing to both sides makes a crossroads.
      const branches = [1, -1]
        .map((side) => traceRoad(point, angle + (side * Math.PI) / 2, rules))
        .filter((points): points is Point[] => !!points && hasClearance(points, rules.clearanceM));
      if (branches.length === 0) continue;

      const tags = rules.createTags();
      const knownCount = branchPoints.length;
      for (const points of branches) {
        sideRoads.push({ points, tags });
        addRoad(points);
      }
      candidates.push(...branchPoints.slice(knownCount));
    }
  }

  for (const { points, tags } of mainRoads) {
    if (tags.oneway === 'yes') motorwayIndex.addPoints(points);
    else addRoad(points);
  }
  const isClearOfMotorway = (point: Point): boolean => !motorwayIndex.findNearestPoint(point, 70);

  const getStreetName = createNameSequence([
    'Street',
    'Road',
    'Row',
    'Way',
    'Terrace',
    'Walk',
    'Crescent',
    'Hill',
    'Place',
  ]);
  for (const settlement of SETTLEMENTS) {
    const isInside = (point: Point): boolean =>
      findSettlement(point) === settlement && isClearOfMotorway(point);
    const areaHa = (Math.PI * settlement.radiusM ** 2) / 10_000;
    // Through streets come first and bridge the river. Short streets then fill the blocks.
    growRoads({
      attemptCount: areaHa / 3,
      maxLengthM: 1400,
      clearanceM: 190,
      bend: 0.035,
      deadEndChance: 0.8,
      isAllowed: isInside,
      createTags: () => ({ highway: 'tertiary', name: getStreetName(), maxspeed: '50' }),
    });
    growRoads({
      attemptCount: areaHa * 5,
      maxLengthM: 520,
      clearanceM: 68,
      bend: 0.04,
      deadEndChance: 0.25,
      isAllowed: (point) => isInside(point) && !terrain.isNearRiver(point),
      createTags: () => ({ highway: 'residential', name: getStreetName(), maxspeed: '30' }),
    });
  }

  const getLaneName = createNameSequence(['Lane', 'Farm Road']);
  growRoads({
    attemptCount: 600,
    maxLengthM: 4500,
    clearanceM: 520,
    bend: 0.06,
    deadEndChance: 0.2,
    isAllowed: (point) => !findSettlement(point) && isClearOfMotorway(point),
    createTags: () => ({ highway: 'unclassified', name: getLaneName(), maxspeed: '50' }),
  });
  return sideRoads;
}

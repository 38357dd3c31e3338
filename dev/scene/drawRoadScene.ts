import { fillPolygon, SCENE_HEIGHT, SCENE_WIDTH, type SceneState } from './sceneCanvas';

const HORIZON_Y = SCENE_HEIGHT * 0.56;
const FOCAL_LENGTH_PX = 520;
const CAMERA_HEIGHT_M = 1.6;
const NEAR_M = 3.5;
const FAR_M = 240;
const TREE_SPACING_M = 16;
const DASH_SPACING_M = 12;

const DAY = {
  sky: ['#4F8AD0', '#C4DDF2'],
  peaks: '#7C8FB8',
  hills: '#3C6165',
  grass: ['#5B8049', '#41683A'],
  trees: ['#1F4636', '#2A573F'],
  road: '#3B3D48',
};
const DUSK = {
  ...DAY,
  sky: ['#565E94', '#EBB48C'],
  peaks: '#77799F',
  grass: ['#52703F', '#385833'],
};
const NIGHT = {
  sky: ['#161A42', '#55508A'],
  peaks: '#2B3060',
  hills: '#16283A',
  grass: ['#16291F', '#213A28'],
  trees: ['#0B1C18', '#10261E'],
  road: '#2B2D39',
};

type Palette = typeof DAY;
type Project = (sideM: number, aheadM: number) => [x: number, y: number];

function selectPalette(hourOfDay: number): Palette {
  if (hourOfDay < 5.5 || hourOfDay >= 21) return NIGHT;
  return hourOfDay < 7.5 || hourOfDay >= 17 ? DUSK : DAY;
}

/** A repeatable value in [0, 1) for each integer. */
function hashIndex(index: number): number {
  return Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;
}

function fillGradient(
  context: CanvasRenderingContext2D,
  colors: string[],
  top: number,
  bottom: number,
): void {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, top, SCENE_WIDTH, bottom - top);
}

/** A ridge that repeats every 360° and slides as the car turns. */
function drawRidge(
  context: CanvasRenderingContext2D,
  color: string,
  headingDeg: number,
  pointCount: number,
  maxHeight: number,
): void {
  const stepDeg = 360 / pointCount;
  const firstIndex = Math.floor(headingDeg / stepDeg);
  const points = [[-SCENE_WIDTH, HORIZON_Y + 1]];
  for (let index = firstIndex; index * stepDeg < headingDeg + 180 + stepDeg; index += 1) {
    const variation = hashIndex((index % pointCount) + pointCount);
    const height = maxHeight * (0.3 + 0.35 * (index % 2) + 0.35 * variation);
    points.push([((index * stepDeg - headingDeg) / 180) * SCENE_WIDTH, HORIZON_Y - height]);
  }
  fillPolygon(context, color, [...points, [2 * SCENE_WIDTH, HORIZON_Y + 1]]);
}

/** A band along the road, between two side offsets and two distances. */
function drawBand(
  context: CanvasRenderingContext2D,
  color: string,
  project: Project,
  [leftM, rightM]: number[],
  [fromM, toM]: number[],
): void {
  const distancesM = Array.from(
    { length: 25 },
    (_, index) => fromM * (toM / fromM) ** (index / 24),
  );
  const leftEdge = distancesM.map((aheadM) => project(leftM, aheadM));
  const rightEdge = distancesM.map((aheadM) => project(rightM, aheadM));
  fillPolygon(context, color, [...leftEdge, ...rightEdge.reverse()]);
}

function drawRoad(
  context: CanvasRenderingContext2D,
  palette: Palette,
  project: Project,
  odometerM: number,
): void {
  const wholeLength = [NEAR_M, FAR_M * 2];
  drawBand(context, palette.road, project, [-4.9, 2.6], wholeLength);
  drawBand(context, '#DDE0EA', project, [-4.6, -4.48], wholeLength);
  drawBand(context, '#DDE0EA', project, [2.18, 2.3], wholeLength);
  for (let aheadM = -(odometerM % DASH_SPACING_M); aheadM < FAR_M / 2; aheadM += DASH_SPACING_M) {
    const dash = [Math.max(aheadM, NEAR_M), aheadM + 5];
    if (dash[1] > NEAR_M) drawBand(context, '#F4F5FA', project, [-1.2, -1.08], dash);
  }
}

function drawTrees(
  context: CanvasRenderingContext2D,
  palette: Palette,
  project: Project,
  odometerM: number,
): void {
  const farIndex = Math.floor((odometerM + FAR_M) / TREE_SPACING_M);
  for (let index = farIndex; index * TREE_SPACING_M > odometerM + NEAR_M; index -= 1) {
    const aheadM = index * TREE_SPACING_M - odometerM;
    for (const side of [-1, 1]) {
      const variation = hashIndex(index * 2 + side / 2);
      const [x, y] = project(side * (10 + variation * 16) - 1, aheadM);
      const height = ((4.5 + 3 * hashIndex(index + side)) * FOCAL_LENGTH_PX) / aheadM;
      const color = palette.trees[variation < 0.5 ? 0 : 1];
      for (const tier of [0, 1, 2]) {
        const halfWidth = height * (0.26 - tier * 0.055);
        const baseY = y - height * 0.24 * tier;
        fillPolygon(context, color, [
          [x - halfWidth, baseY],
          [x, baseY - height * 0.52],
          [x + halfWidth, baseY],
        ]);
      }
    }
  }
}

export function drawRoadScene(context: CanvasRenderingContext2D, scene: SceneState): void {
  const palette = selectPalette(scene.hourOfDay);
  const project: Project = (sideM, aheadM) => {
    const bendM = scene.curvature * 0.0012 * aheadM ** 2;
    const scale = FOCAL_LENGTH_PX / aheadM;
    return [SCENE_WIDTH / 2 + (sideM + bendM) * scale, HORIZON_Y + CAMERA_HEIGHT_M * scale];
  };
  fillGradient(context, palette.sky, 0, HORIZON_Y);
  drawRidge(context, palette.peaks, scene.headingDeg, 16, 200);
  drawRidge(context, palette.hills, scene.headingDeg, 10, 75);
  fillGradient(context, palette.grass, HORIZON_Y, SCENE_HEIGHT);
  drawRoad(context, palette, project, scene.odometerM);
  drawTrees(context, palette, project, scene.odometerM);
}

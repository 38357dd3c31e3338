import { drawRoadScene } from './drawRoadScene';
import { SCENE_HEIGHT, SCENE_WIDTH, type SceneState } from './sceneCanvas';

const BODY = `M0 0H${SCENE_WIDTH}V${SCENE_HEIGHT}H0z`;
const WINDOWS =
  'M262 96H602q22 0 30 24l44 190H188l44-190q8-24 30-24zM0 60l150 50-40 220L0 380zM864 60 714 110l40 220 110 50z';

const SEAT =
  'M-125 486-112 300q4-44 48-44H64q44 0 48 44l13 186zM-32 150h64q26 0 26 28v40q0 24-26 24h-64q-26 0-26-24v-40q0-28 26-28z';

/** Paths and colors of the driver, back to front. */
const DRIVER_PARTS = [
  ['M-22 250h44v70h-44z', '#C58F6D'],
  ['M-132 486q0-170 100-184l32 28 32-28q100 14 100 184z', '#5558E8'],
  ['M-48 214a48 58 0 1 0 96 0a48 58 0 1 0-96 0', '#DBA582'],
  ['M-51 216q-8-74 51-74t51 74q-10-36-51-38t-51 38', '#2E211E'],
  ['M-38 206h76v8q0 16-16 16t-18-16h-8q-2 16-18 16t-16-16z', '#15172B'],
  ['M-14 248q14 12 28 0q-14 5-28 0', '#8A4B3C'],
  ['M66 310l24 12L-50 486h-34z', '#15172B'],
];

function fillPath(
  context: CanvasRenderingContext2D,
  path: string,
  color: string,
  x = 0,
  y = 0,
): void {
  context.save();
  context.translate(x, y);
  context.fillStyle = color;
  context.fill(new Path2D(path), 'evenodd');
  context.restore();
}

/** The driver and the seats, with the road receding through the windows. */
export function drawCabinScene(context: CanvasRenderingContext2D, scene: SceneState): void {
  drawRoadScene(context, { ...scene, odometerM: 1e7 - scene.odometerM });
  fillPath(context, BODY + WINDOWS, '#1B1E30');
  fillPath(context, SEAT, '#343957', 190);
  fillPath(context, SEAT, '#343957', 470);
  const bounce = Math.sin(scene.odometerM / 5) * 2 + 2;
  for (const [path, color] of DRIVER_PARTS) {
    fillPath(context, path, color, 470 + scene.curvature * 8, bounce);
  }
}

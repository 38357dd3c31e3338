import type { Camera } from '../../src/types/settings';

export const SCENE_WIDTH = 864;
export const SCENE_HEIGHT = 486;

export const FRAME_INTERVAL_MS = matchMedia('(prefers-reduced-motion: reduce)').matches ? 500 : 50;

/** What the camera sees depends on these. */
export interface SceneState {
  odometerM: number;
  headingDeg: number;
  /** From -1 (a tight left bend) to 1. */
  curvature: number;
  hourOfDay: number;
}

export type DrawScene = (context: CanvasRenderingContext2D, camera: Camera) => void;

export function createSceneCanvas(): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), {
    width: SCENE_WIDTH,
    height: SCENE_HEIGHT,
  });
}

export function fillPolygon(
  context: CanvasRenderingContext2D,
  color: string,
  points: number[][],
): void {
  context.fillStyle = color;
  context.beginPath();
  for (const [x, y] of points) context.lineTo(x, y);
  context.fill();
}

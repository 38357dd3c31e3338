import { fontFamily } from '../../src/theme';
import { SCENE_HEIGHT, SCENE_WIDTH } from './sceneCanvas';

const STRIP_HEIGHT = 46;

export function drawOverlay(context: CanvasRenderingContext2D, text: string): void {
  context.fillStyle = 'rgba(0, 0, 0, 0.65)';
  context.fillRect(0, SCENE_HEIGHT - STRIP_HEIGHT, SCENE_WIDTH, STRIP_HEIGHT);
  context.fillStyle = '#FFFFFF';
  context.font = `22px ${fontFamily.mono}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, SCENE_WIDTH / 2, SCENE_HEIGHT - STRIP_HEIGHT / 2, SCENE_WIDTH - 32);
}

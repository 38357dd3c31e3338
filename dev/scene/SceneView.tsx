import { type ReactElement, useEffect, useRef } from 'react';

import { FRAME_INTERVAL_MS, SCENE_HEIGHT, SCENE_WIDTH } from './sceneCanvas';

/** A live canvas that fills its parent, as a camera preview does. */
export function SceneView({
  draw,
}: {
  draw: (context: CanvasRenderingContext2D) => void;
}): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const context = canvasRef.current!.getContext('2d', { willReadFrequently: true })!;
    draw(context);
    const intervalId = setInterval(() => draw(context), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [draw]);
  return (
    <canvas
      ref={canvasRef}
      width={SCENE_WIDTH}
      height={SCENE_HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

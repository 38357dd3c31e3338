import type { Clock } from '../../src/types/device';
import { getTurnAngleDeg } from '../../src/utils/geo';
import type { SimulatedCar } from '../simulator/SimulatedCar';
import { drawCabinScene } from './drawCabinScene';
import { drawRoadScene } from './drawRoadScene';
import type { DrawScene, SceneState } from './sceneCanvas';

const FULL_BEND_DEG = 20;

/** Draws what the car's camera sees now, easing between the car's one-second steps. */
export function createSceneDrawer(car: SimulatedCar, clock: Clock): DrawScene {
  const scene: SceneState = {
    odometerM: 0,
    headingDeg: car.headingDeg,
    curvature: 0,
    hourOfDay: 12,
  };
  let lastDrawMs = clock.getMonotonicMs();

  return (context, camera) => {
    const elapsedS = (clock.getMonotonicMs() - lastDrawMs) / 1000;
    lastDrawMs += elapsedS * 1000;
    const easing = Math.min(1, elapsedS);
    const targetCurvature = Math.max(-1, Math.min(1, car.turnDeg / FULL_BEND_DEG));
    const turnDeg = getTurnAngleDeg(scene.headingDeg, car.headingDeg) * easing;
    scene.odometerM += car.speedMps * elapsedS;
    scene.headingDeg = (scene.headingDeg + turnDeg + 360) % 360;
    scene.curvature += (targetCurvature - scene.curvature) * easing;
    scene.hourOfDay = new Date(clock.getWallTimeMs()).getHours();
    (camera === 'rear' ? drawRoadScene : drawCabinScene)(context, scene);
  };
}

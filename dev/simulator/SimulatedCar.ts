import CheapRuler from 'cheap-ruler';

import type { LatLon, LocationFix } from '../../src/types/geo';
import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '../../src/utils/geo';

const ACCELERATION_MPS2 = 3;
const BRAKING_MPS2 = 3;
const EMERGENCY_BRAKING_MPS2 = 9;

/** A car that drives along a path, or straight ahead without one. It knows nothing of the app. */
export class SimulatedCar {
  position: LatLon;
  headingDeg = 0;
  speedMps = 0;
  odometerM = 0;
  /** The change of heading in the last step. */
  turnDeg = 0;
  private path: LatLon[] | null = null;
  private isBrakingHard = false;

  constructor(position: LatLon) {
    this.position = position;
  }

  get hasReachedPathEnd(): boolean {
    return this.path?.length === 0;
  }

  getFix(timestampMs: number): LocationFix {
    const { position, speedMps, headingDeg } = this;
    return {
      lat: position.lat,
      lon: position.lon,
      timestampMs,
      speedMps,
      headingDeg,
      accuracyM: 5,
    };
  }

  setPath(path: LatLon[] | null): void {
    this.path = path && [...path];
  }

  brakeHard(): void {
    this.isBrakingHard = true;
  }

  /** Moves for one second. The car stops at the end of its path. */
  advanceOneSecond(targetSpeedMps: number): void {
    const previousHeadingDeg = this.headingDeg;
    this.updateSpeed(this.hasReachedPathEnd ? 0 : targetSpeedMps);
    this.odometerM += this.speedMps;
    if (this.path) this.followPath(this.path, this.speedMps);
    else this.moveAhead(this.speedMps);
    this.turnDeg = getTurnAngleDeg(previousHeadingDeg, this.headingDeg);
  }

  private updateSpeed(targetSpeedMps: number): void {
    if (this.isBrakingHard) {
      this.speedMps = Math.max(0, this.speedMps - EMERGENCY_BRAKING_MPS2);
      this.isBrakingHard = this.speedMps > 0;
      return;
    }
    const changeMps = targetSpeedMps - this.speedMps;
    this.speedMps += Math.max(-BRAKING_MPS2, Math.min(ACCELERATION_MPS2, changeMps));
  }

  private followPath(path: LatLon[], distanceM: number): void {
    let remainingM = distanceM;
    while (path.length > 0) {
      const legM = getDistanceM(this.position, path[0]);
      if (legM > 1) this.headingDeg = getBearingDeg(this.position, path[0]);
      if (legM > remainingM) return this.moveAhead(remainingM);
      remainingM -= legM;
      this.position = path.shift()!;
    }
  }

  private moveAhead(distanceM: number): void {
    const { lat, lon } = this.position;
    const [newLon, newLat] = new CheapRuler(lat, 'meters').destination(
      [lon, lat],
      distanceM,
      this.headingDeg,
    );
    this.position = { lat: newLat, lon: newLon };
  }
}

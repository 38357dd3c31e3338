import type { Adapters } from '../../types/adapters';
import type { Acceleration } from '../../types/device';
import type { LocationFix } from '../../types/geo';
import type { SettingsService } from '../../types/settings';
import type { Unsubscribe } from '../../types/store';
import {
  detectHardBraking,
  detectImpact,
  type MotionState,
  updateMotionState,
  updateMovingUntilMs,
  type Vehicle,
} from './incidentRules';

type IncidentKind = 'impact' | 'hardBraking';

/** Detections of one kind within this time are one incident. */
const REPEAT_INTERVAL_MS = 10_000;

interface Dependencies extends Pick<Adapters, 'accelerometer' | 'clock'> {
  settings: SettingsService;
}

/** Watches the sensors during one trip. */
export class IncidentMonitor {
  private motion: MotionState | null = null;
  private recentFixes: LocationFix[] = [];
  private movingUntilMs = -Infinity;
  private readonly reportedAtMs = { impact: -Infinity, hardBraking: -Infinity };
  private unsubscribeAccelerometer: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly onIncident: (kind: IncidentKind) => void,
  ) {}

  /** The accelerometer runs only while `isRecording` is true and the setting is not Off. */
  setRecording(isRecording: boolean): void {
    if (isRecording && this.getVehicle()) {
      this.unsubscribeAccelerometer ??= this.dependencies.accelerometer.subscribe((sample) =>
        this.handleAcceleration(sample),
      );
      return;
    }
    this.unsubscribeAccelerometer?.();
    this.unsubscribeAccelerometer = null;
    this.motion = null;
  }

  handleFix(fix: LocationFix): void {
    const nowMs = this.dependencies.clock.getMonotonicMs();
    this.movingUntilMs = updateMovingUntilMs(this.movingUntilMs, fix, nowMs);
    this.recentFixes = [...this.recentFixes.slice(-2), fix];
    const vehicle = this.getVehicle();
    if (vehicle && detectHardBraking(this.recentFixes, vehicle)) this.reportIncident('hardBraking');
  }

  private handleAcceleration(sample: Acceleration): void {
    this.motion = updateMotionState(this.motion, sample);
    const vehicle = this.getVehicle();
    const isMoving = this.dependencies.clock.getMonotonicMs() < this.movingUntilMs;
    if (vehicle && isMoving && detectImpact(this.motion, vehicle)) this.reportIncident('impact');
  }

  private getVehicle(): Vehicle | null {
    const { impactSensitivity } = this.dependencies.settings.store.getState();
    return impactSensitivity === 'off' ? null : impactSensitivity;
  }

  private reportIncident(kind: IncidentKind): void {
    const nowMs = this.dependencies.clock.getMonotonicMs();
    if (nowMs - this.reportedAtMs[kind] < REPEAT_INTERVAL_MS) return;
    this.reportedAtMs[kind] = nowMs;
    this.onIncident(kind);
  }
}

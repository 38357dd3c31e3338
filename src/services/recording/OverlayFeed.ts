import type { Adapters } from '../../types/adapters';
import type { LocationFix } from '../../types/geo';
import type { OverlayFields } from '../../types/recording';
import type { SpeedUnits } from '../../types/settings';
import { attemptOperation } from '../../utils/attemptOperation';
import { buildOverlayCues, getOverlayFields, type OverlayInput } from '../../utils/overlay';

type Dependencies = Pick<Adapters, 'clock' | 'recorder' | 'reportError'>;

/** Supplies the recorder and the Drive screen with the same overlay text. */
export class OverlayFeed {
  private fix: LocationFix | null = null;
  /** Monotonic, so that setting the clock back cannot make an old fix look fresh. */
  private measuredMs = 0;

  constructor(private readonly dependencies: Dependencies) {}

  setFix(fix: LocationFix | null): void {
    const { clock } = this.dependencies;
    const ageMs = fix ? Math.max(0, clock.getWallTimeMs() - fix.timestampMs) : 0;
    this.fix = fix;
    this.measuredMs = clock.getMonotonicMs() - ageMs;
  }

  getFields(units: SpeedUnits): OverlayFields {
    return getOverlayFields(this.getInput(units), this.dependencies.clock.getWallTimeMs());
  }

  sendCues(units: SpeedUnits): void {
    const { clock, recorder, reportError } = this.dependencies;
    const cues = buildOverlayCues(this.getInput(units), clock.getWallTimeMs());
    attemptOperation(() => recorder.setOverlayCues(cues), reportError);
  }

  private getInput(units: SpeedUnits): OverlayInput {
    const { clock } = this.dependencies;
    const timestampMs = clock.getWallTimeMs() - (clock.getMonotonicMs() - this.measuredMs);
    const fix = this.fix && { ...this.fix, timestampMs };
    return { fix, units, utcOffsetMin: clock.getUtcOffsetMin() };
  }
}

import type { LocationFix } from '../../src/types/geo';
import type { LocationSource, TrackingMode } from '../../src/types/location';
import { Emitter } from '../../src/utils/emitter';

export class FakeLocationSource extends Emitter<LocationFix> implements LocationSource {
  trackingMode: TrackingMode = 'off';

  async setTrackingMode(mode: TrackingMode): Promise<void> {
    this.trackingMode = mode;
  }
}

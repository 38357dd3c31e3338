import type { Adapters } from '../../types/adapters';
import type { PermissionService } from '../../types/permissions';
import type { RecorderCapabilities } from '../../types/recorder';
import type { Camera, SettingsService } from '../../types/settings';
import { type ClipFormat, selectClipFormat } from './clipFormat';
import { type Throttle, UNTHROTTLED, updateThermalState } from './thermalRules';

interface Dependencies extends Pick<Adapters, 'clock' | 'device'> {
  permissions: PermissionService;
  settings: SettingsService;
}

/** Everything that decides the format of the next clip. */
export class CaptureConditions {
  capabilities: RecorderCapabilities = {};
  /** Choices made on the Drive screen. They last for one trip, or until their setting changes. */
  overrides: { camera?: Camera; isAudioOn?: boolean } = {};
  private throttleState = UNTHROTTLED;
  private orientationSinceMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {
    const { clock, device, settings } = dependencies;
    device.subscribe((state, previous) => {
      this.getThrottle();
      if (state.orientation !== previous.orientation) {
        this.orientationSinceMs = clock.getMonotonicMs();
      }
    });
    settings.store.subscribe((state, previous) => {
      if (state.defaultCamera !== previous.defaultCamera) this.overrides.camera = undefined;
      if (state.audioOn !== previous.audioOn) this.overrides.isAudioOn = undefined;
    });
  }

  getThrottle(): Throttle {
    const { clock, device } = this.dependencies;
    const { thermalState } = device.getState();
    this.throttleState = updateThermalState(
      this.throttleState,
      thermalState,
      clock.getMonotonicMs(),
    );
    return this.throttleState.throttle;
  }

  getOrientationHeldMs(): number {
    return this.dependencies.clock.getMonotonicMs() - this.orientationSinceMs;
  }

  /** Null when the phone reports no camera. */
  selectFormat(): ClipFormat | null {
    const { device, permissions } = this.dependencies;
    const settings = this.dependencies.settings.store.getState();
    const isMicrophoneGranted = permissions.store.getState().microphone === 'granted';
    return selectClipFormat({
      settings,
      capabilities: this.capabilities,
      camera: this.overrides.camera ?? settings.defaultCamera,
      throttle: this.getThrottle(),
      orientation: device.getState().orientation,
      isAudioEnabled: isMicrophoneGranted && (this.overrides.isAudioOn ?? settings.audioOn),
    });
  }
}

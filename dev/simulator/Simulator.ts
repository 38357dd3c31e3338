import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../src/types/geo';
import type { Services } from '../../src/types/services';
import { BYTES_PER_GB } from '../../src/utils/units';
import type { PreviewAdapters } from '../fakes/createPreviewAdapters';
import type { PreviewManifest } from '../previewManifest';
import * as sampleData from './sampleData';
import type { SimulatedCar } from './SimulatedCar';
import type { SimulatorStore } from './simulatorStore';

const MAX_CLIP_LENGTH_S = 300;
const IMPACT_SAMPLES_G = [
  ...Array<number>(100).fill(0),
  6,
  8,
  7,
  6,
  5,
  ...Array<number>(20).fill(0),
];

/** Resolves in a new task, without the delay that browsers add to nested timers. */
function yieldToBrowser(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Acts on the world around the app. The controls and the browser tests both use it. */
export class Simulator {
  readonly isFastForwarding = createStore(() => false);
  private isCameraAvailable = true;

  constructor(
    readonly adapters: PreviewAdapters,
    readonly services: Services,
    readonly store: SimulatorStore,
    readonly car: SimulatedCar,
    readonly manifest: PreviewManifest,
  ) {
    this.applyState();
    store.subscribe((state, previous) => {
      this.applyState();
      if (state.permissions !== previous.permissions)
        void services.permissions.refreshPermissions();
    });
    adapters.device.subscribe(() => this.applyState());
    window.addEventListener('resize', () => this.applyOrientation());
    window.addEventListener('pagehide', () => store.setState({ lastPosition: car.position }));
    this.applyOrientation();
  }

  /** Skips up to `durationS`, second by second, and stops early once `isDone` is true. */
  async fastForward(durationS: number, isDone: () => boolean = () => false): Promise<void> {
    this.isFastForwarding.setState(true);
    for (let second = 0; second < durationS && !isDone(); second += 1) {
      this.adapters.clock.skipTime(1000);
      await yieldToBrowser();
      await this.adapters.recorder.captureFrame();
    }
    this.isFastForwarding.setState(false);
  }

  finishClip(): Promise<void> {
    const getLiveClipId = (): string | null => this.services.recording.store.getState().liveClipId;
    const clipId = getLiveClipId();
    return this.fastForward(MAX_CLIP_LENGTH_S, () => !clipId || getLiveClipId() !== clipId);
  }

  moveCar(position: LatLon): void {
    this.car.position = position;
    this.adapters.locationSource.emit(this.car.getFix(this.adapters.clock.getWallTimeMs()));
  }

  simulateImpact(): void {
    for (const forwardG of IMPACT_SAMPLES_G) {
      this.adapters.clock.skipTime(20);
      this.adapters.accelerometer.emit({ x: 0, y: -1, z: forwardG });
    }
  }

  loadSampleRoutes(): Promise<void> {
    return sampleData.importSampleRoutes(this);
  }

  loadSampleTrips(): Promise<void> {
    return sampleData.recordSampleTrips(this);
  }

  /** Adds old clips until `freeGB` of the storage limit is left. */
  fillStorage(options: { isLocked: boolean; freeGB?: number }): Promise<void> {
    return sampleData.fillStorage(this, options);
  }

  /** Kills the app and starts it again with its stored data. */
  async restartApp(): Promise<void> {
    await this.adapters.recorder.savePartialVideo();
    await this.adapters.closeDatabase();
    window.top?.location.assign('/');
  }

  async resetPhone(): Promise<void> {
    await this.adapters.deleteDatabase();
    await this.adapters.files.deleteAllFiles();
    window.addEventListener('pagehide', () => localStorage.clear());
    window.top?.location.assign('/');
  }

  private applyOrientation(): void {
    const isLandscape = window.innerWidth > window.innerHeight;
    this.adapters.device.setState({ orientation: isLandscape ? 'landscapeLeft' : 'portrait' });
  }

  private applyState(): void {
    const { device, files, recorder } = this.adapters;
    const { capacityGB, isCameraTaken, platform } = this.store.getState();
    const isSuspended = platform === 'ios' && !device.getState().isForeground;
    files.capacityBytes = capacityGB * BYTES_PER_GB;
    recorder.isStartAllowed = !isSuspended;

    const isCameraAvailable = !isSuspended && !isCameraTaken;
    if (isCameraAvailable === this.isCameraAvailable) return;
    this.isCameraAvailable = isCameraAvailable;
    if (isCameraAvailable) recorder.restoreCamera();
    else recorder.interruptCapture(isSuspended ? 'background' : 'cameraInUse');
  }
}

declare global {
  interface Window {
    /** Set in the phone's page once the app has started. */
    simulator: Simulator;
  }
}

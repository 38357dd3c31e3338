import type { RecordingService, StartOptions, StartRefusal } from '../../types/recording';
import { attemptOperation } from '../../utils/attemptOperation';
import { reconcileFootage } from '../storage/reconcileFootage';
import { listResolutions } from './clipFormat';
import { RECORDER_TIMEOUT_MS } from './ClipWriter';
import { findStartRefusal } from './findStartRefusal';
import { createRecordingContext, type RecordingDependencies } from './recordingContext';
import { RecordingController } from './RecordingController';

export function createRecordingService(dependencies: RecordingDependencies): RecordingService {
  const context = createRecordingContext(dependencies);
  const { alerts, clipStorage, conditions, finalizer, locker, store, timers, writer } = context;
  const { device, permissions, recorder, reportError } = dependencies;
  const controller = new RecordingController(context);
  let isReconciled = false;

  async function readCapabilities(): Promise<void> {
    const reading = recorder.getCapabilities();
    const capabilities = await timers
      .applyTimeout('getCapabilities', reading, RECORDER_TIMEOUT_MS)
      .catch(reportError);
    if (capabilities) conditions.capabilities = capabilities;
  }

  /** Probing continues in the background, so that one damaged file cannot hold up the launch. */
  function recoverClips(): void {
    isReconciled = attemptOperation(() => {
      reconcileFootage(context);
      const clipIds = clipStorage.clips.listUnfinalizedClips().map((clip) => clip.id);
      finalizer
        .finalizeRecoveredClips(clipIds)
        .then(() => locker.restoreWindow())
        .catch(reportError);
    }, reportError);
  }

  async function startTrip(options: StartOptions): Promise<StartRefusal | null> {
    if (controller.trip) {
      controller.trip.interruptions.requestRetry();
      return null;
    }
    // A trip that is still open in the database could not be stored when it stopped.
    if (!isReconciled || clipStorage.trips.listOpenTrips().length > 0) recoverClips();
    if (!conditions.selectFormat()) await readCapabilities();
    return findStartRefusal(context, options) ?? controller.startTrip(options);
  }

  async function switchCamera(): Promise<void> {
    const { trip } = controller;
    const previousCamera = store.getState().camera;
    const camera = previousCamera === 'rear' ? 'front' : 'rear';
    if (listResolutions(conditions.capabilities, camera).length === 0) {
      return alerts.showNotice('cameraUnavailable');
    }
    conditions.overrides.camera = camera;
    if (trip?.status !== 'recording' || (await trip.startNextClip())) return;
    conditions.overrides.camera = previousCamera;
    alerts.showNotice('cameraUnavailable');
    trip.interruptions.requestRetry();
  }

  async function applyAudioChoice(isOn: boolean): Promise<void> {
    const { trip } = controller;
    conditions.overrides.isAudioOn = isOn;
    if (trip?.status !== 'recording' || !trip.clip) return;
    if (!trip.clip.format.isAudioEnabled) {
      // An audio track cannot be added to an open file.
      if (isOn) await trip.startNextClip();
      return;
    }
    await writer.setAudioMuted(trip.clip, !isOn).catch(async (error: unknown) => {
      reportError(error);
      await trip.startNextClip();
    });
  }

  return {
    store,
    async recoverFootage() {
      clipStorage.clips.recalculateTotals();
      await controller.runCommand(() => {
        if (!controller.trip) recoverClips();
        return readCapabilities();
      });
    },
    async startRecording(options = {}) {
      // A start from the car display cannot show a prompt on a phone that is not visible.
      if (permissions.store.getState().camera !== 'granted' && device.getState().isForeground) {
        await permissions.requestPermission('camera');
      }
      const refusal = await controller.runCommand(() => startTrip(options));
      return refusal === undefined ? { reason: 'recorderFailed' } : refusal;
    },
    stopRecording: () => controller.stopTrip(),
    async switchCamera() {
      await controller.runCommand(switchCamera);
    },
    async setAudioOn(isOn) {
      const needsPermission = isOn && permissions.store.getState().microphone !== 'granted';
      if (needsPermission && (await permissions.requestPermission('microphone')) !== 'granted') {
        return alerts.showNotice('microphoneDenied');
      }
      await controller.runCommand(() => applyAudioChoice(isOn));
    },
    async lockRecentFootage() {
      controller.lockRecentFootage();
    },
    async setTripLabel(label) {
      await controller.runCommand(() => controller.trip?.log.logChanges(label));
    },
    dismissNotice: () => store.setState({ notice: null }),
  };
}

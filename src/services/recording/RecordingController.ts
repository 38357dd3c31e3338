import type { LocationFix } from '../../types/geo';
import type { RecorderEvent } from '../../types/recorder';
import type { RecordingState, StartOptions, StartRefusal } from '../../types/recording';
import type { ClipEvent } from './ClipWriter';
import type { RecordingContext } from './recordingContext';
import { NO_TRIP_STATE } from './recordingState';
import { TripRecorder } from './TripRecorder';

/**
 * Routes events to the open trip and publishes its state. A handler only records what happened and
 * requests `applyRules`, which runs on the command queue.
 */
export class RecordingController {
  trip: TripRecorder | null = null;
  private lastCommand: Promise<unknown> = Promise.resolve();
  private isRuleCheckQueued = false;

  constructor(private readonly context: RecordingContext) {
    const { clipStorage, device, location, overlay, recorder, settings } = context;
    overlay.setFix(location.store.getState().fix);
    recorder.subscribe((event) => this.handleRecorderEvent(event));
    location.store.subscribe(({ fix }) => this.handleFix(fix));
    device.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) this.trip?.interruptions.requestRetry();
      this.handleChange();
    });
    settings.store.subscribe(() => this.handleChange());
    clipStorage.transactions.subscribe(() => this.handleChange());
  }

  /**
   * Runs `command` after the earlier ones, then publishes the state. Never rejects: a failed command
   * is reported and resolves undefined.
   */
  runCommand<Result>(command: () => Promise<Result> | Result): Promise<Result | undefined> {
    const result = this.lastCommand
      .then(async () => {
        try {
          return await command();
        } finally {
          this.releaseEndedTrip();
          this.publishState();
        }
      })
      .catch((error: unknown) => {
        this.context.reportError(error);
        return undefined;
      });
    this.lastCommand = result;
    return result;
  }

  /** Must run inside `runCommand`, with no trip open. */
  async startTrip({ label }: StartOptions): Promise<StartRefusal | null> {
    this.trip = new TripRecorder(this.context, () => this.handleChange());
    this.context.store.setState({ notice: null, lastStop: null });
    this.publishState();
    return (await this.trip.startTrip(label)) ? null : { reason: 'recorderFailed' };
  }

  async stopTrip(): Promise<void> {
    await this.runCommand(() => this.trip?.stopTrip('user'));
  }

  lockRecentFootage(): void {
    this.context.alerts.showNotice(this.context.locker.lockManually());
  }

  private handleRecorderEvent(event: RecorderEvent): void {
    const trip = this.trip?.stopReason ? null : this.trip;
    if (event.type === 'recordingInterrupted') trip?.interruptions.reportInterruption(event.reason);
    else if (event.type === 'cameraAvailable') trip?.interruptions.requestRetry();
    else if (event.type !== 'notificationAction') this.handleClipEvent(event, trip);
    else if (event.action === 'lock') this.lockRecentFootage();
    else void this.stopTrip();
    this.context.timers.runDueTimers();
  }

  private handleClipEvent(event: ClipEvent, trip: TripRecorder | null): void {
    const { overlay, recorder, reportError, writer } = this.context;
    const clip = writer.getTrackedClip(event.clipId);
    const previousFrameCount = clip?.frameCount ?? 0;
    if (clip) writer.applyClipEvent(clip, event);

    if (event.type === 'recordingProgress' && !writer.liveClip) {
      // A stop has failed, or a start has succeeded after its timeout.
      recorder.stopRecording().catch(reportError);
    }
    if (!trip || !clip) return;
    if (event.type !== 'recordingProgress') {
      if (clip === writer.liveClip) trip.interruptions.reportInterruption(null);
      return;
    }
    // At a boundary, frames go to the previous clip until the live one has started.
    if (clip !== writer.liveClip && clip !== trip.clip) return;

    if (clip.frameCount > previousFrameCount) {
      trip.interruptions.reportFrames(clip.durationS);
      trip.log.logFrames(clip);
    }
    overlay.sendCues(clip.format.units);
    this.handleChange();
  }

  private handleFix(fix: LocationFix | null): void {
    const { overlay, timers } = this.context;
    const { trip } = this;
    overlay.setFix(fix);
    if (fix && trip?.clip && trip.status === 'recording') {
      overlay.sendCues(trip.clip.format.units);
      trip.log.logFix(trip.clip, fix);
      trip.incidents.handleFix(fix);
      this.publishState();
    }
    timers.runDueTimers();
  }

  private handleChange(): void {
    this.publishState();
    if (!this.trip || this.isRuleCheckQueued) return;
    this.isRuleCheckQueued = true;
    void this.runCommand(() => {
      this.isRuleCheckQueued = false;
      return this.trip?.applyRules();
    });
  }

  private releaseEndedTrip(): void {
    const { trip } = this;
    if (trip?.status !== 'idle' || !trip.stopReason) return;
    this.trip = null;
    trip.incidents.setRecording(false);
    this.context.conditions.overrides = {};
    const lastStop = trip.clip && { tripId: trip.id, reason: trip.stopReason };
    this.context.store.setState({ ...NO_TRIP_STATE, lastStop });
  }

  private publishState(): void {
    const { conditions, store } = this.context;
    const { trip } = this;
    // An ended trip is published once, together with `lastStop`.
    if (trip?.status === 'idle') return;
    trip?.incidents.setRecording(trip.status === 'recording');
    store.setState({
      capabilities: conditions.capabilities,
      throttle: conditions.getThrottle(),
      ...this.describeFormat(),
      ...(trip && this.describeTrip(trip)),
    });
  }

  /** The live clip's format or, without one, that of the next clip. */
  private describeFormat(): Partial<RecordingState> {
    const clip = this.trip?.status === 'recording' ? this.trip.clip : null;
    const format = clip?.format ?? this.context.conditions.selectFormat();
    if (!format) return {};
    return {
      camera: format.camera,
      resolution: format.resolution,
      fps: clip?.fps ?? format.initialFps,
      isAudioOn: clip?.isAudioActive ?? format.isAudioEnabled,
    };
  }

  private describeTrip(trip: TripRecorder): Partial<RecordingState> {
    const { clipStorage, overlay, storageStop } = this.context;
    const { status } = trip;
    const clip = status === 'recording' ? trip.clip : null;
    return {
      status,
      tripId: trip.id,
      liveClipId: clip?.id ?? null,
      recordedS: trip.log.recordedS,
      isLiveClipLocked: clip !== null && clipStorage.isLiveClipLocked,
      overlay: clip && overlay.getFields(clip.format.units),
      interruptionReason: (status === 'interrupted' && trip.interruptions.current?.reason) || null,
      isStorageStopPending: trip.clip !== null && storageStop.isPending,
    };
  }
}

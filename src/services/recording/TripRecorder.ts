import type { StopReason } from '../../types/footage';
import type { RecordingStatus, TripLabel } from '../../types/recording';
import { IncidentMonitor } from './IncidentMonitor';
import { type Interruption, InterruptionTracker } from './InterruptionTracker';
import { LiveClip } from './LiveClip';
import type { RecordingContext } from './recordingContext';
import { selectRecordingAction } from './selectRecordingAction';
import { TripLog } from './TripLog';

const LOW_BATTERY_LEVEL = 0.05;

/** Records one trip. Its async methods run on the command queue, so never at the same time. */
export class TripRecorder {
  readonly id: string;
  readonly log: TripLog;
  readonly incidents: IncidentMonitor;
  readonly interruptions: InterruptionTracker;
  /** The newest clip that has started. During an interruption it is already closed. */
  clip: LiveClip | null = null;
  stopReason: StopReason | null = null;
  private hasEnded = false;
  private hasWarnedOfBattery = false;

  /** `onChange` is called when the status changes or `applyRules` has work to do. */
  constructor(
    private readonly context: RecordingContext,
    private readonly onChange: () => void,
  ) {
    this.id = context.createId();
    this.log = new TripLog(context, this.id);
    this.interruptions = new InterruptionTracker(context, onChange);
    this.incidents = new IncidentMonitor(context, (kind) => {
      if (this.clip) context.alerts.showNotice(context.locker.markIncident(kind, this.clip));
    });
  }

  get status(): RecordingStatus {
    if (this.hasEnded) return 'idle';
    if (this.stopReason) return 'stopping';
    if (!this.clip) return 'starting';
    return this.interruptions.current ? 'interrupted' : 'recording';
  }

  /** Resolves false, with the trip ended, when its first clip does not start. */
  async startTrip(label: TripLabel | undefined): Promise<boolean> {
    const { clipStorage, clock, location, reportError, storageStop } = this.context;
    const startedAt = new Date(clock.getWallTimeMs()).toISOString();
    try {
      clipStorage.trips.insertTrip({ id: this.id, startedAt, state: 'recording', ...label });
      storageStop.cancelStop();
      const clip = await this.openClip();
      // The first frames show this fix, so the player needs it too.
      const { fix } = location.store.getState();
      if (fix) this.log.logFix(clip, fix);
      return true;
    } catch (error) {
      reportError(error);
      await this.stopTrip('interrupted');
      return false;
    }
  }

  /** Applies the recording rules to the current conditions. */
  async applyRules(): Promise<void> {
    const { clipStorage, clock, conditions, device, locker, storageStop, writer } = this.context;
    const { clip } = this;
    if (!clip) return;
    const interruption = this.interruptions.current;
    if (!interruption || storageStop.isPending) storageStop.checkClip(clip);
    if (interruption) return this.handleInterruption(interruption);
    clipStorage.pruneClips();
    const action = selectRecordingAction({
      clip,
      isDeviceFull: clipStorage.isDeviceFull(),
      isStorageFull: storageStop.isPending,
      isLockWindowOpen: locker.isWindowOpen(),
      throttle: conditions.getThrottle(),
      orientation: device.getState().orientation,
      orientationHeldMs: conditions.getOrientationHeldMs(),
      wallClockOffsetMs: clock.getWallTimeMs() - clock.getMonotonicMs(),
      utcOffsetMin: clock.getUtcOffsetMin(),
    });
    if (action.type === 'stop') return this.stopTrip(action.reason);
    if (action.type === 'setFrameRate') return writer.setFrameRate(clip, action.fps);
    if (action.type === 'startNextClip') await this.startNextClip();
    else await this.checkBattery(clip);
  }

  /** Resolves whether the next clip has started. A recorder failure becomes an interruption. */
  async startNextClip(): Promise<boolean> {
    try {
      await this.openClip();
      return true;
    } catch (error) {
      // A retry is expected to fail during an interruption, whose cause has been reported.
      if (!this.interruptions.current) this.context.reportError(error);
      // When only the database failed, the current clip runs on until a later attempt succeeds.
      const isStillRecording = this.context.writer.liveClip === this.clip;
      if (!isStillRecording) this.interruptions.reportInterruption(null);
      return false;
    }
  }

  async stopTrip(reason: StopReason): Promise<void> {
    const { alerts, clipStorage, clock, writer } = this.context;
    const endMs = clock.getMonotonicMs();
    const isInterrupted = this.interruptions.current !== null && reason !== 'deviceFull';
    this.stopReason = reason;
    this.interruptions.cancelTimers();
    this.onChange();
    await writer.stopCapture();
    this.log.logEnd(endMs, {
      state: isInterrupted ? 'interrupted' : 'finished',
      stopReason: reason,
    });
    this.hasEnded = true;
    if (this.clip) clipStorage.pruneClips();
    if (reason === 'storageFull' || reason === 'deviceFull') alerts.showNotice(reason);
  }

  private async handleInterruption(interruption: Interruption): Promise<void> {
    const { clipStorage, recorder, writer } = this.context;
    if (interruption.reason === 'lowDiskSpace' || clipStorage.isDeviceFull()) {
      return this.stopTrip('deviceFull');
    }
    if (writer.liveClip) {
      this.log.logInterruption();
      await writer.stopCapture();
      this.interruptions.scheduleRetry();
    }
    if (interruption !== this.interruptions.current || !interruption.isRetryDue) return;
    interruption.isRetryDue = false;
    if (!recorder.canStartRecording() || !(await this.startNextClip())) {
      // A failed start leaves a live row, which the next `applyRules` closes before its retry.
      if (!writer.liveClip) this.interruptions.scheduleRetry();
      return;
    }
    this.log.logChanges({ state: 'recording' });
    this.interruptions.resolveInterruption(interruption);
  }

  /** A closed file survives a dead battery whole. */
  private async checkBattery(clip: LiveClip): Promise<void> {
    const { batteryLevel, isCharging } = this.context.device.getState();
    // Phones report 5% as a float slightly above or below 0.05.
    const isLow = batteryLevel !== null && Number(batteryLevel.toFixed(2)) <= LOW_BATTERY_LEVEL;
    if (!isLow || isCharging || this.hasWarnedOfBattery) return;
    this.hasWarnedOfBattery = true;
    if (clip.durationS > 0) await this.startNextClip();
    this.context.alerts.showNotice('batteryLow');
  }

  private async openClip(): Promise<LiveClip> {
    const { conditions, createId, overlay, storageStop, writer } = this.context;
    const format = conditions.selectFormat();
    if (!format) throw new Error('The recorder reports no camera');
    // A camera switch or rotation neither hastens nor postpones a stop for full storage.
    const plannedDurationS =
      this.clip && storageStop.isPending
        ? this.clip.plannedDurationS - this.clip.durationS
        : format.lengthS;
    const clip = new LiveClip({ id: createId(), tripId: this.id, format, plannedDurationS });
    overlay.sendCues(format.units);
    await writer.startClip(clip);
    this.clip = clip;
    this.interruptions.reportClipStart();
    storageStop.checkClip(clip);
    return clip;
  }
}

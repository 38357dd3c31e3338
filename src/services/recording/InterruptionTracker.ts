import type { InterruptionReason } from '../../types/recorder';
import type { Unsubscribe } from '../../types/store';
import type { DriveTimers } from './DriveTimers';
import type { RecordingAlerts } from './RecordingAlerts';

const STALL_TIMEOUT_MS = 5000;
/** How long the reason may follow the event that closed the file. */
const REASON_TIMEOUT_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15_000;
/** A resumed clip of this length counts as recovered, so that a failing camera is announced once. */
const STABLE_DURATION_S = 3;

export interface Interruption {
  reason: InterruptionReason;
  /** Only the frame count shows it: the recorder has reported no failure. */
  isStall: boolean;
  isRetryDue: boolean;
}

interface Dependencies {
  alerts: RecordingAlerts;
  timers: DriveTimers;
}

/** Knows whether frames are being written, and when to try the camera again if they are not. */
export class InterruptionTracker {
  /** Each report replaces the object, so that a resume can tell whether another has arrived. */
  current: Interruption | null = null;
  private isAnnounced = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private cancelWatchdog: Unsubscribe | null = null;
  private cancelAnnouncement: Unsubscribe | null = null;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly onChange: () => void,
  ) {}

  /** The first frame of a clip ends the stall that its slow start has caused. */
  reportClipStart(): void {
    if (this.current?.isStall) this.current = null;
    this.reportFrames(0);
  }

  /** Called whenever the frame count of the live clip grows. */
  reportFrames(clipDurationS: number): void {
    if (this.current) return;
    this.cancelTimers();
    this.cancelWatchdog = this.dependencies.timers.startWatchdog(
      () => this.reportInterruption('unknown', { isStall: true }),
      STALL_TIMEOUT_MS,
    );
    if (clipDurationS < STABLE_DURATION_S) return;
    if (this.isAnnounced) this.dependencies.alerts.announceResumption();
    this.isAnnounced = false;
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  /** `reason` is null when the recorder may still send one. */
  reportInterruption(reason: InterruptionReason | null, { isStall = false } = {}): void {
    const earlierReason = this.current?.reason ?? 'unknown';
    const isSpecific = reason !== null && reason !== 'unknown';
    this.current = { reason: isSpecific ? reason : earlierReason, isStall, isRetryDue: false };
    this.cancelWatchdog?.();
    this.cancelAnnouncement?.();
    if (reason) this.announceInterruption();
    else {
      this.cancelAnnouncement = this.dependencies.timers.startTimer(
        () => this.announceInterruption(),
        REASON_TIMEOUT_MS,
      );
    }
    this.onChange();
  }

  /** Not every failure is followed by `cameraAvailable`, so retries also run with a backoff. */
  scheduleRetry(): void {
    this.cancelRetry?.();
    this.cancelRetry = this.dependencies.timers.startTimer(
      () => this.requestRetry(),
      this.retryDelayMs,
    );
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  requestRetry(): void {
    if (!this.current) return;
    this.current.isRetryDue = true;
    this.onChange();
  }

  /** Ends `interruption`, unless a newer one was reported while the clip was starting. */
  resolveInterruption(interruption: Interruption): void {
    if (this.current !== interruption) return;
    this.current = null;
    this.reportFrames(0);
  }

  cancelTimers(): void {
    this.cancelWatchdog?.();
    this.cancelAnnouncement?.();
    this.cancelRetry?.();
  }

  private announceInterruption(): void {
    // A full device ends the trip, with a message of its own.
    if (!this.current || this.current.reason === 'lowDiskSpace' || this.isAnnounced) return;
    this.isAnnounced = true;
    this.dependencies.alerts.announceInterruption(this.current.reason);
  }
}

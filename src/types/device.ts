import type { DeviceOrientation } from './recorder';
import type { SpeedUnits } from './settings';
import type { Unsubscribe } from './store';

export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export interface DeviceState {
  thermalState: ThermalState;
  orientation: DeviceOrientation;
  isOnline: boolean;
  /** Whether the phone screen of the app is visible. */
  isForeground: boolean;
  /** From 0 to 1, or null when unknown. */
  batteryLevel: number | null;
  isCharging: boolean;
}

export interface Clock {
  /** For durations. Unaffected by changes of the phone's date and time. */
  getMonotonicMs(): number;
  /** For display and storage. */
  getWallTimeMs(): number;
  /** Minutes ahead of UTC. */
  getUtcOffsetMin(): number;
  /** Timers can stop in the background, so no rule of a drive may depend on one alone. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47. */
  languageTag: string;
  uses24HourClock: boolean;
  speedUnits: SpeedUnits;
}

/** In g, gravity included. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface Accelerometer {
  /** Samples at about 50 Hz while a listener is subscribed. */
  subscribe(listener: (sample: Acceleration) => void): Unsubscribe;
}

export interface Speaker {
  /** Lowers other audio. Resolves when the utterance ends, is stopped or fails. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): void;
}

export interface Notifier {
  showNotification(content: { title: string; body: string }): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'warning'): void;
}

export interface ScreenLock {
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

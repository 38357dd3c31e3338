import type { ReadableStore } from './store';

export const STORAGE_LIMITS_GB = [5, 10, 20, 40, 60] as const;
/** In ascending order. */
export const RESOLUTIONS = ['720p', '1080p', '4K'] as const;
export const FRAME_RATES = [30, 60] as const;
export const CLIP_LENGTHS_MIN = [1, 3, 5] as const;
export const SPEED_UNITS = ['kmh', 'mph'] as const;
export const CAMERAS = ['rear', 'front'] as const;
export const IMPACT_SENSITIVITIES = ['off', 'car', 'motorcycle'] as const;
export const THEME_MODES = ['system', 'dark', 'light'] as const;

export type StorageLimitGB = (typeof STORAGE_LIMITS_GB)[number];
export type Resolution = (typeof RESOLUTIONS)[number];
export type SpeedUnits = (typeof SPEED_UNITS)[number];
export type Camera = (typeof CAMERAS)[number];
export type ImpactSensitivity = (typeof IMPACT_SENSITIVITIES)[number];
export type ThemeMode = (typeof THEME_MODES)[number];

export interface Settings {
  storageLimitGB: StorageLimitGB;
  /** False after the stored settings were unreadable or lost. Nothing is pruned until it is true again. */
  isLimitConfirmed: boolean;
  resolution: Resolution;
  fps: (typeof FRAME_RATES)[number];
  clipLengthMin: (typeof CLIP_LENGTHS_MIN)[number];
  units: SpeedUnits;
  overlayOn: boolean;
  defaultCamera: Camera;
  audioOn: boolean;
  voiceOn: boolean;
  impactSensitivity: ImpactSensitivity;
  theme: ThemeMode;
  hasCompletedOnboarding: boolean;
}

export interface SettingsState extends Settings {
  /** The last change is in effect but could not be written to storage. */
  hasSaveFailed: boolean;
}

export interface SettingsService {
  store: ReadableStore<SettingsState>;
  /** Reads the stored settings. `defaults` holds the values that depend on the phone. */
  loadSettings(defaults: Partial<Settings>): Promise<void>;
  /** Applies `changes` at once, then stores them. Setting `storageLimitGB` confirms the limit. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

import { z } from 'zod/v3';

import {
  CAMERAS,
  CLIP_LENGTHS_MIN,
  FRAME_RATES,
  IMPACT_SENSITIVITIES,
  RESOLUTIONS,
  type Settings,
  SPEED_UNITS,
  STORAGE_LIMITS_GB,
  THEME_MODES,
} from '../../types/settings';

const SETTINGS_VERSION = 1;

export const DEFAULT_SETTINGS: Settings = {
  storageLimitGB: 20,
  isLimitConfirmed: true,
  resolution: '4K',
  fps: 30,
  clipLengthMin: 3,
  units: 'kmh',
  overlayOn: true,
  defaultCamera: 'rear',
  audioOn: false,
  voiceOn: true,
  impactSensitivity: 'car',
  theme: 'system',
  hasCompletedOnboarding: false,
};

function createNumberEnum<Value extends number>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((value) => values.includes(value));
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ version: SETTINGS_VERSION, ...settings });
}

/**
 * Replaces each invalid field with its default and keeps the rest. An invalid limit is also marked
 * unconfirmed, since the default could be lower than the user's. Throws unless it is a JSON object.
 */
export function parseSettings(storedValue: string, defaults: Settings): Settings {
  const schema = z.object({
    storageLimitGB: createNumberEnum(STORAGE_LIMITS_GB).nullable().catch(null),
    isLimitConfirmed: z.boolean().catch(false),
    resolution: z.enum(RESOLUTIONS).catch(defaults.resolution),
    fps: createNumberEnum(FRAME_RATES).catch(defaults.fps),
    clipLengthMin: createNumberEnum(CLIP_LENGTHS_MIN).catch(defaults.clipLengthMin),
    units: z.enum(SPEED_UNITS).catch(defaults.units),
    overlayOn: z.boolean().catch(defaults.overlayOn),
    defaultCamera: z.enum(CAMERAS).catch(defaults.defaultCamera),
    audioOn: z.boolean().catch(defaults.audioOn),
    voiceOn: z.boolean().catch(defaults.voiceOn),
    impactSensitivity: z.enum(IMPACT_SENSITIVITIES).catch(defaults.impactSensitivity),
    theme: z.enum(THEME_MODES).catch(defaults.theme),
    hasCompletedOnboarding: z.boolean().catch(defaults.hasCompletedOnboarding),
  });
  const { storageLimitGB, ...settings } = schema.parse(JSON.parse(storedValue));
  if (storageLimitGB !== null) return { ...settings, storageLimitGB };
  return { ...settings, storageLimitGB: defaults.storageLimitGB, isLimitConfirmed: false };
}

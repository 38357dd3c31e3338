import * as z from 'zod/mini';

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

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ version: SETTINGS_VERSION, ...settings });
}

/**
 * Replaces each invalid field with its default and keeps the rest. An invalid limit is also marked
 * unconfirmed, since the default could be lower than the user's. Throws unless it is a JSON object.
 */
export function parseSettings(storedValue: string, defaults: Settings): Settings {
  const schema = z.object({
    storageLimitGB: z.catch(z.nullable(z.literal(STORAGE_LIMITS_GB)), null),
    isLimitConfirmed: z.catch(z.boolean(), false),
    resolution: z.catch(z.enum(RESOLUTIONS), defaults.resolution),
    fps: z.catch(z.literal(FRAME_RATES), defaults.fps),
    clipLengthMin: z.catch(z.literal(CLIP_LENGTHS_MIN), defaults.clipLengthMin),
    units: z.catch(z.enum(SPEED_UNITS), defaults.units),
    overlayOn: z.catch(z.boolean(), defaults.overlayOn),
    defaultCamera: z.catch(z.enum(CAMERAS), defaults.defaultCamera),
    audioOn: z.catch(z.boolean(), defaults.audioOn),
    voiceOn: z.catch(z.boolean(), defaults.voiceOn),
    impactSensitivity: z.catch(z.enum(IMPACT_SENSITIVITIES), defaults.impactSensitivity),
    theme: z.catch(z.enum(THEME_MODES), defaults.theme),
    hasCompletedOnboarding: z.catch(z.boolean(), defaults.hasCompletedOnboarding),
  });
  const { storageLimitGB, ...settings } = schema.parse(JSON.parse(storedValue));
  if (storageLimitGB !== null) return { ...settings, storageLimitGB };
  return { ...settings, storageLimitGB: defaults.storageLimitGB, isLimitConfirmed: false };
}

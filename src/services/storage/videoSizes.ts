import type { Resolution } from '../../types/settings';
import { BYTES_PER_MB } from '../../utils/units';

export const SHORT_SIDES_PX: Record<Resolution, number> = {
  '720p': 720,
  '1080p': 1080,
  '4K': 2160,
};

const MB_PER_MINUTE: Record<Resolution, { upTo30Fps: number; above30Fps: number }> = {
  '720p': { upTo30Fps: 40, above30Fps: 60 },
  '1080p': { upTo30Fps: 60, above30Fps: 90 },
  '4K': { upTo30Fps: 170, above30Fps: 400 },
};

/** The encoder's target rate, and so the basis of every size estimate. */
export function getBytesPerSecond(resolution: Resolution, fps: number): number {
  const { upTo30Fps, above30Fps } = MB_PER_MINUTE[resolution];
  return Math.round(((fps > 30 ? above30Fps : upTo30Fps) * BYTES_PER_MB) / 60);
}

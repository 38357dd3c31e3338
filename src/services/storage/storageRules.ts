import type { Clip } from '../../types/footage';
import { STORAGE_LIMITS_GB, type StorageLimitGB } from '../../types/settings';
import type { DeviceFit } from '../../types/storage';
import { BYTES_PER_GB } from '../../utils/units';

/** Recording stops when the device has less free space than this. */
export const MIN_FREE_BYTES = BYTES_PER_GB;

type PruningCandidate = Pick<Clip, 'id' | 'sizeBytes' | 'locked' | 'state'>;

interface PruningInput<Candidate> {
  /** In ascending order of `sequence`. Read no further than needed. */
  clipsOldestFirst: Iterable<Candidate>;
  /** Saved clips plus the live clip estimate. */
  usedBytes: number;
  limitBytes: number;
  isRetained(clipId: string): boolean;
}

/** The oldest saved, unlocked and unretained clips whose removal brings usage within the limit. */
export function selectClipsToPrune<Candidate extends PruningCandidate>({
  clipsOldestFirst,
  usedBytes,
  limitBytes,
  isRetained,
}: PruningInput<Candidate>): Candidate[] {
  const selectedClips: Candidate[] = [];
  let excessBytes = usedBytes - limitBytes;
  if (excessBytes <= 0) return selectedClips;
  for (const clip of clipsOldestFirst) {
    if (clip.state !== 'saved' || clip.locked || isRetained(clip.id)) continue;
    selectedClips.push(clip);
    excessBytes -= clip.sizeBytes;
    if (excessBytes <= 0) break;
  }
  return selectedClips;
}

/** `availableBytes` is the device's free space plus what the clips already occupy. */
export function checkDeviceFit(limitGB: StorageLimitGB, availableBytes: number): DeviceFit {
  const fittingLimitsGB = STORAGE_LIMITS_GB.filter(
    (candidateGB) => candidateGB * BYTES_PER_GB + MIN_FREE_BYTES <= availableBytes,
  );
  return {
    doesLimitFit: fittingLimitsGB.includes(limitGB),
    largestFittingLimitGB: fittingLimitsGB[fittingLimitsGB.length - 1] ?? null,
  };
}

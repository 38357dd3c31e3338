import type { Clip } from '../../../src/types/footage';

/** The time between the end of each clip and the start of the next. */
export function listClipGapsMs(clips: Pick<Clip, 'startedAt' | 'durationS'>[]): number[] {
  return clips.slice(1).map((clip, index) => {
    const previous = clips[index];
    return Date.parse(clip.startedAt) - Date.parse(previous.startedAt) - previous.durationS * 1000;
  });
}

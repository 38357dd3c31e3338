import { useState } from 'react';

import type { Clip } from '../types/footage';
import type { TripListItem } from '../types/library';
import { useAndroidBack } from './useAndroidBack';

export interface ClipSelection {
  isActive: boolean;
  /** The selected clips that are still listed. */
  clips: Clip[];
  /** Whether every saved clip among `clips` is selected. */
  includesClips: (clips: Clip[]) => boolean;
  /** Selects the saved clips among `clips`, or deselects them when all are selected. */
  toggleClips: (clips: Clip[]) => void;
  start: () => void;
  end: () => void;
}

function getSavedClipIds(clips: Clip[]): string[] {
  return clips.filter((clip) => clip.state === 'saved').map((clip) => clip.id);
}

export function useClipSelection(items: TripListItem[]): ClipSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const end = (): void => setSelectedIds(null);
  useAndroidBack(selectedIds ? end : null);

  function includesClips(clips: Clip[]): boolean {
    const clipIds = getSavedClipIds(clips);
    return clipIds.length > 0 && clipIds.every((id) => selectedIds?.has(id));
  }

  function toggleClips(clips: Clip[]): void {
    const nextIds = new Set(selectedIds);
    const shouldDeselect = includesClips(clips);
    for (const id of getSavedClipIds(clips)) {
      if (shouldDeselect) nextIds.delete(id);
      else nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    isActive: selectedIds !== null,
    clips: items.flatMap((item) => item.clips.filter((clip) => selectedIds?.has(clip.id))),
    includesClips,
    toggleClips,
    start: () => setSelectedIds(new Set()),
    end,
  };
}

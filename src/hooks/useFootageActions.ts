import { useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { strings } from '../i18n';
import type { Clip } from '../types/footage';

type ActionName = keyof typeof strings.library.failures;

/** Each action resolves with whether it succeeded. A failure is shown as a toast. */
export interface FootageActions {
  pendingAction: ActionName | null;
  /** Unlocks `clips` when all are locked, and otherwise locks them. */
  toggleLock: (clips: Clip[]) => Promise<boolean>;
  deleteClips: (clips: Clip[]) => Promise<boolean>;
  shareClip: (clip: Clip) => Promise<boolean>;
  saveToPhotos: (clip: Clip, onPermissionDenied: () => void) => Promise<boolean>;
  exportTrack: (tripId: string) => Promise<boolean>;
}

export function areAllLocked(clips: Clip[]): boolean {
  return clips.length > 0 && clips.every((clip) => clip.locked);
}

function getClipIds(clips: Clip[]): string[] {
  return clips.map((clip) => clip.id);
}

export function useFootageActions(): FootageActions {
  const { haptics, library, reportError } = useServices();
  const showToast = useShowToast();
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const runningActions = useRef(new Set<ActionName>());

  async function runAction(name: ActionName, action: () => Promise<void>): Promise<boolean> {
    if (runningActions.current.has(name)) return false;
    runningActions.current.add(name);
    setPendingAction(name);
    try {
      await action();
      return true;
    } catch (error) {
      reportError(error);
      showToast(strings.library.failures[name], 'warning');
      return false;
    } finally {
      runningActions.current.delete(name);
      setPendingAction(null);
    }
  }

  async function toggleLock(clips: Clip[]): Promise<boolean> {
    const shouldLock = !areAllLocked(clips);
    return runAction(shouldLock ? 'lock' : 'unlock', async () => {
      await library.setClipsLocked(getClipIds(clips), shouldLock);
      haptics.playFeedback('success');
      showToast(strings.library[shouldLock ? 'didLock' : 'didUnlock'](clips.length));
    });
  }

  return {
    pendingAction,
    toggleLock,
    deleteClips: (clips) =>
      runAction('delete', async () => {
        await library.deleteClips(getClipIds(clips));
        showToast(strings.library.didDelete(clips.length));
      }),
    shareClip: (clip) => runAction('share', () => library.shareClip(clip.id)),
    saveToPhotos: (clip, onPermissionDenied) =>
      runAction('save', async () => {
        const outcome = await library.saveClipToPhotos(clip.id);
        if (outcome === 'saved') showToast(strings.clip.savedToPhotos);
        else onPermissionDenied();
      }),
    exportTrack: (tripId) => runAction('export', () => library.shareTripAsGpx(tripId)),
  };
}

import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { Clip, TripEvent } from '../types/footage';
import type { LibraryService } from '../types/library';
import { useLibraryQuery } from './useLibraryQuery';

export interface ClipDetail {
  clip: Clip;
  videoUri: string | null;
  events: TripEvent[];
  /** The position of the clip in its trip. */
  index: number;
  clipCount: number;
  previousClip: Clip | null;
  nextClip: Clip | null;
}

export type PlaybackProblem = 'stillRecording' | 'missingFile' | 'unplayable' | 'microphoneInUse';

function findClipDetail(library: LibraryService, clipId: string): ClipDetail | null {
  const tripId = library.getClip(clipId)?.tripId;
  const tripDetail = tripId ? library.getTripDetail(tripId) : null;
  if (!tripDetail) return null;
  const { clips, events } = tripDetail;
  const index = clips.findIndex(({ id }) => id === clipId);
  if (index === -1) return null;
  return {
    clip: clips[index],
    videoUri: library.getVideoUri(clips[index]),
    events: events.filter((event) => event.clipId === clipId),
    index,
    clipCount: clips.length,
    previousClip: clips[index - 1] ?? null,
    nextClip: clips[index + 1] ?? null,
  };
}

/** Reads a clip with its neighbors, and protects it from pruning while the caller is mounted. */
export function useClipDetail(clipId: string): ClipDetail | null {
  const { library } = useServices();
  useEffect(() => library.retainClip(clipId), [library, clipId]);
  return useLibraryQuery(
    useCallback((service: LibraryService) => findClipDetail(service, clipId), [clipId]),
  );
}

/** Why no player may be created for the clip, or null when it can play. */
export function usePlaybackProblem({ clip, videoUri }: ClipDetail): PlaybackProblem | null {
  const isRecordingAudio = useStore(
    useServices().recording.store,
    (state) => state.status !== 'idle' && state.isAudioOn,
  );
  if (clip.state === 'recording') return 'stillRecording';
  if (videoUri === null) return 'missingFile';
  if (clip.recovery === 'unreadable') return 'unplayable';
  // expo-video switches the iOS audio session to playback, which ends audio capture.
  return Platform.OS === 'ios' && isRecordingAudio ? 'microphoneInUse' : null;
}

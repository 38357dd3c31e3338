import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useMemo } from 'react';

import {
  createPlaybackController,
  type PlaybackController,
  type PlaybackRate,
} from './playbackController';
import type { ClipDetail } from './useClipDetail';

interface ClipPlaybackOptions {
  detail: ClipDetail;
  startS: number;
  rate: PlaybackRate;
  /** Called when playback, as opposed to a seek while paused, reaches the end. */
  onEnd: () => void;
}

export function useClipPlayback({ detail, startS, rate, onEnd }: ClipPlaybackOptions): {
  player: VideoPlayer;
  playback: PlaybackController;
} {
  const { durationS } = detail.clip;
  const player = useVideoPlayer(detail.videoUri);
  const isFocused = useIsFocused();
  const playback = useMemo(
    () => createPlaybackController(player, { startS, durationS }),
    [player, startS, durationS],
  );
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => playback.setRate(rate), [playback, rate]);
  useEffect(() => playback.connectPlayer(() => handleEnd()), [playback]);
  useEffect(() => {
    if (!isFocused) playback.pause();
  }, [playback, isFocused]);
  return { player, playback };
}

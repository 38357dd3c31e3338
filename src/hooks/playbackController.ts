import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand/vanilla';

import type { ReadableStore, Unsubscribe } from '../types/store';

const TIME_UPDATE_INTERVAL_S = 0.1;
/** Play restarts the clip when the position is this close to its end. */
const END_TOLERANCE_S = 0.2;

export const PLAYBACK_RATES = [1, 0.5, 0.25] as const;

export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
  positionS: number;
}

export interface PlaybackController {
  store: ReadableStore<PlaybackState>;
  /** Follows the player's events, and starts playing once the video has loaded. */
  connectPlayer: (onEnd: () => void) => Unsubscribe;
  togglePlaying: () => void;
  pause: () => void;
  seekTo: (positionS: number) => void;
  seekBy: (deltaS: number) => void;
  setRate: (rate: PlaybackRate) => void;
  /** Holds playback while the scrubber is dragged. */
  beginScrub: () => void;
  endScrub: () => void;
}

export function createPlaybackController(
  player: VideoPlayer,
  { startS, durationS }: { startS: number; durationS: number },
): PlaybackController {
  const clampPosition = (positionS: number): number => Math.min(Math.max(positionS, 0), durationS);
  const store = createStore<PlaybackState>(() => ({
    status: 'loading',
    isPlaying: false,
    positionS: clampPosition(startS),
  }));
  const isReady = (): boolean => store.getState().status === 'ready';
  const isAtEnd = (): boolean => store.getState().positionS >= durationS - END_TOLERANCE_S;
  let rate: PlaybackRate = 1;
  let shouldStayPaused = false;
  let isScrubbing = false;

  function play(): void {
    shouldStayPaused = false;
    // The rate is applied only while playing, because setting it starts playback on iOS.
    player.playbackRate = rate;
    player.play();
  }

  function pause(): void {
    shouldStayPaused = true;
    player.pause();
  }

  function seekTo(positionS: number): void {
    store.setState({ positionS: clampPosition(positionS) });
    if (isReady()) player.currentTime = store.getState().positionS;
  }

  /** The player also reports `readyToPlay` after each seek, which must not restart it. */
  function handleStatus(status: VideoPlayer['status']): void {
    if (status === 'error') store.setState({ status: 'failed' });
    if (status !== 'readyToPlay' || isReady()) return;
    store.setState({ status: 'ready' });
    seekTo(store.getState().positionS);
    if (!shouldStayPaused) play();
  }

  function connectPlayer(onEnd: () => void): Unsubscribe {
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => handleStatus(status)),
      player.addListener('playingChange', ({ isPlaying }) => store.setState({ isPlaying })),
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (isReady() && !isScrubbing) store.setState({ positionS: clampPosition(currentTime) });
      }),
      player.addListener('playToEnd', () => {
        store.setState({ positionS: durationS });
        if (shouldStayPaused || isScrubbing) return;
        pause();
        onEnd();
      }),
    ];
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
    handleStatus(player.status);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return {
    store,
    connectPlayer,
    pause,
    seekTo,
    seekBy: (deltaS) => seekTo(store.getState().positionS + deltaS),
    togglePlaying() {
      if (store.getState().isPlaying) return pause();
      if (isAtEnd()) seekTo(0);
      play();
    },
    setRate(nextRate) {
      rate = nextRate;
      if (store.getState().isPlaying) player.playbackRate = rate;
    },
    beginScrub() {
      isScrubbing = true;
      shouldStayPaused = !store.getState().isPlaying;
      player.pause();
    },
    endScrub() {
      isScrubbing = false;
      if (isAtEnd()) pause();
      else if (!shouldStayPaused) play();
    },
  };
}

import { useState } from 'react';

import { PLAYBACK_RATES, type PlaybackRate } from './playbackController';

/** The choices that carry over from one clip of a trip to the next. */
export interface ClipViewOptions {
  rate: PlaybackRate;
  isFullScreen: boolean;
  cycleRate: () => void;
  toggleFullScreen: () => void;
}

export function useClipViewOptions(): ClipViewOptions {
  const [rateIndex, setRateIndex] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  return {
    rate: PLAYBACK_RATES[rateIndex],
    isFullScreen,
    cycleRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    toggleFullScreen: () => setIsFullScreen(!isFullScreen),
  };
}

import { useMemo } from 'react';
import { View } from 'react-native';

type Listener = (payload: unknown) => void;

/** The part of expo-video's player that the app uses. Tests load, advance and end it. */
export class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  private readonly listeners = new Set<{ name: string; listener: Listener }>();

  constructor(readonly uri: string) {}

  addListener(name: string, listener: Listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  setStatus(status: 'loading' | 'readyToPlay' | 'error') {
    this.status = status;
    this.emit('statusChange', { status });
  }

  advanceTo(currentTime: number) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }

  playToEnd() {
    this.setPlaying(false);
    this.emit('playToEnd');
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  private emit(name: string, payload?: unknown) {
    for (const entry of [...this.listeners]) if (entry.name === name) entry.listener(payload);
  }
}

export function useVideoPlayer(uri: string) {
  return useMemo(() => new FakeVideoPlayer(uri), [uri]);
}

/** Keeps its props, so that tests can reach the player. */
export function VideoView(props: object) {
  return <View testID="video" {...props} />;
}

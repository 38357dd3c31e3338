import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackController } from '../../hooks/playbackController';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from '../ui';

const SKIP_S = 5;
const PLAY_BUTTON_SIZE = 60;

export interface ClipNavigation {
  /** Null at that end of the trip. */
  openPrevious: (() => void) | null;
  openNext: (() => void) | null;
}

interface TransportProps extends ClipNavigation {
  /** The controls between Previous and Next. */
  children: ReactNode;
}

export function Transport({ openPrevious, openNext, children }: TransportProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        isRepeatable
        icon="play-skip-back"
        label={strings.clip.previous}
        isDisabled={!openPrevious}
        onPress={() => openPrevious?.()}
      />
      {children}
      <IconButton
        variant="plain"
        isRepeatable
        icon="play-skip-forward"
        label={strings.clip.next}
        isDisabled={!openNext}
        onPress={() => openNext?.()}
      />
    </View>
  );
}

export function PlaybackButtons({ playback }: { playback: PlaybackController }): ReactElement {
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const isReady = useStore(playback.store, (state) => state.status === 'ready');
  return (
    <>
      <IconButton
        variant="plain"
        isRepeatable
        icon="play-back"
        label={strings.clip.skipBack(SKIP_S)}
        isDisabled={!isReady}
        onPress={() => playback.seekBy(-SKIP_S)}
      />
      <IconButton
        variant="primary"
        size={PLAY_BUTTON_SIZE}
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? strings.clip.pause : strings.clip.play}
        isDisabled={!isReady}
        onPress={playback.togglePlaying}
      />
      <IconButton
        variant="plain"
        isRepeatable
        icon="play-forward"
        label={strings.clip.skipForward(SKIP_S)}
        isDisabled={!isReady}
        onPress={() => playback.seekBy(SKIP_S)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    width: 288,
  },
});

import { type VideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme';
import { Spinner } from '../ui';

interface VideoSurfaceProps {
  player: VideoPlayer;
  thumbnailUri: string | null;
  isLoading: boolean;
}

/** Fills its parent with the whole frame, so that the burned-in overlay is never cropped. */
export function VideoSurface({ player, thumbnailUri, isLoading }: VideoSurfaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.video }]}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
      {isLoading && (
        <View style={styles.poster}>
          {thumbnailUri && (
            <Image
              source={{ uri: thumbnailUri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={[styles.spinner, { backgroundColor: colors.videoScrim }]}>
            <Spinner color="onVideo" />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  poster: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: spacing.lg, borderRadius: radius.round },
});

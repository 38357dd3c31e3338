import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { ClipDetail } from '../../hooks/useClipDetail';
import { useClipPlayback } from '../../hooks/useClipPlayback';
import { useClipTelemetry } from '../../hooks/useClipTelemetry';
import type { ClipViewOptions } from '../../hooks/useClipViewOptions';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsPortraitImage } from '../../hooks/useIsPortraitImage';
import { radius, spacing } from '../../theme';
import { ClipActions } from './ClipActions';
import { ClipHeader, useClipTitle } from './ClipHeader';
import { ClipProblemView } from './ClipProblemView';
import { FullScreenControls } from './FullScreenControls';
import { Scrubber } from './Scrubber';
import { TelemetryCard } from './TelemetryCard';
import { type ClipNavigation, PlaybackButtons, Transport } from './Transport';
import { VideoButtons } from './VideoButtons';
import { VideoSurface } from './VideoSurface';

/** The share of an upright window that a portrait video takes. */
const PORTRAIT_VIDEO_FRACTION = 0.36;
/** A shorter window, measured in scaled text, gets the compact figures. */
const MIN_REGULAR_HEIGHT = 760;

interface ClipPlayerProps {
  detail: ClipDetail;
  startS: number;
  navigation: ClipNavigation;
  options: ClipViewOptions;
}

/** The video keeps its position in the tree in every layout, so that rotating never restarts it. */
export function ClipPlayer({ detail, startS, navigation, options }: ClipPlayerProps): ReactElement {
  const { clip, events } = detail;
  const { isFullScreen, rate } = options;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const title = useClipTitle(clip);
  const samples = useClipTelemetry(detail);
  const thumbnailUri = useServices().library.getThumbnailUri(clip);
  const isPortraitVideo = useIsPortraitImage(thumbnailUri);
  const { player, playback } = useClipPlayback({
    detail,
    startS,
    rate,
    onEnd: () => navigation.openNext?.(),
  });
  const status = useStore(playback.store, (state) => state.status);
  useAndroidBack(isFullScreen ? options.toggleFullScreen : null);

  if (status === 'failed') {
    return <ClipProblemView detail={detail} problem="unplayable" navigation={navigation} />;
  }

  const buttons = <VideoButtons options={options} />;
  const scrubber = (
    <Scrubber playback={playback} samples={samples} events={events} durationS={clip.durationS} />
  );
  const transport = (
    <Transport {...navigation}>
      <PlaybackButtons playback={playback} />
    </Transport>
  );
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  const uprightFrame = {
    height: isPortraitVideo ? height * PORTRAIT_VIDEO_FRACTION : (width * 9) / 16,
  };
  const windowedFrame = isLandscape ? styles.sideFrame : uprightFrame;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background },
        isLandscape && styles.row,
        !isFullScreen && safeArea,
      ]}
    >
      <View style={(isFullScreen || isLandscape) && styles.fill}>
        {!isFullScreen && <ClipHeader detail={detail} />}
        <View style={isFullScreen ? styles.fill : windowedFrame}>
          <VideoSurface
            player={player}
            thumbnailUri={thumbnailUri}
            isLoading={status === 'loading'}
          />
          {isFullScreen ? (
            <FullScreenControls {...{ title, buttons, scrubber, transport }} />
          ) : (
            <View style={styles.videoButtons}>{buttons}</View>
          )}
        </View>
        {!isFullScreen && <View style={styles.scrubber}>{scrubber}</View>}
      </View>
      {!isFullScreen && (
        <View style={isLandscape ? styles.sidePanel : styles.fill}>
          <ScrollView contentContainerStyle={styles.details}>
            {transport}
            <TelemetryCard
              clip={clip}
              samples={samples}
              store={playback.store}
              isCompact={isPortraitVideo || height / fontScale < MIN_REGULAR_HEIGHT}
            />
          </ScrollView>
          <ClipActions detail={detail} onActionStart={playback.pause} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideFrame: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  sidePanel: { width: 320 },
  videoButtons: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  scrubber: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  details: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

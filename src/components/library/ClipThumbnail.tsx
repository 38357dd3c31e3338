import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import type { Clip } from '../../types/footage';
import { joinDetails, toClipTimeMs } from '../../utils/footageText';
import { formatTimer, joinQuantity } from '../../utils/formatter';
import { Icon, Text, Touchable } from '../ui';

export const THUMBNAIL_WIDTH = 122;

interface ClipThumbnailProps {
  clip: Clip;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ClipThumbnail({
  clip,
  isSelected,
  onPress,
  onLongPress,
}: ClipThumbnailProps): ReactElement {
  const { recording } = useServices();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isLive = useStore(
    recording.store,
    (state) => state.status === 'recording' && state.liveClipId === clip.id,
  );
  const isSaved = clip.state === 'saved';
  const isSelecting = isSelected !== undefined;
  const time = formatter.formatTime(toClipTimeMs(clip.startedAt, clip));
  const size = isSaved && joinQuantity(formatter.formatSize(clip.sizeBytes));
  const unsavedStatus = isLive ? strings.library.recordingNow : strings.library.saving;
  const status = isSaved ? formatTimer(Math.round(clip.durationS)) : unsavedStatus;
  const recovery = clip.recovery && strings.library.recovery[clip.recovery];
  const cabin = clip.camera === 'front' && strings.library.cabin;
  const lock = clip.locked && strings.library.locked;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={joinDetails(strings.library.clipAt(time), status, size, lock, recovery, cabin)}
      disabled={isSelecting && !isSaved}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.clip}
    >
      <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
        <ThumbnailImage clip={clip} />
        {isSelected && <View style={[styles.selectionRing, { borderColor: colors.primary }]} />}
        <View style={styles.badges}>
          {clip.locked && (
            <View style={[styles.circle, { backgroundColor: colors.warningOnVideo }]}>
              <Icon name="lock-closed" size={13} color="onWarning" />
            </View>
          )}
          {isSelecting && isSaved && <SelectionMark isSelected={isSelected} isOnVideo />}
        </View>
        <View style={[styles.pill, { backgroundColor: colors.videoScrim }]}>
          {isLive && <Icon name="ellipse" size={9} color="recordingOnVideo" />}
          <Text variant="captionStrong" color="onVideo" isTabular numberOfLines={1}>
            {isLive ? strings.library.live : joinDetails(cabin, status)}
          </Text>
        </View>
      </View>
      <View>
        <Text variant="caption" color="textSubtle">
          {joinDetails(time, size)}
        </Text>
        {recovery && (
          <Text variant="captionStrong" color="warning">
            {recovery}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function ThumbnailImage({ clip }: { clip: Clip }): ReactElement {
  const uri = useServices().library.getThumbnailUri(clip);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri && uri !== failedUri) {
    return <Image source={{ uri }} style={styles.image} onError={() => setFailedUri(uri)} />;
  }
  const icon = clip.recovery === 'unreadable' ? 'warning-outline' : 'videocam-outline';
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={24} color="textSubtle" />
    </View>
  );
}

interface SelectionMarkProps {
  isSelected: boolean;
  isOnVideo?: boolean;
}

export function SelectionMark({ isSelected, isOnVideo }: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  const emptyFill = isOnVideo
    ? { backgroundColor: colors.shadow, borderColor: colors.onVideo }
    : { borderColor: colors.textSubtle };
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.onPrimary }
    : emptyFill;
  return (
    <View style={[styles.circle, styles.selectionMark, fill]}>
      {isSelected && <Icon name="checkmark" size={15} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { width: THUMBNAIL_WIDTH, gap: 6 },
  frame: { aspectRatio: 16 / 9, borderRadius: radius.tile, overflow: 'hidden' },
  // Crops the burned-in overlay, which is unreadable at this size.
  image: { ...StyleSheet.absoluteFill, bottom: '-14%' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 10 },
  selectionRing: { ...StyleSheet.absoluteFill, borderWidth: 3, borderRadius: radius.tile },
  badges: { position: 'absolute', top: 5, left: 5, right: 5, flexDirection: 'row' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectionMark: { marginLeft: 'auto', borderWidth: 2 },
  pill: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.badge,
  },
});

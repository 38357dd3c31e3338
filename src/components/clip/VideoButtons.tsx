import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ClipViewOptions } from '../../hooks/useClipViewOptions';
import { strings } from '../../i18n';
import { radius } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** Slow motion and full screen, drawn over the video. */
export function VideoButtons({ options }: { options: ClipViewOptions }): ReactElement {
  const { rate, isFullScreen } = options;
  const rateText = strings.clip.rates[rate];
  return (
    <View style={styles.row}>
      <VideoButton
        label={strings.clip.playbackSpeed(rateText)}
        isHighlighted={rate !== 1}
        isRepeatable
        onPress={options.cycleRate}
      >
        <Text variant="labelStrong" color="onVideo">
          {rateText}
        </Text>
      </VideoButton>
      <VideoButton
        label={isFullScreen ? strings.clip.exitFullScreen : strings.clip.enterFullScreen}
        onPress={options.toggleFullScreen}
      >
        <Icon name={isFullScreen ? 'contract' : 'expand'} size={18} color="onVideo" />
      </VideoButton>
    </View>
  );
}

interface VideoButtonProps {
  label: string;
  isHighlighted?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function VideoButton({ isHighlighted, children, ...control }: VideoButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isHighlighted ? colors.primary : colors.videoScrim;
  return (
    <Touchable {...control} style={styles.target}>
      <View style={[styles.circle, { backgroundColor }]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSchemeContext, useTheme } from '../../contexts/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

/** Keeps the controls above the overlay that is burned into the foot of the video. */
const BURNED_OVERLAY_CLEARANCE = 44;

interface FullScreenControlsProps {
  title: string;
  buttons: ReactNode;
  scrubber: ReactNode;
  transport: ReactNode;
}

/** Covers the video. Tapping the picture hides or shows the controls. */
export function FullScreenControls({
  title,
  buttons,
  scrubber,
  transport,
}: FullScreenControlsProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [isVisible, setIsVisible] = useState(true);
  const scrim = { backgroundColor: colors.videoScrim };
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
    paddingBottom: Math.max(insets.bottom, BURNED_OVERLAY_CLEARANCE),
  };
  return (
    <ColorSchemeContext value="dark">
      <StatusBar hidden />
      <Touchable
        label={isVisible ? strings.clip.hideControls : strings.clip.showControls}
        onPress={() => setIsVisible(!isVisible)}
        style={StyleSheet.absoluteFill}
      >
        {null}
      </Touchable>
      {isVisible && (
        <View style={[styles.controls, padding]}>
          <View style={styles.topBar}>
            <View style={[styles.title, scrim]}>
              <Text variant="labelStrong" role="heading" numberOfLines={1}>
                {title}
              </Text>
            </View>
            {buttons}
          </View>
          <View style={[styles.panel, isLandscape && styles.widePanel, scrim]}>
            <View style={isLandscape && styles.wideScrubber}>{scrubber}</View>
            {transport}
          </View>
        </View>
      )}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    height: 38,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.sheet,
  },
  widePanel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  wideScrubber: { flex: 1 },
});

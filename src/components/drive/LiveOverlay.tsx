import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import type { OverlayFields } from '../../types/recording';
import { Text } from '../ui';

type OverlayLayout = 'oneLine' | 'twoLines' | 'inset';

const LINES: Record<OverlayLayout, (fields: OverlayFields) => string[][]> = {
  oneLine: ({ date, time, speed, heading, position }) => [
    [`${date} ${time}`, speed, heading, position],
  ],
  twoLines: ({ date, time, speed, heading, position }) => [
    [`${date} ${time}`, speed],
    [heading, position],
  ],
  inset: ({ time, speed, heading, position }) => [[time, speed], [heading], [position]],
};

interface LiveOverlayProps {
  layout: OverlayLayout;
  style?: StyleProp<ViewStyle>;
}

/** The values that are being drawn into the video. */
export function LiveOverlay({ layout, style }: LiveOverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const fields = useStore(useServices().recording.store, (state) => state.overlay);
  if (!fields) return null;
  const isInset = layout === 'inset';
  return (
    <View
      testID="live-overlay"
      style={[styles.strip, { backgroundColor: isInset ? colors.video : colors.videoScrim }, style]}
    >
      {LINES[layout](fields).map((parts, index) => (
        <Text key={index} variant="overlay" color="onVideo" isCentered={!isInset} numberOfLines={1}>
          {parts.join(' · ')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: spacing.sm, paddingVertical: 6 } });

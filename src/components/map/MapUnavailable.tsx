import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { MapPadding } from '../../types/map';
import { IconTile, Text } from '../ui';
import type { ViewSize } from './cameraMove';

const MIN_FULL_SIZE: ViewSize = { width: 240, height: 160 };

const ROAD_PATTERN =
  'M-10 90C70 120 110 40 200 60S330 130 410 80M-10 320C80 280 130 350 220 330S340 270 410 300' +
  'M60-10C40 90 90 150 60 230S30 350 70 410M340-10C360 80 310 140 345 220S370 340 330 410' +
  'M170-10 200 60M220 330 200 410M-10 200 60 230M345 220 410 190';

interface MapUnavailableProps {
  viewSize: ViewSize | null;
  /** The edges that sheets and panels cover. */
  inset?: Partial<MapPadding>;
}

export function MapUnavailable({ viewSize, inset }: MapUnavailableProps): ReactElement {
  const { colors } = useTheme();
  const isCompact =
    viewSize !== null &&
    (viewSize.width < MIN_FULL_SIZE.width || viewSize.height < MIN_FULL_SIZE.height);
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surface, paddingBottom: inset?.bottom, paddingLeft: inset?.left },
      ]}
    >
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          <Path d={ROAD_PATTERN} fill="none" stroke={colors.outline} strokeWidth={3} />
        </Svg>
      </View>
      <IconTile icon="map-outline" size={isCompact ? 32 : 48} />
      <Text variant={isCompact ? 'captionStrong' : 'headline'} isCentered>
        {strings.map.unavailableTitle}
      </Text>
      {!isCompact && (
        <Text variant="detail" color="textSubtle" isCentered style={styles.message}>
          {strings.map.unavailableMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: { maxWidth: 220 },
});

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { LatLon } from '../../types/geo';
import { fitSegments, formatPath } from './svgGeometry';

const HEIGHT = 124;
/** Wider than any card. The sides are cropped, and the line stays within the narrowest card. */
const WIDTH = 744;
const LINE_WIDTH = 250;
const LINE_HEIGHT = 88;
const GRID_STEP = 31;

const GRID_PATH = [
  ...Array.from(
    { length: WIDTH / GRID_STEP - 1 },
    (_, index) => `M${(index + 1) * GRID_STEP} 0v${HEIGHT}`,
  ),
  ...Array.from(
    { length: HEIGHT / GRID_STEP - 1 },
    (_, index) => `M0 ${(index + 1) * GRID_STEP}h${WIDTH}`,
  ),
].join('');
const FLAG_PATH = 'M-3.5 5.5V-5h8.5l-2 3 2 3h-8.5';

/** The shape of a route with its start and finish, without a map. */
export function RouteOutline({ segments }: { segments: LatLon[][] }): ReactElement {
  const { colors } = useTheme();
  const lines = useMemo(() => fitSegments(segments, LINE_WIDTH, LINE_HEIGHT), [segments]);
  const path = lines.map(formatPath).join('');
  const points = lines.flat();
  const [start, end] = [points[0], points[points.length - 1]];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={GRID_PATH} stroke={colors.outline} strokeOpacity={0.7} fill="none" />
        <G
          transform={`translate(${WIDTH / 2} ${HEIGHT / 2})`}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={path}
            stroke={colors.routeLine}
            strokeWidth={9}
            strokeOpacity={0.16}
            fill="none"
          />
          <Path d={path} stroke={colors.routeLine} strokeWidth={3} fill="none" />
          <Circle
            cx={start.x}
            cy={start.y}
            r={5}
            fill={colors.onPrimary}
            stroke={colors.primary}
            strokeWidth={3.5}
          />
          <G transform={`translate(${end.x} ${end.y})`} stroke={colors.onPrimary}>
            <Circle r={11} fill={colors.primary} strokeWidth={2} />
            <Path d={FLAG_PATH} fill={colors.onPrimary} strokeWidth={1.2} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
});

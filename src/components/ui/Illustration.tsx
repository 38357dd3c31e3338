import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { getTint, radius } from '../../theme';
import { Icon, type IconName } from './Icon';

const WIDTH = 220;
const HEIGHT = 140;
const ROAD_PATH = 'M30 118C70 122 104 116 96 102S112 84 150 86';

/** A mountain road that leads to a badge with the icon of the screen's subject. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.surfaceRaised} />
        <Circle cx={44} cy={34} r={20} fill={getTint(colors.primaryText)} />
        <Circle cx={44} cy={34} r={11} fill={colors.primaryText} opacity={0.55} />
        <Path
          d="M0 84 34 58l20 14 42-44 30 32 18-14 40 30 36-22v86H0z"
          fill={colors.outlineStrong}
          opacity={0.55}
        />
        <Path d="M0 98c40-16 74-18 110-18s76-2 110 10v50H0z" fill={colors.outline} />
        <Path
          d={ROAD_PATH}
          stroke={colors.routeLine}
          strokeWidth={5}
          strokeLinecap="round"
          fill="none"
        />
        <Circle
          cx={30}
          cy={118}
          r={6}
          fill={colors.onPrimary}
          stroke={colors.primary}
          strokeWidth={4}
        />
      </Svg>
      <View
        style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}
      >
        <Icon name={icon} size={26} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, borderRadius: radius.sheet, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    left: 138,
    top: 56,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { strings } from '../../i18n';

const SIZE = 64;
const CENTER = SIZE / 2;

interface PositionMarkerProps {
  shape: 'dot' | 'arrow';
  /** Clockwise from the top of the screen. */
  rotationDeg: number;
  /** The camera's pitch, which flattens the arrow onto the ground. */
  pitchDeg: number;
}

export function PositionMarker({
  shape,
  rotationDeg,
  pitchDeg,
}: PositionMarkerProps): ReactElement {
  const { colors } = useTheme();
  const transform = [{ rotateX: `${pitchDeg * 0.6}deg` }, { rotate: `${rotationDeg}deg` }];
  return (
    <View accessible role="img" aria-label={strings.map.position} style={styles.marker}>
      {shape === 'arrow' ? (
        <View style={{ transform }}>
          <Svg width={SIZE} height={SIZE}>
            <Circle cx={CENTER} cy={CENTER} r={29} fill={colors.shadow} />
            <Circle cx={CENTER} cy={CENTER} r={27} fill={colors.onPrimary} />
            <Path
              d="M32 17 44 44 32 37.5 20 44Z"
              fill={colors.primary}
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ) : (
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={23} fill={colors.primary} opacity={0.24} />
          <Circle cx={CENTER} cy={CENTER} r={11} fill={colors.onPrimary} />
          <Circle cx={CENTER} cy={CENTER} r={8} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: SIZE, height: SIZE },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import type { ElevationSample } from '../../types/route';
import { joinQuantity } from '../../utils/formatter';
import { Icon, Text } from '../ui';
import { formatPath, getRange } from './svgGeometry';

const WIDTH = 360;
const HEIGHT = 76;
const TOP_MARGIN = 2;
const LINE_HEIGHT = 64;
/** Keeps a flat route from looking mountainous. */
const MIN_RANGE_M = 100;

interface ElevationProfileProps {
  samples: ElevationSample[];
  distanceM: number;
}

function NoElevation(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.surfaceRaised }]}>
      <Icon name="analytics-outline" size={20} color="textSubtle" />
      <Text variant="detail" color="textSubtle" style={styles.noticeText}>
        {strings.routes.detail.noElevation}
      </Text>
    </View>
  );
}

export function ElevationProfile({ samples, distanceM }: ElevationProfileProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  if (samples.length === 0) return <NoElevation />;

  const { min, max } = getRange(samples.map((sample) => sample.elevationM));
  const rangeM = Math.max(max - min, MIN_RANGE_M);
  const points = samples.map((sample) => ({
    x: (sample.distanceM / distanceM) * WIDTH,
    y: TOP_MARGIN + (1 - (sample.elevationM - min) / rangeM) * LINE_HEIGHT,
  }));
  const linePath = formatPath(points);
  const [start, highest, end] = [
    samples[0].elevationM,
    max,
    samples[samples.length - 1].elevationM,
  ].map((elevationM) => joinQuantity(formatter.formatElevation(elevationM)));
  return (
    <View
      accessible
      role="img"
      aria-label={strings.routes.detail.elevationProfile(start, highest, end)}
      style={styles.chart}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`${linePath}V${HEIGHT}H${points[0].x}Z`} fill={colors.primary} fillOpacity={0.2} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.routeLine}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={styles.labels}>
        {[start, strings.routes.detail.highestPoint(highest), end].map((label, index) => (
          <Text key={index} variant="caption" color="textSubtle">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  noticeText: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCurrentSpeed } from '../../hooks/useCurrentSpeed';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { joinQuantity } from '../../utils/formatter';
import { Text, useSurfaceStyles } from '../ui';

const KMH_PER_MPS = 3.6;
/** GPS speed wavers, so the figure changes color only beyond this margin over the limit. */
const SPEEDING_MARGIN_KMH = 5;

export function Speedometer(): ReactElement {
  const { colors } = useTheme();
  const { floating } = useSurfaceStyles();
  const formatter = useFormatter();
  const speedMps = useCurrentSpeed();
  const limitKmh = useStore(useServices().guidance.store, (state) => state.speedLimitKmh);
  const speed = formatter.formatSpeed(speedMps);
  const limit = limitKmh === null ? null : formatter.formatSpeed(limitKmh / KMH_PER_MPS);
  const isSpeeding = (speedMps ?? 0) * KMH_PER_MPS > (limitKmh ?? Infinity) + SPEEDING_MARGIN_KMH;
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={strings.drive.speed(joinQuantity(speed))}
        style={[styles.speed, floating]}
      >
        <Text variant="figure" color={isSpeeding ? 'warning' : 'text'} isTabular>
          {speed.value}
        </Text>
        <Text variant="caption" color="textSubtle">
          {speed.unit}
        </Text>
      </View>
      {limit && (
        <View
          accessible
          aria-label={strings.drive.speedLimit(joinQuantity(limit))}
          style={[
            styles.sign,
            { backgroundColor: colors.onVideo, borderColor: colors.speedLimitRing },
          ]}
        >
          <Text variant="headline" color="onWarning" maxFontSizeMultiplier={1.2}>
            {limit.value}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'none' },
  speed: { minWidth: 66, alignItems: 'center', padding: spacing.sm, borderRadius: radius.card },
  sign: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 5,
  },
});

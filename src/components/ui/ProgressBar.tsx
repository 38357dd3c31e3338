import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { type ColorName, radius } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** Drawn left to right. Each `fraction` is a share of the whole bar. */
  parts: { fraction: number; color: ColorName }[];
  height?: number;
}

export function ProgressBar({ label, parts, height = 8 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const visibleParts = parts.filter((part) => part.fraction > 0);
  const totalFraction = visibleParts.reduce((sum, part) => sum + part.fraction, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, Math.round(totalFraction * 100))}
      style={[styles.track, { height, backgroundColor: colors.surfaceRaised }]}
    >
      {visibleParts.map(({ fraction, color }) => (
        <View
          key={color}
          style={[styles.part, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, borderRadius: radius.round, overflow: 'hidden' },
  part: { flexShrink: 1, minWidth: 3 },
});

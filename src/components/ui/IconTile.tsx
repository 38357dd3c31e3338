import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getTint, radius } from '../../theme';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const color = TONE_COLORS[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: getTint(colors[color]) }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getTint, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const color = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.badge,
  },
});

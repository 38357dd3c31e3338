import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { type ColorName, radius, spacing } from '../../theme';
import { Icon, type IconName, Text } from '../ui';

interface PillProps {
  icon?: IconName;
  iconColor?: ColorName;
  color?: ColorName;
  children: ReactNode;
}

/** A short status that stays readable over video and maps. */
export function Pill({
  icon,
  color = 'onVideo',
  iconColor = color,
  children,
}: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.videoScrim }]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 11 : 15} color={iconColor} />}
      <Text variant="labelStrong" color={color} isTabular numberOfLines={1} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md - 2,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
  text: { flexShrink: 1 },
});

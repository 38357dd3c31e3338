import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, touchSize } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSurfaceStyles } from './useSurfaceStyles';

interface ChipProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** The touch size for driving. */
  isLarge?: boolean;
}

export function Chip({ label, icon, onPress, isLarge = false }: ChipProps): ReactElement {
  const { floating } = useSurfaceStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, floating, isLarge && styles.large]}>
        <Icon name={icon} size={16} color="primaryText" />
        <Text variant="label">{label}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.round,
  },
  large: { minHeight: touchSize.driving },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { type ColorName, radius, spacing, touchSize } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSurfaceStyles } from './useSurfaceStyles';

type IconButtonVariant = 'outlined' | 'floating' | 'raised' | 'primary' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Visible text under the circle. */
  caption?: string;
  variant?: IconButtonVariant;
  /** The circle's diameter. */
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  caption,
  variant = 'outlined',
  size = touchSize.standard,
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fills: Record<IconButtonVariant, ViewStyle> = {
    ...useSurfaceStyles(),
    raised: { backgroundColor: colors.surfaceRaised },
    primary: { backgroundColor: colors.primary },
    plain: {},
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={styles.button}
    >
      <View style={[styles.circle, { width: size, height: size }, fills[variant]]}>
        <Icon name={icon} size={Math.round(size * 0.44)} color={color} />
      </View>
      {caption && (
        <Text variant="caption" color="textSubtle" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});

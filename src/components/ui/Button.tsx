import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { type ColorName, getTint, radius, spacing, touchSize } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  plain: 'primaryText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  const fills: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
    danger: { backgroundColor: getTint(colors.danger), borderColor: getTint(colors.danger) },
    plain: {},
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, size === 'large' && styles.large, fills[variant], style]}
    >
      {isBusy && <Spinner color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant={size === 'large' ? 'headline' : 'bodyStrong'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: touchSize.driving },
  label: { flexShrink: 1 },
});

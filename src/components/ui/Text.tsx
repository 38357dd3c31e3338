import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { type ColorName, type TextVariant, typography } from '../../theme';

export const MAX_TEXT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for figures that change or line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

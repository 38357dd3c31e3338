import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, touchSize, typography } from '../../theme';
import { MAX_TEXT_SCALE, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const restingBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSubtle">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textSubtle}
        selectionColor={colors.primaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surfaceRaised,
            borderColor: error ? colors.warning : restingBorderColor,
          },
        ]}
        {...props}
      />
      {!!error && (
        <Text variant="detail" color="warning" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: touchSize.standard + spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 2,
  },
});

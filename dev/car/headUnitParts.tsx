import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, Text, Touchable } from '../../src/components/ui';
import { useTheme } from '../../src/contexts/ThemeContext';
import { radius, spacing } from '../../src/theme';
import type { CarButton, CarDisplay } from '../../src/types/carDisplay';

export interface ActionProps {
  performAction: CarDisplay['performAction'];
}

interface PanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that floats over the map. */
export function Panel({ style, children }: PanelProps): ReactElement {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  return <View style={[styles.panel, surface, style]}>{children}</View>;
}

interface RoundButtonProps extends ActionProps {
  button: CarButton & { isLabelVisible?: boolean };
}

export function RoundButton({ button, performAction }: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon, action, isLabelVisible } = button;
  const isRecordButton = action.type === 'startRecording' || action.type === 'stopRecording';
  return (
    <Touchable
      label={label}
      onPress={() => performAction(action)}
      style={[
        styles.button,
        styles.outlinedButton,
        isLabelVisible && styles.labelledButton,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.outlineStrong,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={icon} color={isRecordButton ? 'danger' : 'text'} />
      {isLabelVisible && <Text variant="headline">{label}</Text>}
    </Touchable>
  );
}

export function BackButton({ performAction }: ActionProps): ReactElement {
  return (
    <Touchable label="Back" onPress={() => performAction({ type: 'goBack' })} style={styles.button}>
      <Icon name="chevron-back" size={26} color="primaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.round,
  },
  outlinedButton: { borderWidth: 1 },
  labelledButton: { paddingLeft: spacing.md + 2, paddingRight: spacing.lg + 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: SegmentOption<Value>[];
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Fills the width of a column, and takes the width of its labels in a row. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'onPrimary' : 'textSubtle'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.button },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: 10 },
});

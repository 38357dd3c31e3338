import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SegmentedControl, Text } from '../ui';

const OPTION_WIDTH = 64;

interface ChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  getOptionLabel?: (value: Value) => string;
  disabledValues?: Value[];
  /** Shown while any value is disabled. */
  disabledReason?: string;
  onChange: (value: Value) => void;
}

/** A label with its options beside it or, where they do not fit, under it. */
export function ChoiceRow<Value extends string | number>({
  label,
  values,
  value,
  getOptionLabel = String,
  disabledValues = [],
  disabledReason,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const options = values.map((optionValue) => ({
    value: optionValue,
    label: getOptionLabel(optionValue),
    isDisabled: disabledValues.includes(optionValue),
  }));
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <View style={[styles.options, { minWidth: values.length * OPTION_WIDTH }]}>
          <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
        </View>
      </View>
      {disabledValues.length > 0 && (
        <Text variant="detail" color="textSubtle">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The label takes the spare width of a shared line, and the options fill a line of their own.
  label: { flexGrow: 1000 },
  options: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { joinQuantity, type Quantity } from '../../utils/formatter';
import { QuantityText } from './QuantityText';
import { Text } from './Text';

export interface Stat {
  label: string;
  quantity: Quantity;
}

/** Labelled figures side by side. They wrap on a narrow screen. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, quantity }) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${joinQuantity(quantity)}`}
          style={styles.stat}
        >
          <QuantityText quantity={quantity} />
          <Text variant="caption" color="textSubtle">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, minWidth: 72 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingRow({ label }: { label: string }): ReactElement {
  return (
    <View role="status" style={styles.row}>
      <Spinner />
      <Text color="textSubtle">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 120,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="largeTitle" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});

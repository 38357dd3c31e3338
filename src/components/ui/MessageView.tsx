import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';

/** An `EmptyState` that fills its parent, and scrolls where it does not fit. */
export function MessageView(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Screen } from '../ui';

/** A whole screen for one message and its way out. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

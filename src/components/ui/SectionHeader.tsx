import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="textSubtle" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { type IconName, IconTile, Text } from '../ui';

interface TopicRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A titled paragraph, with its icon beside the first line. */
export function TopicRow({ icon, title, subtitle }: TopicRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSubtle">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, gap: 2 },
});

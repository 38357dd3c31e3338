import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
}

export function StackHeader({ title, subtitle }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.text}>
        <Text variant={subtitle ? 'headline' : 'title'} role="heading" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="textSubtle" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

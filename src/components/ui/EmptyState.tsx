import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Replaces the illustration with a small icon, for use in a sheet or card. */
  isCompact?: boolean;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** An empty or failed state: what happened and what to do next. */
export function EmptyState({
  icon,
  title,
  detail,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {isCompact ? <IconTile icon={icon} size={48} /> : <Illustration icon={icon} />}
      <View style={styles.text}>
        <Text variant={isCompact ? 'headline' : 'title'} role="heading" isCentered>
          {title}
        </Text>
        {!!detail && (
          <Text variant={isCompact ? 'detail' : 'body'} color="textSubtle" isCentered>
            {detail}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  compact: { flexGrow: 0, gap: spacing.md },
  text: { gap: spacing.sm, maxWidth: 320 },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 280 },
});

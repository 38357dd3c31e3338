import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../../theme';
import { useSurfaceStyles } from './useSurfaceStyles';

interface CardProps extends ViewProps {
  /** `rows` pads the sides only, for `ListRow` children. */
  padding?: 'all' | 'rows' | 'none';
}

export function Card({ padding = 'all', style, ...props }: CardProps): ReactElement {
  const { outlined } = useSurfaceStyles();
  return <View style={[styles.card, outlined, styles[padding], style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  all: { padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg },
  none: {},
});

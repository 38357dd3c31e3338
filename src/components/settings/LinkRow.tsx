import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface LinkRowProps {
  label: string;
  value?: string;
  href: Href;
}

export function LinkRow({ label, value, href }: LinkRowProps): ReactElement {
  const router = useRouter();
  return (
    <Touchable
      label={label}
      aria-valuetext={value}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      <Text style={styles.label}>{label}</Text>
      {value !== undefined && <Text color="textSubtle">{value}</Text>}
      <Icon name="chevron-forward" size={18} color="textSubtle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 56 },
  label: { flex: 1 },
});

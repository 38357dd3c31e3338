import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A value, a chevron or, in a row without `onPress`, a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="textSubtle">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 64 },
  text: { flex: 1, paddingVertical: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { useSurfaceStyles } from './useSurfaceStyles';

interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Stands beside `action`, which then becomes the primary button. */
  alternativeAction?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Adds a shadow, for use over a map or video. */
  isFloating?: boolean;
}

export function Banner({
  icon,
  title,
  detail,
  tone = 'warning',
  action,
  alternativeAction,
  onDismiss,
  isFloating = false,
}: BannerProps): ReactElement {
  const { floating, outlined } = useSurfaceStyles();
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, isFloating ? floating : outlined]}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {!!detail && (
            <Text variant="detail" color="textSubtle">
              {detail}
            </Text>
          )}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={strings.common.dismiss}
            variant="plain"
            color="textSubtle"
            onPress={onDismiss}
          />
        )}
      </View>
      {action && (
        <ButtonRow>
          {alternativeAction && <Button variant="secondary" size="medium" {...alternativeAction} />}
          <Button variant={alternativeAction ? 'primary' : 'secondary'} size="medium" {...action} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

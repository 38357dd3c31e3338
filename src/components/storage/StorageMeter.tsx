import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStorageUsage } from '../../hooks/useStorageUsage';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

/** Locked and unlocked footage as shares of the limit. */
export function StorageBar({ height }: { height?: number }): ReactElement {
  const { lockedFraction, unlockedFraction, usedText, limitText } = useStorageUsage();
  return (
    <ProgressBar
      label={`${strings.common.storage} ${usedText} ${limitText}`}
      height={height}
      parts={[
        { fraction: lockedFraction, color: 'warningOnVideo' },
        { fraction: unlockedFraction, color: 'primary' },
      ]}
    />
  );
}

export function StorageMeter(): ReactElement {
  const { usedText, limitText, lockedText, overLimitText } = useStorageUsage();
  return (
    <View style={styles.meter}>
      <View style={styles.figures}>
        <Text color="textSubtle">
          <Text variant="bodyStrong">{usedText}</Text> {limitText}
        </Text>
        {lockedText && (
          <Text variant="detail" color="textSubtle">
            {lockedText}
          </Text>
        )}
      </View>
      <StorageBar />
      {overLimitText && (
        <Text variant="detail" color="warning">
          {overLimitText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

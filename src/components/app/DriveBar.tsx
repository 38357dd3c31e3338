import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenDrive } from '../../hooks/useDriveNavigation';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { RecordingPill, useRecordingStatusText } from '../drive/RecordingPill';
import { Icon, Text, Touchable } from '../ui';

/** Shows the running drive on every other screen and leads back to it. */
export function DriveBar({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  const { guidance, recording } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const targetName = useStore(guidance.store, (state) => state.target?.name);
  const hasOpenTrip = useStore(recording.store, (state) => state.status !== 'idle');
  return (
    <Touchable
      label={strings.drive.returnToDrive}
      aria-valuetext={useRecordingStatusText()}
      onPress={useOpenDrive()}
      style={[
        styles.bar,
        {
          backgroundColor: colors.maneuverBanner,
          paddingBottom: bottomInset + spacing.sm,
          paddingLeft: insets.left + spacing.lg,
          paddingRight: insets.right + spacing.lg,
        },
      ]}
    >
      {hasOpenTrip ? <RecordingPill /> : <Icon name="navigate" size={18} color="onPrimary" />}
      <Text variant="bodyStrong" color="onPrimary" numberOfLines={1} style={styles.title}>
        {targetName ?? strings.drive.returnToDrive}
      </Text>
      <Icon name="chevron-up" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1 },
});

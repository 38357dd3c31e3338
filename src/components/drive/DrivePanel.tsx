import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import type { DriveLayout } from '../../hooks/useDriveScreen';
import { useStartDrive } from '../../hooks/useStartDrive';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { strings } from '../../i18n';
import { radius, spacing, touchSize } from '../../theme';
import { StorageBar } from '../storage/StorageMeter';
import { Button, IconButton, PANEL_OVERLAP, Text, useSurfaceStyles } from '../ui';
import { RecordingControls } from './RecordingControls';
import { RouteEstimate } from './RouteEstimate';

function StorageLine(): ReactElement {
  const { usedText, limitText } = useStorageUsage();
  return (
    <View style={styles.storage}>
      <View style={styles.storageBar}>
        <StorageBar height={4} />
      </View>
      <Text variant="caption" color="textSubtle" isTabular>{`${usedText} ${limitText}`}</Text>
    </View>
  );
}

function StartRecordingButton({ isRound }: { isRound: boolean }): ReactElement {
  const { startDrive, isStarting } = useStartDrive();
  const button = {
    icon: 'videocam',
    label: strings.drive.startRecording,
    isDisabled: isStarting,
    onPress: () => startDrive({ target: null, shouldRecord: true }),
  } as const;
  if (!isRound) return <Button {...button} />;
  return (
    <IconButton
      {...button}
      variant="primary"
      size={touchSize.lock}
      caption={strings.drive.record}
    />
  );
}

/** The controls below the map or camera, in portrait. */
export function BottomPanel({
  layout: { isGuiding, hasOpenTrip, isCompact },
}: {
  layout: DriveLayout;
}): ReactElement {
  const { floating } = useSurfaceStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <View
      style={[styles.bottomPanel, floating, isCompact && styles.compactPanel, { paddingBottom }]}
    >
      {isGuiding && <RouteEstimate />}
      {hasOpenTrip ? (
        <RecordingControls isVertical={false} />
      ) : (
        <StartRecordingButton isRound={false} />
      )}
      {hasOpenTrip && <StorageLine />}
    </View>
  );
}

/** The controls beside the map or camera, in landscape. */
export function SidePanel({ layout: { hasOpenTrip } }: { layout: DriveLayout }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingRight: Math.max(insets.right, spacing.md) };
  return (
    <ScrollView
      style={[styles.sidePanel, { backgroundColor: colors.surface }]}
      contentContainerStyle={[styles.sideContent, padding]}
    >
      {hasOpenTrip ? <RecordingControls isVertical /> : <StartRecordingButton isRound />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bottomPanel: {
    gap: spacing.sm,
    marginTop: -PANEL_OVERLAP,
    marginHorizontal: -1,
    marginBottom: -1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  compactPanel: { gap: spacing.xs, paddingTop: spacing.sm },
  sidePanel: { flexGrow: 0, flexShrink: 0 },
  sideContent: { flexGrow: 1, justifyContent: 'center', paddingLeft: spacing.md },
  storage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  storageBar: { flex: 1 },
});

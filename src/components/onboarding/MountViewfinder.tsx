import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useViews } from '../../contexts/ViewsContext';
import { useOpenDrive } from '../../hooks/useDriveNavigation';
import { useIsDriveActive } from '../../hooks/useIsDriveActive';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { CAMERAS } from '../../types/settings';
import { Button, MessageView, SegmentedControl, Text } from '../ui';
import { CameraBlocker } from './CameraBlocker';

const CAMERA_OPTIONS = CAMERAS.map((value) => ({ value, label: strings.settings.cameras[value] }));

interface MountViewfinderProps {
  doneLabel: string;
  onDone: () => void;
}

/** The camera's picture with aiming guides. The recorder has the camera to itself during a drive. */
export function MountViewfinder({ doneLabel, onDone }: MountViewfinderProps): ReactElement {
  const { permissions, settings } = useServices();
  const { Viewfinder } = useViews();
  const { colors } = useTheme();
  const openDrive = useOpenDrive();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const isDriving = useIsDriveActive();
  const hasCamera = useStore(permissions.store, (state) => state.camera === 'granted');
  const [camera, setCamera] = useState(settings.store.getState().defaultCamera);
  const text = strings.onboarding.viewfinder;

  if (isDriving) {
    return (
      <MessageView icon="videocam" {...text.busy}>
        <Button label={strings.drive.returnToDrive} onPress={openDrive} />
      </MessageView>
    );
  }
  if (!hasCamera) return <CameraBlocker />;

  return (
    <View style={[styles.content, isLandscape && styles.row]}>
      <View style={[styles.frame, { backgroundColor: colors.video }]}>
        {isFocused && <Viewfinder camera={camera} />}
        {camera === 'rear' && <AimingGuides />}
        <View style={[styles.status, { backgroundColor: colors.videoScrim }]}>
          <Text variant="captionStrong" color="onVideo">
            {text.notRecording}
          </Text>
        </View>
      </View>
      <ScrollView
        style={isLandscape ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={styles.controls}
      >
        <Text color="textSubtle">{text.tips[camera]}</Text>
        <SegmentedControl
          label={text.camera}
          options={CAMERA_OPTIONS}
          value={camera}
          onChange={setCamera}
        />
        <Button label={doneLabel} onPress={onDone} />
      </ScrollView>
    </View>
  );
}

/** A horizon line with a ring at the center of the picture. */
function AimingGuides(): ReactElement {
  const { colors } = useTheme();
  const line = [styles.line, { backgroundColor: colors.onVideo }];
  return (
    <View style={styles.guides}>
      <View style={line} />
      <View style={[styles.ring, { borderColor: colors.onVideo }]}>
        <View style={[styles.dot, { backgroundColor: colors.warningOnVideo }]} />
      </View>
      <View style={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row' },
  frame: { flex: 1, minHeight: 160, borderRadius: radius.sheet, overflow: 'hidden' },
  status: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.round,
  },
  bottomPanel: { flexGrow: 0 },
  sidePanel: { flexGrow: 0, width: 220 },
  controls: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
  guides: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  line: { flex: 1, height: 2, borderRadius: radius.round },
  ring: { padding: spacing.lg, borderWidth: 2, borderRadius: radius.round },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});

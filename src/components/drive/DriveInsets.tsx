import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Touchable, useSurfaceStyles } from '../ui';
import { DriveCamera } from './DriveCamera';
import { DriveMap } from './DriveMap';
import { LiveOverlay } from './LiveOverlay';
import { RecordingPill, useRecordingStatusText } from './RecordingPill';

interface InsetProps {
  isCompact: boolean;
  onPress: () => void;
}

export function CameraInset({ isCompact, onPress }: InsetProps): ReactElement {
  const { floating } = useSurfaceStyles();
  return (
    <Touchable
      label={strings.drive.showCamera}
      aria-valuetext={useRecordingStatusText()}
      onPress={onPress}
      style={[styles.inset, floating]}
    >
      <View style={[styles.picture, isCompact && styles.compactPicture]}>
        <DriveCamera />
        <RecordingPill />
      </View>
      {!isCompact && <LiveOverlay layout="inset" />}
    </Touchable>
  );
}

export function MapInset({ isCompact, onPress }: InsetProps): ReactElement {
  const { floating } = useSurfaceStyles();
  return (
    <Touchable label={strings.drive.showMap} onPress={onPress} style={[styles.inset, floating]}>
      <View style={[styles.map, isCompact && styles.compactMap]}>
        <DriveMap />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inset: { borderRadius: radius.card, borderWidth: 2, overflow: 'hidden' },
  picture: { minWidth: 162, height: 92, alignItems: 'flex-start', padding: spacing.xs + 2 },
  compactPicture: { minWidth: 124, height: 72 },
  map: { width: 148, height: 128, pointerEvents: 'none' },
  compactMap: { width: 116, height: 96 },
});

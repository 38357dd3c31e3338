import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useViews } from '../../contexts/ViewsContext';
import { Icon } from '../ui';

/** The live picture. During an interruption it is covered, so that no frozen frame looks live. */
export function DriveCamera(): ReactElement {
  const { CameraPreview } = useViews();
  const { colors } = useTheme();
  const isInterrupted = useStore(
    useServices().recording.store,
    (state) => state.status === 'interrupted',
  );
  const fill = { backgroundColor: colors.video };
  return (
    <View style={[StyleSheet.absoluteFill, fill]}>
      <CameraPreview />
      {isInterrupted && (
        <View style={[StyleSheet.absoluteFill, styles.centered, fill]}>
          <Icon name="videocam-off-outline" size={28} color="alternativeLine" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', paddingTop: 28 },
});

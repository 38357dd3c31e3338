import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomPanel, SidePanel } from '../src/components/drive/DrivePanel';
import { DriveStage } from '../src/components/drive/DriveStage';
import { useDriveScreen } from '../src/hooks/useDriveScreen';

export default function DriveScreen(): ReactElement | null {
  const layout = useDriveScreen();
  if (!layout.isGuiding && !layout.hasOpenTrip) return null;
  return (
    <View style={[styles.screen, layout.isLandscape && styles.row]}>
      {!layout.isMapPrimary && <StatusBar style="light" />}
      <DriveStage layout={layout} />
      {layout.isLandscape ? <SidePanel layout={layout} /> : <BottomPanel layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
});

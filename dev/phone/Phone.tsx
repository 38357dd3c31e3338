import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import { AppProviders } from '../../src/components/app/AppProviders';
import { Button, EmptyState } from '../../src/components/ui';
import { useTheme } from '../../src/contexts/ThemeContext';
import type { Camera } from '../../src/types/settings';
import type { PlatformViews } from '../../src/types/views';
import { PreviewMapView } from '../map/PreviewMapView';
import type { DrawScene } from '../scene/sceneCanvas';
import { SceneView } from '../scene/SceneView';
import type { Simulator } from '../simulator/Simulator';
import { SystemBars } from './SystemBars';

interface PhoneProps {
  simulator: Simulator;
  drawScene: DrawScene;
}

function createCameraViews({ simulator, drawScene }: PhoneProps): Omit<PlatformViews, 'MapView'> {
  const drawRecorderPicture = (context: CanvasRenderingContext2D): void =>
    drawScene(context, simulator.adapters.recorder.camera);
  return {
    CameraPreview: () => <SceneView draw={drawRecorderPicture} />,
    Viewfinder: function Viewfinder({ camera }: { camera: Camera }) {
      return <SceneView draw={useCallback((context) => drawScene(context, camera), [camera])} />;
    },
  };
}

function HomeScreen({ onOpenApp }: { onOpenApp: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.homeScreen, { backgroundColor: colors.surface }]}>
      <EmptyState icon="apps" title="Wayreel is in the background" isCompact>
        <Button label="Open Wayreel" onPress={onOpenApp} />
      </EmptyState>
    </View>
  );
}

/** The real app, under the parts of the screen that belong to the phone. */
export function Phone({ simulator, drawScene }: PhoneProps): ReactElement {
  const { device } = simulator.adapters;
  const isForeground = useStore(device, (state) => state.isForeground);
  const hasMapToken = useStore(simulator.store, (state) => state.hasMapToken);
  const views = useMemo(
    () => ({
      ...createCameraViews({ simulator, drawScene }),
      MapView: hasMapToken ? PreviewMapView : null,
    }),
    [simulator, drawScene, hasMapToken],
  );
  return (
    <AppProviders services={simulator.services} views={views}>
      <App services={simulator.services} views={views} />
      {!isForeground && <HomeScreen onOpenApp={() => device.setState({ isForeground: true })} />}
      <SystemBars />
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  homeScreen: { position: 'absolute', inset: 0, justifyContent: 'center' },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import { AppProviders } from '../../src/components/app/AppProviders';
import { Button, EmptyState } from '../../src/components/ui';
import { useTheme } from '../../src/contexts/ThemeContext';
import type { DrawScene } from '../scene/sceneCanvas';
import type { Simulator } from '../simulator/Simulator';
import { SystemBars } from './SystemBars';
import { usePreviewViews } from './usePreviewViews';

/** Rendering the router again would remount every screen, which leaving a real app does not do. */
const MemoizedApp = memo(App);

interface PhoneProps {
  simulator: Simulator;
  drawScene: DrawScene;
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
  const views = usePreviewViews(simulator, drawScene);
  return (
    <AppProviders services={simulator.services} views={views}>
      <MemoizedApp services={simulator.services} views={views} />
      {!isForeground && <HomeScreen onOpenApp={() => device.setState({ isForeground: true })} />}
      <SystemBars />
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  homeScreen: { position: 'absolute', inset: 0, justifyContent: 'center' },
});

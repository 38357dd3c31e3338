import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ComponentType } from 'react';
import { AppRegistry, TextInput } from 'react-native';

import { createCarDisplay } from '../../src/services/carDisplay/createCarDisplay';
import { createRegionProviders, createServices } from '../../src/services/createServices';
import { fontFiles } from '../../src/theme/fontFiles';
import { HeadUnit } from '../car/HeadUnit';
import { SimulatorControls } from '../controls/SimulatorControls';
import { createPreviewAdapters } from '../fakes/createPreviewAdapters';
import { createPreviewProviders } from '../fakes/createPreviewProviders';
import { SimulatedClock } from '../fakes/SimulatedClock';
import { fetchPreviewManifest } from '../previewManifest';
import { createSceneDrawer } from '../scene/createSceneDrawer';
import { SimulatedCar } from '../simulator/SimulatedCar';
import { Simulator } from '../simulator/Simulator';
import { createSimulatorStore } from '../simulator/simulatorStore';
import { startSimulatedDriver } from '../simulator/startSimulatedDriver';
import { Phone } from './Phone';

/** Renders into the page around the phone. Does nothing when the phone's page is opened alone. */
function renderOnStage(elementId: string, component: ComponentType): void {
  const rootTag = window.parent.document.getElementById(elementId);
  if (!rootTag) return;
  AppRegistry.registerComponent(elementId, () => component);
  AppRegistry.runApplication(elementId, { rootTag });
}

export async function startPhone(): Promise<void> {
  // The bottom sheet's text input calls this, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const [manifest] = await Promise.all([fetchPreviewManifest(), loadAsync(fontFiles)]);
  const store = createSimulatorStore();
  const clock = new SimulatedClock();
  const car = new SimulatedCar(store.getState().lastPosition ?? manifest.regions[0].start);
  const drawScene = createSceneDrawer(car, clock);
  const adapters = await createPreviewAdapters({
    clock,
    drawScene,
    regions: manifest.regions,
    store,
  });
  const services = createServices(adapters, (dependencies) =>
    createPreviewProviders(createRegionProviders(dependencies), store),
  );
  const simulator = new Simulator(adapters, services, store, car, manifest);
  const carDisplay = createCarDisplay(services);
  carDisplay.setConnected(store.getState().isCarConnected);
  store.subscribe(({ isCarConnected }, previous) => {
    if (isCarConnected !== previous.isCarConnected) carDisplay.setConnected(isCarConnected);
  });

  registerRootComponent(() => <Phone simulator={simulator} drawScene={drawScene} />);
  renderOnStage('controls', () => <SimulatorControls simulator={simulator} />);
  renderOnStage('car-display', () => (
    <HeadUnit carDisplay={carDisplay} drawScene={drawScene} simulator={simulator} />
  ));
  await services.startup.startApp();

  const { directions } = createRegionProviders({ regions: services.regions, clock });
  startSimulatedDriver({ adapters, car, directions, services, store });
  window.simulator = simulator;
}

import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppProviders } from '../../src/components/app/AppProviders';
import type { PlatformViews } from '../../src/types/views';
import type { TestApp } from '../fakes/createTestServices';
import { flushPromises } from '../fakes/FakeClock';

/** Each view keeps its props, so that tests can read what the app handed to it. */
export const FAKE_VIEWS: PlatformViews = {
  MapView: (props) => <View testID="map" {...props} />,
  CameraPreview: () => <View testID="camera-preview" />,
  Viewfinder: (props) => <View testID="viewfinder" {...props} />,
};

/** Runs `action`, then renders every update that it and its promises cause. */
export async function runAndRender(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Renders the real screens at `initialUrl` over the services of `app`. */
export async function renderApp(app: TestApp, initialUrl = '/', views = FAKE_VIEWS) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={app.services} views={views}>
      {children}
    </AppProviders>
  );
  const result = renderRouter('./app', { initialUrl, wrapper });
  await runAndRender();
  return result;
}

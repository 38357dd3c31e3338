import { fireEvent, screen } from 'expo-router/testing-library';

import type { MapViewProps } from '../../src/types/mapView';
import type { TestApp } from '../fakes/createTestServices';
import { runAndRender } from './renderApp';

export function pressButton(name: string | RegExp) {
  return runAndRender(() => fireEvent.press(screen.getByRole('button', { name })));
}

export function advanceTime(app: TestApp, durationMs: number) {
  return runAndRender(() => app.adapters.clock.advanceTime(durationMs));
}

/** What the visible map was last asked to draw. */
export function getMapProps() {
  return screen.getByTestId('map').props as MapViewProps;
}

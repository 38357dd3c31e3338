import { fireEvent, screen } from 'expo-router/testing-library';

import type { MapViewProps } from '../../src/types/mapView';
import type { TestApp } from '../fakes/createTestServices';
import { runAndRender } from './renderApp';

let lastTouchMs = 0;

/** The last match, which is the one in an open dialog. */
function getControl(label: string | RegExp) {
  return screen.getAllByLabelText(label).at(-1)!;
}

export function pressControl(label: string | RegExp) {
  return runAndRender(() => fireEvent.press(getControl(label)));
}

/** Taps one point twice within 150 ms: on `firstLabel`, then on the control that is there next. */
export async function doubleTap(firstLabel: string | RegExp, secondLabel = firstLabel) {
  lastTouchMs += 1000;
  for (const label of [firstLabel, secondLabel]) {
    lastTouchMs += 150;
    const nativeEvent = { pageX: 100, pageY: 100, timestamp: lastTouchMs };
    fireEvent(getControl(label), 'pressIn', { nativeEvent });
    await pressControl(label);
  }
}

export function advanceTime(app: TestApp, durationMs: number) {
  return runAndRender(() => app.adapters.clock.advanceTime(durationMs));
}

/** What the visible map was last asked to draw. */
export function getMapProps() {
  return screen.getByTestId('map').props as MapViewProps;
}

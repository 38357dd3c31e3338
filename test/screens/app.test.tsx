import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '../fakes/createTestServices';
import { renderApp, runAndRender } from './renderApp';

test('an unknown link offers the way to the map', async () => {
  const router = await renderApp(await createTestServices(), '/no-such-screen');

  await runAndRender(() => fireEvent.press(screen.getByRole('button', { name: 'Open the map' })));

  expect(router.getPathname()).toBe('/');
});

import {
  expect,
  fastForward,
  openPhone,
  pressButton,
  setSimulatorState,
  test,
} from '../browser/phone';
import { openRoutePreview } from '../browser/planning';
import { createPermissionState } from '../fakes/FakePermissionGateway';
import { captureMainScreen, captureState } from './capture';

const LOCATION_BLOCKED = { ...createPermissionState('granted'), location: 'blocked' } as const;

test('Map', async ({ page }) => {
  await openPhone(page, { simulator: { hasGpsSignal: false } });
  await captureState(page, 'map-locating');

  await setSimulatorState(page, { hasGpsSignal: true });
  await expect(page.getByText('Finding your position')).toBeHidden();
  await captureMainScreen(page, 'map');

  await page.evaluate(() => window.simulator.adapters.device.setState({ isOnline: false }));
  await captureState(page, 'map-offline');
  await page.evaluate(() => window.simulator.adapters.device.setState({ isOnline: true }));

  await setSimulatorState(page, { hasMapToken: false });
  await captureState(page, 'map-no-token');
  await setSimulatorState(page, { hasMapToken: true, permissions: LOCATION_BLOCKED });
  await captureState(page, 'map-location-denied');

  await setSimulatorState(page, { permissions: createPermissionState('granted') });
  await page.evaluate(() => window.simulator.moveCar({ lat: 48.137, lon: 11.575 }));
  await captureState(page, 'map-outside-regions');
});

test('Search', async ({ page }) => {
  await openPhone(page);
  await pressButton(page, 'Where to?');
  await captureState(page, 'search-no-recents');

  await pressButton(page, 'EV charging');
  await page.getByTestId('app-map').getByRole('button').nth(1).click();
  await captureMainScreen(page, 'search-category');

  const field = page.getByLabel('Search places and addresses');
  await field.fill('co');
  await captureState(page, 'search-results');
  await field.press('Enter');
  await field.fill('Новосибирский государственный академический театр');
  await field.press('Enter');
  await captureState(page, 'search-no-results');
  await pressButton(page, 'Clear search');
  await captureState(page, 'search-recents');

  await setSimulatorState(page, { providers: 'hang' });
  await pressButton(page, 'Fuel');
  await captureState(page, 'search-searching');
  await fastForward(page, 11);
  await captureState(page, 'search-error');
});

test('Route Preview', async ({ page }) => {
  await openPhone(page);
  await openRoutePreview(page);
  await captureMainScreen(page, 'preview');

  const requestAgain = () =>
    page.evaluate(() => window.simulator.services.routePreview.retryPreview());
  await setSimulatorState(page, { providers: 'fakes' });
  await requestAgain();
  await captureState(page, 'preview-three-routes');

  await setSimulatorState(page, { providers: 'hang' });
  await requestAgain();
  await captureState(page, 'preview-loading');
  await fastForward(page, 11);
  await captureState(page, 'preview-timeout');

  await setSimulatorState(page, { providers: 'unreachable' });
  await requestAgain();
  await captureState(page, 'preview-offline');

  await setSimulatorState(page, { providers: 'noResults' });
  await requestAgain();
  await captureState(page, 'preview-no-route');

  await setSimulatorState(page, { providers: 'outsideRegions' });
  await requestAgain();
  await captureState(page, 'preview-outside-regions');

  await setSimulatorState(page, { permissions: LOCATION_BLOCKED });
  await requestAgain();
  await captureState(page, 'preview-location-denied');

  await setSimulatorState(page, {
    providers: 'rateLimited',
    permissions: createPermissionState('granted'),
  });
  await requestAgain();
  await captureState(page, 'preview-rate-limited');
});

import type { Page } from '@playwright/test';

import { expect, fastForward, setSimulatorState, test } from '../browser/phone';
import { DESTINATION_NAME, fastForwardUntilStatus } from '../browser/planning';
import { openStage, pressCarButton } from '../browser/stage';
import { HIDE_DEVELOPER_OVERLAYS, waitForMaps } from './capture';

async function captureCar(page: Page, name: string) {
  await waitForMaps(page);
  const clip = (await page.getByRole('region', { name: 'Car display' }).boundingBox())!;
  await page.screenshot({ path: `screenshots/car-${name}.png`, clip });
}

/** The phone's page learns of the change on its next frame. */
async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await page.frame('phone')!.evaluate(() => new Promise(requestAnimationFrame));
}

async function captureBothSchemes(page: Page, name: string) {
  await captureCar(page, `${name}-dark`);
  await setColorScheme(page, 'light');
  await captureCar(page, `${name}-light`);
  await setColorScheme(page, 'dark');
}

test('Car display, choosing a destination', async ({ page }) => {
  const { car, phone } = await openStage(page, { isCarConnected: true });
  await captureBothSchemes(page, 'map');

  await pressCarButton(car, 'Where to?');
  await captureCar(page, 'menu');
  await pressCarButton(car, 'Recent searches');
  await captureCar(page, 'recents-empty');
  await pressCarButton(car, 'Back');

  await pressCarButton(car, 'Nearby');
  await captureCar(page, 'categories');
  await pressCarButton(car, 'EV charging');
  await captureBothSchemes(page, 'results');
  await pressCarButton(car, 'Back');
  await pressCarButton(car, 'Food');
  await pressCarButton(car, 'Back');
  await pressCarButton(car, 'Back');
  await pressCarButton(car, 'Recent searches');
  await captureCar(page, 'recents');
  await pressCarButton(car, 'Back');

  await phone.evaluate(() => window.simulator.loadSampleRoutes());
  await pressCarButton(car, 'Imported routes');
  await captureCar(page, 'routes');
  await car.getByRole('button').last().click();
  await captureCar(page, 'route-start');
  await pressCarButton(car, 'Cancel');
  await pressCarButton(car, 'Back');

  await pressCarButton(car, 'Search');
  await car.getByRole('textbox').fill(DESTINATION_NAME);
  await captureCar(page, 'search');
  await setSimulatorState(phone, { providers: 'unreachable' });
  await pressCarButton(car, DESTINATION_NAME);
  await captureCar(page, 'route-failed');
});

test('Car display, driving', async ({ page }) => {
  const { car, phone } = await openStage(page, { isCarConnected: true, platform: 'ios' });
  const setPhoneVisible = (isForeground: boolean) =>
    phone.evaluate((state) => window.simulator.adapters.device.setState(state), { isForeground });

  await pressCarButton(car, 'Search');
  await car.getByRole('textbox').fill(DESTINATION_NAME);
  await pressCarButton(car, DESTINATION_NAME);
  await expect(car.getByRole('radio').first()).toBeVisible();
  await captureBothSchemes(page, 'alternatives');

  await setPhoneVisible(false);
  await pressCarButton(car, 'Start');
  await captureBothSchemes(page, 'cannot-record');
  await pressCarButton(car, 'Navigate only');
  await fastForward(phone, 12);
  await captureBothSchemes(page, 'guidance');

  await setPhoneVisible(true);
  await pressCarButton(car, 'Record');
  await fastForward(phone, 8);
  await captureCar(page, 'recording');
  await page.screenshot({
    path: 'screenshots/car-beside-phone.png',
    style: HIDE_DEVELOPER_OVERLAYS,
  });

  await setPhoneVisible(false);
  await captureCar(page, 'interrupted');
  await pressCarButton(car, 'Stop');

  await setSimulatorState(phone, { driving: 'wander', providers: 'hang' });
  await fastForwardUntilStatus(phone, 'rerouting', 120);
  await captureCar(page, 'rerouting');

  await setSimulatorState(phone, { driving: 'follow', providers: 'regions', speedKmh: 90 });
  for (const name of ['Where to?', 'Nearby', 'Fuel']) await pressCarButton(car, name);
  await car.getByRole('button').nth(1).click();
  await pressCarButton(car, 'Navigate only');
  await fastForwardUntilStatus(phone, 'arrived', 300);
  await captureCar(page, 'arrived');
});

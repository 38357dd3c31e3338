import type { Locator, Page } from '@playwright/test';

import type { SimulatorState } from '../../dev/simulator/simulatorStore';
import { seedPreview, waitForApp } from './phone';

/** Opens the whole preview: the phone in its frame, the controls and, once connected, the car. */
export async function openStage(page: Page, simulator: Partial<SimulatorState> = {}) {
  await seedPreview(page, { simulator });
  await page.setViewportSize({ width: 1300, height: 920 });
  await page.goto('/', { timeout: 170_000 });
  const frameElement = await page.waitForSelector('iframe[title=Phone]');
  const phone = (await frameElement.contentFrame())!;
  await waitForApp(phone);
  return { phone, car: page.getByRole('region', { name: 'Car display' }) };
}

/** Presses the button or row of the head unit whose label starts with `name`. */
export function pressCarButton(car: Locator, name: string) {
  return car
    .getByRole('button', { name: new RegExp(`^${name.replace('?', '\\?')}(,|$)`) })
    .first()
    .click();
}

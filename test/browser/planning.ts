import type { Frame, Page } from '@playwright/test';

import { expect, pressButton } from './phone';

/** A town of the sample island, reached by the toll motorway or the free coast road. */
export const DESTINATION_NAME = 'Kestrel Bay';

export async function typeSearch(page: Page, text: string) {
  await pressButton(page, 'Where to?');
  await page.getByLabel('Search places and addresses').fill(text);
}

/** The town itself, among the places and streets that share its name. */
export function getDestinationRow(page: Page) {
  return page.getByTestId('result').getByRole('button', { name: DESTINATION_NAME, exact: true });
}

export async function openRoutePreview(page: Page) {
  await typeSearch(page, DESTINATION_NAME);
  await getDestinationRow(page).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
}

export function fastForwardUntilStatus(page: Page | Frame, status: string, maxDurationS: number) {
  return page.evaluate(
    ({ status, maxDurationS }) => {
      const { store } = window.simulator.services.guidance;
      return window.simulator.fastForward(maxDurationS, () => store.getState().status === status);
    },
    { status, maxDurationS },
  );
}

import {
  expect,
  fastForward,
  openPhone,
  openTab,
  pressButton,
  setSimulatorState,
  test,
} from './phone';
import {
  DESTINATION_NAME,
  fastForwardUntilStatus,
  getDestinationRow,
  openRoutePreview,
  typeSearch,
} from './planning';

test('a searched toll-free route is driven, left, rerouted, completed and listed in Library', async ({
  page,
}) => {
  await openPhone(page, { simulator: { speedKmh: 130 } });
  await openRoutePreview(page);
  await expect(page.getByRole('radio', { name: /via M1, 1 toll/ })).toBeVisible();
  await page
    .getByRole('radio', { name: /No tolls/ })
    .first()
    .click();
  await pressButton(page, 'Start');
  await fastForward(page, 15);

  await setSimulatorState(page, { driving: 'wander' });
  await fastForward(page, 18);
  await setSimulatorState(page, { driving: 'follow' });
  expect(await page.evaluate(() => window.simulator.store.getState().outputLog)).toContain(
    '“Rerouting”',
  );

  await pressButton(page, 'Leave the drive running and open the app');
  await openTab(page, 'Routes');
  await fastForwardUntilStatus(page, 'arrived', 1500);
  await pressButton(page, 'Return to drive');
  await expect(page.getByTestId('maneuver-banner')).toContainText('You have arrived');

  await pressButton(page, 'Stop');
  await pressButton(page, 'Done');
  await openTab(page, 'Library');
  await expect(page.getByText(`To ${DESTINATION_NAME}`)).toBeVisible();
});

test('EV charging shows pins within 5 km and is repeated from the recent searches', async ({
  page,
}) => {
  const pins = page.getByTestId('app-map').getByRole('button');
  await openPhone(page);
  await pressButton(page, 'EV charging');
  await expect(page.getByText(/places within 5 km/)).toBeVisible();
  const resultCount = await page.getByTestId('result').count();
  await expect(pins).toHaveCount(resultCount);

  await pressButton(page, 'Clear search');
  await expect(pins).toHaveCount(0);
  await page.getByTestId('recent-searches').getByRole('button', { name: 'EV charging' }).click();

  await expect(pins).toHaveCount(resultCount);
});

test('in airplane mode search shows the offline banner, and recording works', async ({ page }) => {
  await openPhone(page);
  await page.evaluate(() => window.simulator.adapters.device.setState({ isOnline: false }));
  await typeSearch(page, DESTINATION_NAME);
  await expect(page.getByText('Search unavailable offline')).toBeVisible();
  await expect(getDestinationRow(page)).toBeVisible();

  await pressButton(page, 'Close search');
  await pressButton(page, 'Record');

  await expect(page.getByText(/^REC (?!0:00)/).filter({ visible: true })).toBeVisible();
});

import { expect, openPhone, pressButton, test } from '../browser/phone';
import { captureState } from './capture';

test('Start-up', async ({ page }) => {
  await openPhone(page);
  await page.evaluate(() => {
    const { adapters, services } = window.simulator;
    adapters.keyValueStore.getItem = () => new Promise(() => {});
    void services.startup.startApp();
  });
  await captureState(page, 'app-starting');
});

test('Unknown link', async ({ page }) => {
  await openPhone(page, { path: '/no-such-screen' });
  await captureState(page, 'app-unknown-link');
});

test.describe(() => {
  test.use({ expectsErrors: true });

  test('Data that cannot be opened', async ({ page }) => {
    await openPhone(page);
    await page.evaluate(() => {
      const { adapters, services } = window.simulator;
      adapters.database.run('PRAGMA user_version = 999');
      return services.startup.startApp();
    });
    await captureState(page, 'app-newer-data');

    await page.evaluate(() => {
      const { adapters, services } = window.simulator;
      adapters.database.run('PRAGMA user_version = 0');
      return services.startup.startApp();
    });
    await captureState(page, 'app-unreadable-data');
    await pressButton(page, 'Rebuild Library');
    await captureState(page, 'app-rebuild');
  });

  test('Unexpected error', async ({ page }) => {
    await openPhone(page);
    await page.evaluate(() => {
      window.simulator.services.regions.findRegions = () => {
        throw new Error('A screen failed to render');
      };
    });
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureState(page, 'app-unexpected-error');
  });
});

import type { Page } from '@playwright/test';

import { expect, openPhone, pressButton, setSimulatorState, test } from '../browser/phone';
import { captureMainScreen, captureState } from './capture';

function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('onboarding with every permission granted', async ({ page }) => {
  await openPhone(page, { isFirstLaunch: true });
  await captureMainScreen(page, 'onboarding-pending');
  for (const name of ['Camera', 'Microphone', 'Location']) await pressButton(page, `Allow ${name}`);
  await captureState(page, 'onboarding-granted');
  await pressButton(page, 'Continue');
  await captureMainScreen(page, 'onboarding-background-pending');
  for (const name of ['Location “Always”', 'Notifications', 'Photos']) {
    await pressButton(page, `Allow ${name}`);
  }
  await captureState(page, 'onboarding-background-granted');
  await pressButton(page, 'Continue');
  await captureMainScreen(page, 'onboarding-viewfinder');
});

test('onboarding with every permission denied', async ({ page }) => {
  await openPhone(page, { isFirstLaunch: true, simulator: { promptAnswer: 'blocked' } });
  for (const name of ['Camera', 'Microphone', 'Location']) await pressButton(page, `Allow ${name}`);
  await captureState(page, 'onboarding-denied');
  await pressButton(page, 'Continue');
  await captureState(page, 'onboarding-camera-blocker');
  await pressButton(page, 'Continue without camera');
  await page.evaluate(() => {
    const { store } = window.simulator;
    store.setState({ permissions: { ...store.getState().permissions, location: 'granted' } });
  });
  for (const name of ['Location “Always”', 'Notifications', 'Photos']) {
    await pressButton(page, `Allow ${name}`);
  }
  await captureState(page, 'onboarding-background-denied');
});

test('Settings and its pages', async ({ page }) => {
  await openPhone(page, { path: '/settings' });
  await page.evaluate(async () => {
    await window.simulator.fillStorage({ isLocked: true, freeGB: 17.4 });
    await window.simulator.fillStorage({ isLocked: false, freeGB: 7.6 });
  });
  await captureMainScreen(page, 'settings-storage-and-recording');
  await chooseOption(page, /^5 GB/);
  await captureState(page, 'settings-lowering-limit');
  await pressButton(page, 'Cancel');
  await chooseOption(page, 'Front');
  await expect(page.getByText(/can't record in 4K/)).toBeVisible();
  await captureState(page, 'settings-unsupported-resolution');
  await scrollToText(page, 'Impact detection');
  await captureMainScreen(page, 'settings-navigation');
  await scrollToText(page, 'Permissions');
  await captureState(page, 'settings-permissions-and-app');

  for (const name of ['About', 'Privacy']) {
    await pressButton(page, name);
    await captureState(page, `settings-${name.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Licences');
  await pressButton(page, '@babel/code-frame');
  await captureState(page, 'settings-licences');
  await pressButton(page, 'Back');
  await pressButton(page, 'Aim your camera');
  await captureState(page, 'settings-viewfinder');
  await pressButton(page, 'Done');

  await setSimulatorState(page, { capacityGB: 15 });
  await page.evaluate(() => {
    const { services } = window.simulator;
    return services.settings.updateSettings({ isLimitConfirmed: false });
  });
  await scrollToText(page, 'Storage');
  await captureState(page, 'settings-limit-warnings');
});

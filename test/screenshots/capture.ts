import type { Page } from '@playwright/test';

import { expect, LANDSCAPE_SIZE, PHONE_SIZE } from '../browser/phone';

const SMALL_PHONE_SIZE = { width: 320, height: 640 };
const LARGE_TEXT_SCALE = 1.3;
const MIN_TOUCH_SIZE = 48;
export const HIDE_DEVELOPER_OVERLAYS =
  '.__expo_fast_refresh, #error-toast, #error-overlay { display: none !important }';

export async function waitForMaps(page: Page) {
  await page.waitForTimeout(500);
  // A map that follows the car never becomes idle for long, so a timeout is not a failure.
  await page
    .waitForFunction(
      () =>
        [...document.querySelectorAll<HTMLElement>('[data-map-idle]')].every(
          (map) => map.offsetParent === null || map.dataset.mapIdle === 'true',
        ),
      null,
      { timeout: 5000 },
    )
    .catch(() => {});
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForMaps(page);
  await page.screenshot({ path: `screenshots/${fileName}.png`, style: HIDE_DEVELOPER_OVERLAYS });
}

/** Scales every font size and line height that a style sheet sets, as the phone's text size does. */
function scaleText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (style[property].endsWith('px'))
          style[property] = `${parseFloat(style[property]) * factor}px`;
      }
    }
  }, scale);
}

async function expectUsableControls(page: Page) {
  const faults = await page.evaluate((minSize) => {
    const selector =
      '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((control) => control.offsetParent !== null)
      .filter(
        (control) =>
          !control.ariaLabel || Math.min(control.offsetWidth, control.offsetHeight) < minSize,
      )
      .map(
        (control) =>
          `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
      );
  }, MIN_TOUCH_SIZE);
  expect.soft(faults, 'controls without a label or under the touch size').toEqual([]);
}

/** Saves the screen in dark and light, and checks the label and touch size of each control. */
export async function captureState(page: Page, name: string) {
  await saveScreenshot(page, `${name}-dark`);
  await expectUsableControls(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  // react-native-web misses the change if the app renders before the browser has reported it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Like `captureState`, and also at 320 pt wide, with 130% text and in landscape. */
export async function captureMainScreen(page: Page, name: string) {
  await captureState(page, name);
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}-large-text`);
  await scaleText(page, 1 / LARGE_TEXT_SCALE);
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await saveScreenshot(page, `${name}-320`);
  await page.setViewportSize(LANDSCAPE_SIZE);
  await saveScreenshot(page, `${name}-landscape`);
  await page.setViewportSize(PHONE_SIZE);
}

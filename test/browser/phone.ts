import { test as baseTest, expect, type Frame, type Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import type {} from '../../dev/simulator/Simulator';
import type { SimulatorState } from '../../dev/simulator/simulatorStore';
import { DOUBLE_TAP_WINDOW_MS } from '../../src/hooks/useDoubleTapGuard';
import { createPermissionState } from '../fakes/FakePermissionGateway';

export const PHONE_SIZE = { width: 393, height: 852 };
export const LANDSCAPE_SIZE = { width: 852, height: 393 };

/** Messages of the browser's software renderer and of libraries, which the app cannot change. */
const FOREIGN_WARNINGS = [
  'GL Driver Message',
  'style props are deprecated',
  'props.pointerEvents is deprecated',
  '[Reanimated] Reduced motion setting is enabled',
  // @gorhom/bottom-sheet, on the web only, whenever its scroll view mounts or unmounts.
  'could not find scrollable ref!',
  "Couldn't find the scrollable node handle id!",
];

/** Like Playwright's `test`, but fails when the console shows an error or warning. */
export const test = baseTest.extend<{ expectsErrors: boolean }>({
  expectsErrors: [false, { option: true }],
  page: async ({ page, expectsErrors }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      const isForeign = FOREIGN_WARNINGS.some((warning) => message.text().includes(warning));
      if (isProblem && !isForeign) problems.push(message.text().slice(0, 400));
    });
    await runTest(page);
    if (!expectsErrors) expect(problems).toEqual([]);
  },
});

export { expect };

interface OpenPhoneOptions {
  path?: string;
  /** A first launch: onboarding shows and no permission has been asked. */
  isFirstLaunch?: boolean;
  simulator?: Partial<SimulatorState>;
}

export async function waitForApp(page: Page | Frame) {
  await page.waitForFunction(() => window.simulator !== undefined, null, { timeout: 60_000 });
}

/** Stores the state that the preview starts from, on 10 January 2027 at 14:09. */
export async function seedPreview(
  page: Page,
  { isFirstLaunch = false, simulator }: OpenPhoneOptions,
) {
  const permissions = createPermissionState(isFirstLaunch ? 'undetermined' : 'granted');
  const settings = { storageLimitGB: 20, isLimitConfirmed: true, hasCompletedOnboarding: true };
  const storedValues = {
    'preview.simulator': JSON.stringify({ state: { permissions, ...simulator }, version: 0 }),
    'preview.wallOffsetMs': String(Date.UTC(2027, 0, 10, 14, 9) - Date.now()),
    ...(isFirstLaunch ? {} : { 'wayreel.settings': JSON.stringify(settings) }),
  };
  await page.addInitScript((values) => {
    for (const [key, value] of Object.entries(values)) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
    }
  }, storedValues);
}

/** Opens the phone's page alone, without the frame and controls. */
export async function openPhone(page: Page, { path = '/', ...options }: OpenPhoneOptions = {}) {
  await seedPreview(page, options);
  await page.addInitScript(() => void (window.name = 'phone'));
  await page.setViewportSize(PHONE_SIZE);
  await page.goto(path, { timeout: 170_000 });
  await waitForApp(page);
}

let lastPressMs = 0;

/** Waits out the double-tap window first, since the app ignores a second tap at one position. */
export async function pressButton(page: Page, name: string | RegExp) {
  await setTimeout(Math.max(0, lastPressMs + DOUBLE_TAP_WINDOW_MS - Date.now()));
  await page.getByRole('button', { name, exact: true }).first().click();
  lastPressMs = Date.now();
}

export function openTab(page: Page, name: 'Map' | 'Routes' | 'Library' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export function setSimulatorState(page: Page | Frame, state: Partial<SimulatorState>) {
  return page.evaluate((changes) => window.simulator.store.setState(changes), state);
}

export function fastForward(page: Page | Frame, durationS: number) {
  return page.evaluate((seconds) => window.simulator.fastForward(seconds), durationS);
}

export async function restartApp(page: Page) {
  const reloaded = page.waitForEvent('load');
  await page.evaluate(() => void window.simulator.restartApp());
  await reloaded;
  await waitForApp(page);
}

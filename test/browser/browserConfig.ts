import type { PlaywrightTestConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import path from 'node:path';

const port = Number(process.env.PREVIEW_PORT ?? 8091);

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}

/** Shared by the browser tests and the screenshots. */
export const browserConfig: PlaywrightTestConfig = {
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: Number(process.env.BROWSER_WORKERS ?? 2),
  reporter: 'list',
  outputDir: path.resolve('test-results'),
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    // Without a GPU, a gliding map and a moving scene would take most of the processor.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: path.resolve('.'),
    url: `http://127.0.0.1:${port}`,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
};

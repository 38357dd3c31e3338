import { defineConfig } from '@playwright/test';

import { browserConfig } from '../browser/browserConfig';

export default defineConfig(browserConfig, {
  testDir: '.',
  timeout: 600_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
});

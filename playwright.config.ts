import { defineConfig } from '@playwright/test';

import { browserConfig } from './test/browser/browserConfig';

export default defineConfig({ ...browserConfig, testDir: 'test/browser' });

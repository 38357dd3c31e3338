import { defineConfig } from 'vitest/config';

// Logic tests are *.test.ts. Tests that need React Native are *.test.tsx and run under Jest.
export default defineConfig({
  test: {
    include: ['{src,dev,modules,plugins,scripts,test}/**/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});

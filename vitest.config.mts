import { defineConfig } from 'vitest/config';

// Logic tests are *.test.ts. Tests that need React Native are *.test.tsx and run under Jest.
export default defineConfig({
  test: {
    include: ['{src,dev,modules,plugins,scripts,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

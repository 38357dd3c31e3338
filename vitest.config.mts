import { defineConfig } from 'vitest/config';

/** These mock modules, so each file needs its own module cache. */
const ADAPTER_TESTS = 'src/adapters/**/*.test.ts';

// Logic tests are *.test.ts. Tests that need React Native are *.test.tsx and run under Jest.
export default defineConfig({
  test: {
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'adapters', include: [ADAPTER_TESTS] } },
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['{src,dev,modules,plugins,scripts,test}/**/*.test.ts'],
          exclude: [ADAPTER_TESTS],
          isolate: false,
        },
      },
    ],
  },
});

import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['tests/{rules,integration}/**/*.test.ts'];
const BUILD_TESTS = ['tests/build/*.test.ts'];
/** These replace modules. The other unit tests share one module cache per worker, so each restores what it changes. */
const ISOLATED_TESTS = ['{components,hooks,services}/**/*.test.{ts,tsx}', 'sync/upgrades.test.ts'];

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'build', include: BUILD_TESTS } },
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', ...EMULATOR_TESTS, ...BUILD_TESTS, ...ISOLATED_TESTS],
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: 'integration', include: EMULATOR_TESTS, expect: { poll: { timeout: 60_000 } } },
      },
    ],
  },
});

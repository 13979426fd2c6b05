import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['tests/{rules,integration}/**/*.test.ts'];
const BUILD_TESTS = ['tests/build/*.test.ts'];

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'build', include: BUILD_TESTS } },
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', ...EMULATOR_TESTS, ...BUILD_TESTS],
        },
      },
      {
        extends: true,
        test: { name: 'integration', include: EMULATOR_TESTS, expect: { poll: { timeout: 60_000 } } },
      },
    ],
  },
});

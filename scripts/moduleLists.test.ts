import { expect, test } from 'vitest';

import { assertProductionModules } from './moduleLists';

test.each(['/dev/config.ts', 'dev/config.ts', '../dev/config.ts', 'tests/support/random.ts'])(
  'refuses a bundle with %s',
  (modulePath) => {
    expect(() => assertProductionModules('app', '/index.ts', ['/index.ts', modulePath])).toThrow(modulePath);
  },
);

test('refuses a module list without the entry, which would prove nothing', () => {
  expect(() => assertProductionModules('app', '/index.ts', [])).toThrow('lacks its entry');
});

test("accepts a dependency's own dev directory", () => {
  expect(() =>
    assertProductionModules('app', '/index.ts', ['/index.ts', '/node_modules/library/dev/index.js']),
  ).not.toThrow();
});

import { expect, test } from 'vitest';

import { getClientKey } from './clientKey';

test.each([
  [undefined, ''],
  ['198.51.100.7, 192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0'],
])('the key of X-Forwarded-For %j is %j', (forwardedFor, expectedKey) => {
  expect(getClientKey(forwardedFor)).toBe(expectedKey);
});

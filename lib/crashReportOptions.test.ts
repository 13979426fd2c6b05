import * as Sentry from '@sentry/browser';
import { expect, test } from 'vitest';

import { CRASH_REPORT_OPTIONS } from './crashReportOptions';

const PERSONAL_VALUES = ['Alex Rivera', 'alex@example.com', '+12025550123', '39.7392', 'user-4711'];

// The React Native SDK needs native modules. It shares its event pipeline with the browser SDK, which it bundles.
async function captureRequestBodies(options) {
  const bodies = [];
  Sentry.getIsolationScope().clear();
  Sentry.init({
    ...options,
    dsn: 'https://key@sentry.invalid/1',
    transport: (transportOptions) =>
      Sentry.createTransport(transportOptions, async ({ body }) => {
        bodies.push(body);
        return {};
      }),
  });
  Sentry.setUser({ id: 'user-4711', email: 'alex@example.com' });
  Sentry.setContext('device', { model: 'Pixel 9', name: 'Phone of Alex Rivera' });
  Sentry.setExtra('coordinates', { lat: 39.7392 });
  Sentry.addBreadcrumb({ category: 'console', message: 'Code sent to +12025550123' });
  Sentry.captureException(
    new SyntaxError('Unexpected token in "Alex Rivera"', { cause: new Error('alex@example.com') }),
  );
  await Sentry.close();
  return bodies.join('\n');
}

test('the default options would send each personal value', async () => {
  const sentText = await captureRequestBodies({});
  expect(PERSONAL_VALUES.filter((value) => sentText.includes(value))).toEqual(PERSONAL_VALUES);
});

test('a crash report has the error type, stack and device model, and no personal value', async () => {
  const sentText = await captureRequestBodies(CRASH_REPORT_OPTIONS);
  expect(PERSONAL_VALUES.filter((value) => sentText.includes(value))).toEqual([]);
  for (const expectedText of ['SyntaxError', 'captureRequestBodies', 'Pixel 9'])
    expect(sentText).toContain(expectedText);
});

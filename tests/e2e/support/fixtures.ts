import { expect, test as baseTest } from '@playwright/test';

import { LOOPBACK_HOST } from '@/dev/config';
import { getTranslator } from '@/locales/translator';
import { getManifestKey } from '@/sync/replica/manifest';
import { createTestSignIn, readStoredRecord, TEST_PORTS } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';

import { isBackfillHeld } from './backfill';
import { installCanvasCamera } from './camera';
import { collectPageErrors } from './pageErrors';

export { expect };

export const APP_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.app}`;

function hideDevPanelHandle() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[data-testid="dev-panel-handle"] { display: none !important; }');
  document.adoptedStyleSheets.push(sheet);
}

/** Also makes `locale` the user's language, which a signed-in device follows. */
export async function createLocalizedSignIn(company, userId, locale) {
  if ((await readStoredRecord(company, 'users', userId)).locale !== locale)
    await pushOperation(company, userId, 'updateProfile', { locale });
  return createTestSignIn(company.companyId, userId);
}

/**
 * Waits until the device listens for changes and, unless a test holds them, has stored the records that load behind
 * the screens, such as history and prices.
 */
export async function waitForAllRecords(page, { companyId }, userId) {
  await page.waitForFunction(() => globalThis.toolmusterDev.services.backend.hasListened(), null, {
    polling: 50,
    timeout: 90_000,
  });
  if (isBackfillHeld(page)) return;
  const manifestKey = getManifestKey({ companyId, userId });
  const readManifest = () =>
    page.evaluate(
      async (key) => String(await globalThis.toolmusterDev.services.keyValueStore.getValues([key])),
      manifestKey,
    );
  await expect.poll(readManifest, { intervals: [50], timeout: 90_000 }).toContain('"pageTokens":[]');
}

/** Starts the app again. A read queues behind the writes in progress, which a reload alone could abort. */
export async function restartApp(page) {
  await page.evaluate(() => globalThis.toolmusterDev.services.keyValueStore.getValues(['']));
  await page.reload();
}

/** Signs in with a token of the test backend, and waits for Home and all records. */
export async function signInAs(page, company, userId, locale = 'en') {
  await page.waitForFunction(() => globalThis.toolmusterDev);
  await page.evaluate(
    (signIn) => globalThis.toolmusterDev.startTestSession(signIn),
    await createLocalizedSignIn(company, userId, locale),
  );
  await expect(page.getByRole('tab', { name: getTranslator(locale)('tabs.Home') })).toBeVisible({
    timeout: 90_000,
  });
  await waitForAllRecords(page, company, userId);
}

/** Shows a screen directly, for tests that are not about the way to it. */
export async function openRoute(page, name, params) {
  await page.evaluate(
    ([routeName, routeParams]) => globalThis.toolmusterDev.openRoute(routeName, routeParams),
    [name, params],
  );
}

/** Screens below the top one stay in the DOM, hidden, so text is looked up among visible elements only. */
export function findText(scope, text, options = { exact: true }) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function findToolCard(page, assetNo) {
  return page.getByTestId(`tool-${assetNo}`).filter({ visible: true });
}

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export const test = baseTest.extend({
  /** Any entry that is left at the end fails the test. A test removes those that it causes on purpose. */
  pageErrors: async ({}, provideFixture) => {
    const errors = [];
    await provideFixture(errors);
    expect(errors).toEqual([]);
  },

  /** Returns a function that opens a page in a new browser context. */
  openPage: async ({ browser, pageErrors }, provideFixture) => {
    const contexts = [];
    await provideFixture(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Returns a function that opens the app as one more phone, signed in as `userId` if that is given. */
  openPhone: async ({ openPage }, provideFixture) => {
    await provideFixture(
      async ({ company, userId, locale = 'en', url = APP_URL, ...contextOptions } = {}) => {
        const page = await openPage({
          viewport: { width: 390, height: 780 },
          locale: `${locale}-US`,
          permissions: ['camera'],
          ...contextOptions,
        });
        await page.context().addInitScript(hideDevPanelHandle);
        if (contextOptions.permissions?.includes('camera') ?? true)
          await page.context().addInitScript(installCanvasCamera);
        await page.goto(url);
        if (userId) await signInAs(page, company, userId, locale);
        return page;
      },
    );
  },
});

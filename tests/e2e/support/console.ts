import { en as consoleStrings } from '@/console/src/locales/en';
import { SECTION_GROUPS } from '@/console/src/shell/sections';
import { LOOPBACK_HOST } from '@/dev/config';
import { TEST_PORTS } from '@/tests/support/emulator';

import { createLocalizedSignIn, expect, waitForAllRecords } from './fixtures';

export const CONSOLE_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.console}`;

/** Opens the console in a desktop window, signed in as `userId` if that is given. */
export async function openConsole(
  openPage,
  { company, userId, locale = 'en', path = '/', ...contextOptions } = {},
) {
  const page = await openPage({
    viewport: { width: 1280, height: 800 },
    locale: `${locale}-US`,
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  // The first request of a run waits for the build.
  await page.goto(CONSOLE_URL + path, { timeout: 120_000 });
  if (!userId) return page;
  await page.waitForFunction(() => globalThis.toolmusterDev);
  await page.evaluate(
    async ({ token, session }) => {
      await globalThis.toolmusterDev.signInWithToken(token);
      localStorage.setItem('toolmuster.session', JSON.stringify(session));
    },
    await createLocalizedSignIn(company, userId, locale),
  );
  await page.reload();
  await expect(page.getByRole('banner')).toBeVisible({ timeout: 90_000 });
  await waitForAllRecords(page, company, userId);
  return page;
}

export async function openSection(page, name) {
  const titleGroups = SECTION_GROUPS.map((group) => group.map((section) => consoleStrings.sections[section]));
  const [mainTitle] = titleGroups.find((titles) => titles.includes(name));
  for (const title of new Set([mainTitle, name]))
    await page.getByRole('navigation').getByRole('link', { name: title, exact: true }).click();
  await expect(page.getByRole('heading', { name, level: 1, exact: true })).toBeVisible();
}

export async function chooseOption(page, label, optionName) {
  await page.getByRole('combobox', { name: label, exact: true }).last().click();
  await page.getByRole('option', { name: optionName }).first().click();
}

export async function chooseRowAction(page, rowName, actionName) {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: actionName, exact: true }).click();
}

/** Fills the open dialog's text fields, which `values` names by label, and submits it. */
export async function submitDialog(page, values = {}, buttonName = 'Save') {
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(values))
    await dialog.getByLabel(label, { exact: true }).fill(value);
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(dialog).toBeHidden();
}

export async function uploadFile(page, name, content) {
  await page.locator('input[type=file]').setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

/** Clicks a button and returns the path of the file that it saves. */
export async function downloadWith(page, buttonName, role = 'button') {
  const download = page.waitForEvent('download');
  await page.getByRole(role, { name: buttonName }).click();
  return (await download).path();
}

export function findRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

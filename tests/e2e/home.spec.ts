import { seedSampleCompany } from '@/tests/support/emulator';

import { expect, restartApp, test } from './support/fixtures';

/** Runs in the page. Keeps each distinct list of section titles that it has shown. */
function recordSectionTitles() {
  globalThis.titleLists = [];
  new MutationObserver(() => {
    const titles = Array.from(
      document.querySelectorAll('h2'),
      (heading) => heading.textContent.split('\u00A0')[0],
    );
    if (String(titles) !== String(globalThis.titleLists.at(-1))) globalThis.titleLists.push(titles);
  }).observe(document, { childList: true, subtree: true });
}

test('a section that takes longer at the start moves no section that is already shown', async ({
  openPhone,
}) => {
  const page = await openPhone({ company: await seedSampleCompany(), userId: 'warehouse' });
  await page.addInitScript(recordSectionTitles);
  await restartApp(page);
  await expect(page.getByRole('heading', { name: 'Inspections due' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'My tools' })).toBeVisible();

  const titleLists = await page.evaluate(() => globalThis.titleLists);
  const finalTitles = titleLists.at(-1);
  expect(titleLists).toEqual(titleLists.map((titles) => finalTitles.slice(0, titles.length)));
});

import { seedSampleCompany, seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool } from '@/tests/support/testCompany';

import { openConsole, submitDialog } from './support/console';
import { expect, findButton, openRoute, test } from './support/fixtures';
import { listTextLayoutViolations } from './support/screenAudits';
import { listScreenVisits, setEnglishLocales } from './support/screenCatalog';
import { callRadio } from './support/tags';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' };

/** Lists the controls inside `scopeSelector` that show through where `toast` is. */
function listCoveredControls(toast, scopeSelector = 'body') {
  return toast.evaluate((element, selector) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const labels = new Set();
    for (let x = left + 1; x < right; x += 12) {
      for (let y = top + 1; y < bottom; y += 12) {
        for (const other of document.elementsFromPoint(x, y)) {
          if (other.matches(`${selector} :is(a, button, input, [role="tab"])`) && !element.contains(other))
            labels.add(other.ariaLabel ?? other.textContent);
        }
      }
    }
    return [...labels];
  }, scopeSelector);
}

/** Takes `banner` out of the layout, and lists the controls that this moves. */
function listControlsMovedBy(banner) {
  return banner.evaluate(async (element) => {
    const getTop = (control) => control.getBoundingClientRect().top;
    async function waitForLayout() {
      for (let frameCount = 0; frameCount < 5; frameCount += 1) await new Promise(requestAnimationFrame);
    }
    await waitForLayout();
    for (;;) {
      const controls = [
        ...document.querySelectorAll(
          ':is(button, input, [role="radio"], [role="tab"]):not([role="dialog"] *)',
        ),
      ];
      const tops = controls.map(getTop);
      const pageText = document.body.textContent;
      element.style.display = 'none';
      await waitForLayout();
      const labels = controls
        .filter((control, index) => control.checkVisibility() && getTop(control) !== tops[index])
        .map((control) => control.ariaLabel ?? control.textContent);
      if (labels.length === 0 || document.body.textContent === pageText) return labels;
      // Content that arrived meanwhile, such as a section whose index was being built, also moves controls.
      element.style.display = '';
      await waitForLayout();
    }
  });
}

test('a banner moves no control on any screen', async ({ openPhone }) => {
  const company = await seedSampleCompany(setEnglishLocales);
  const movedControls = [];
  for (const [userId, visits] of Object.entries(listScreenVisits(company))) {
    const page = await openPhone({ company, userId, ...SMALL_PHONE });
    await page.context().setOffline(true);
    await callRadio(page, 'setBeacons', []);
    // The Sync screen has no banner.
    for (const [name, params] of visits.filter(([routeName]) => routeName !== 'SyncQueue')) {
      await openRoute(page, name, params);
      movedControls.push(
        ...(await listControlsMovedBy(findButton(page, /^Offline/))).map((label) => `${name}: ${label}`),
      );
    }
  }
  expect(movedControls).toEqual([]);
});

test('a toast with Undo breaks no word in Spanish, on a narrow phone with large text', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => addTool(builder, { id: 'saw' }));
  const page = await openPhone({
    company,
    userId: 'foreman',
    locale: 'es',
    viewport: { width: 320, height: 640 },
  });
  await openRoute(page, 'Transfer', { toolIds: ['saw'], toUserId: 'crew' });
  await findButton(page, 'Confirmar transferencia').click();
  const toast = page.getByRole('status').filter({ hasText: /herramienta.*Deshacer/ });
  await expect(toast).toBeVisible();
  expect(await listTextLayoutViolations(page, 1.5)).toEqual([]);
  await expect(toast).toBeVisible();
});

test('a toast covers no control, and its Undo outlasts a message and a sheet', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) =>
    ['saw', 'drill'].forEach((id) => addTool(builder, { id })),
  );
  const page = await openPhone({ company, userId: 'foreman', ...SMALL_PHONE });
  const toast = page.getByRole('status').filter({ hasText: /List cleared|Alex Crew/ });
  const sendMessage = (body) => pushOperation(company, 'crew', 'sendMessage', { toUserId: 'foreman', body });
  await sendMessage('First');
  expect(await listCoveredControls(toast)).toEqual([]);

  await openRoute(page, 'Transfer', { toolIds: ['saw', 'drill'], toUserId: 'crew-2' });
  await findButton(page, 'Clear the list').click();
  expect(await listCoveredControls(toast)).toEqual([]);
  await Promise.all([sendMessage('Second'), findButton(page, 'Pick from a list').click()]);
  await findButton(page, 'Close').click({ trial: true });
  expect(await listCoveredControls(toast, '[role="dialog"]')).toEqual([]);
  await findButton(page.getByRole('dialog'), 'Undo').click();
  await expect(toast).toContainText('Second');
  await findButton(page, 'Close').click();
  await expect(findButton(page, /^Confirm transfer/)).toBeEnabled();
});

test('a console toast covers no control of the page or of a dialog', async ({ openPage }) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, {
    company,
    userId: 'manager',
    path: '/#/places',
    viewport: { width: 800, height: 500 },
  });
  const addButton = page.getByRole('button', { name: /^Add/ }).first();
  const toast = page.getByRole('alert').filter({ hasText: 'Saved' });
  await addButton.click();
  await submitDialog(page, { Name: 'Trailer' });
  await addButton.click();
  expect(await listCoveredControls(toast)).toEqual([]);
});

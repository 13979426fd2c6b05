import { readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { showImage, showLabel } from './support/camera';
import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';
import { recordInteractions, scanWithHandheld } from './support/scanner';

test('the camera reads each symbology, and handles shared, unknown and badge codes', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { barcode: '4123450067822' });
    addTool(builder, { barcode: '4123450067822' });
    addTool(builder, { barcode: '073200001580' });
  });
  const page = await openPhone({
    company,
    userId: 'foreman',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await findButton(page, 'Turn the light on').click();

  for (const [symbology, text, expectedName] of [
    ['code128', 'TL-1', 'Drill 1'],
    ['code39', 'TL-2', 'Drill 2'],
    ['upca', '073200001580', 'Drill 3'],
    ['gs1datamatrix', '(01)00073200001580(21)S9', 'Drill 3'],
  ]) {
    await showLabel(page, text, symbology);
    await expect(page.getByTestId('tool-summary')).toContainText(expectedName);
    await expect(page.locator('video')).toHaveCount(0);
    await showImage(page, null);
    await findButton(page, 'Back').click();
    await expect(findButton(page, 'Turn the light on')).toBeVisible();
  }

  await showLabel(page, '4123450067822', 'ean13');
  await expect(page.getByRole('radio')).toHaveText([/TL-1/, /TL-2/]);
  await showImage(page, null);
  await page.getByRole('radio', { name: /TL-2/ }).click();
  await expect(page.getByTestId('tool-summary')).toContainText('Drill 2');
  await findButton(page, 'Back').click();

  await showLabel(page, 'https://assets.example.com/hardware/1');
  const sheet = page.getByRole('dialog', { name: 'Not registered' });
  await findButton(sheet, 'Copy code').click();
  await expect(findText(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'https://assets.example.com/hardware/1',
  );
  await expect(findButton(sheet, 'Link to a tool')).toBeVisible();
  await expect(findButton(sheet, 'Register tool')).toBeHidden();
  await showLabel(page, getLabelUrl('user', company.getRecord('users', 'crew')));
  await findButton(sheet, 'Close').click();

  await expect(findText(page, 'Scan badges inside a transfer')).toBeVisible();
  await findButton(page, 'Start a transfer').click();
  await expect(findButton(page, 'To: Alex Crew')).toBeVisible();

  await test.step('the scan line stops under reduced motion', async () => {
    await expect(page.getByTestId('scan-line')).not.toHaveCSS('animation-name', 'none');
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(page.getByTestId('scan-line')).toHaveCSS('animation-name', 'none');
  });
});

test('with the camera denied, manual entry and a handheld scanner still work', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    for (const holderUserId of ['crew', 'crew', 'crew', 'crew-2']) addTool(builder, { holderUserId });
  });
  const page = await openPhone({ company, userId: 'crew', permissions: [] });
  await openRoute(page, 'Transfer');
  await expect(findText(page, 'The camera is off')).toBeVisible();

  await findButton(page, 'Type a code').click();
  const codeField = page.getByLabel('Code or asset number');
  await expect(codeField).toBeFocused();
  await page.keyboard.type(' tl-19\n');
  await expect(findText(page, 'Not registered')).toBeVisible();
  await page.keyboard.press('Backspace');
  await findButton(page, 'Look up').click();
  await expect(findToolCard(page, 'TL-1')).toBeVisible();

  const readInteractions = await recordInteractions(page);
  await scanWithHandheld(page, ']C0TL-2\nTL-2\nTL-4');
  await expect(
    findText(page, 'TL-4: Only its holder, a foreman or the warehouse can do this.'),
  ).toBeVisible();
  await expect.poll(readInteractions).toMatchObject({ sounds: ['added', 'duplicate', 'refused'] });
  expect(new Set((await readInteractions()).vibrations).size).toBe(3);

  await scanWithHandheld(page, 'UNKNOWN');
  await expect(page.getByRole('dialog', { name: 'Not registered' })).toBeVisible();
  await scanWithHandheld(page, 'TL-3', '');
  await expect(findToolCard(page, 'TL-3')).toBeVisible();

  await findButton(page, 'Choose where they go').click();
  await page.getByRole('searchbox').pressSequentially('blake', { delay: 100 });
  await expect(page.getByRole('searchbox')).toHaveValue('blake');
  await page.getByRole('radio', { name: /Blake Crew/ }).click();
  await scanWithHandheld(page, getLabelUrl('user', company.getRecord('users', 'foreman')));
  await expect(findButton(page, 'To: Fran Foreman')).toBeVisible();
});

test('typed text is offered and not opened, and a handheld scanner links a spare to a kit', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    builder.addRecord('kits', { id: 'kit', name: 'Rough-in kit', qrCode: builder.createLabelCode() });
    addTool(builder, { name: 'Band saw', kitId: 'kit' });
  });
  const page = await openPhone({ company, userId: 'foreman', permissions: [] });
  await openRoute(page, 'Scan');
  await findButton(page, 'Type a code').click();
  await page.getByLabel('Code or asset number').fill('bandsaws');
  await findButton(page, 'Look up').click();
  await page.getByRole('dialog').getByText('Band saw').click();
  await expect(page.getByTestId('tool-summary')).toBeVisible();
  await findButton(page, 'Back').click();

  await scanWithHandheld(page, 'httpsÑ--tools.example.com-t-7K2M9XQ4TD');
  await findButton(page, 'Link to a tool or kit').click();
  await page.getByRole('radio', { name: 'Kit' }).click();
  await findText(page, 'Rough-in kit').click();
  await findButton(page, 'Link kit label').click();
  await expect
    .poll(() => readStoredRecord(company, 'kits', 'kit'))
    .toMatchObject({ aliasCodes: ['7K2M9XQ4TD'] });
});

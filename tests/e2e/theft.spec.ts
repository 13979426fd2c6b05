import { readFile } from 'node:fs/promises';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { extractPdfText } from '@/tests/support/extractPdfText';
import { addPool } from '@/tests/support/pools';
import { addPricedTool, IN_CREW_VAN, setPurchase } from '@/tests/support/thefts';

import { chooseOption, downloadWith, findRow, openConsole, submitDialog } from './support/console';
import { expect, test } from './support/fixtures';

function loadVan(company) {
  const details = { make: 'Arden', model: 'RH-40', purchaseDate: '2025-03-14' };
  addPricedTool(company, 129_999, { name: 'Rotary hammer', serialNumber: '00731', ...details });
  addPricedTool(company, 45_050, { name: 'Band saw', serialNumber: 'J77AD220412345' });
  addPricedTool(company, null, { name: 'Clamp meter', serialNumber: 'CM-88/2' });
  addPricedTool(company, 20_000, { name: 'Ladder', serialNumber: 'LAD-1' });
  for (const id of addPool(company, 5, IN_CREW_VAN).toolIds) setPurchase(company, id, 3500);
}

async function expectTheftPdf(page) {
  const text = await extractPdfText(await readFile(await downloadWith(page, 'Download PDF')));
  for (const expectedLine of [
    /Case number +27-004211/,
    /Band saw +J77AD220412345 +\$450\.50/,
    /Clamp meter +CM-88\/2 +Not recorded/,
    /3 × Extension cord +\$105\.00/,
    /Rotary hammer +Arden +RH-40 +00731 +Mar 14, 2025 +\$1,299\.99/,
    /Total +\$1,855\.49/,
    /1 tool has no purchase cost/,
  ])
    expect(text).toMatch(expectedLine);
  expect(text).not.toContain('LAD-1');
}

test('acceptance 22: the PDF of a van’s theft report has every serial and the right total', async ({
  openPage,
}) => {
  const company = await seedTestCompany(loadVan);
  const page = await openConsole(openPage, { company, userId: 'warehouse', path: '/#/reports/theft' });
  await page.getByRole('link', { name: 'Report a theft' }).click();
  await chooseOption(page, 'Stolen from', 'Van 1');
  await page.getByLabel('Select all rows').check();
  await page.getByLabel('Select Ladder').uncheck();
  await page.getByRole('button', { name: 'Report stolen' }).click();
  await page.getByRole('dialog').getByLabel('Extension cord').fill('3');
  await submitDialog(page, { 'Case number (optional)': '27-004211' }, 'Report 6 tools stolen');
  await expectTheftPdf(page);
  await expect
    .poll(async () =>
      (await listStoredRecords(company, 'tools')).filter(({ status }) => status === 'missing'),
    )
    .toHaveLength(6);

  const managerPage = await openConsole(openPage, { company, userId: 'manager', path: '/#/reports/theft' });
  await findRow(managerPage, '27-004211').getByRole('button').click();
  await expectTheftPdf(managerPage);
});

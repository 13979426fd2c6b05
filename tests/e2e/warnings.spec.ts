import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addFailedHarness } from '@/tests/support/inspections';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';
import { addLift, addLiftCard, addMeter } from '@/tests/support/warnings';

import { expectStoredCustody } from './support/custody';
import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';
import { recordInteractions, scanWithHandheld } from './support/scanner';

const OVERDUE_TEXT = 'Calibration is overdue';
const CARD_TEXT = 'Alex Crew’s Aerial Lift card expired Jan 31, 2020';

test('acceptance 20: an overdue meter and a lift for someone whose card has expired warn before confirming', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'drill' });
    addMeter(builder, '2020-01-01', { id: 'meter' });
    addLift(builder, { id: 'lift' });
    addLiftCard(builder, 'crew', { expiresOn: '2020-01-31' });
  });
  const [warehouse, crew] = await Promise.all(
    ['warehouse', 'crew'].map((userId) => openPhone({ company, userId })),
  );
  await openRoute(warehouse, 'Transfer', { toUserId: 'crew' });
  const readInteractions = await recordInteractions(warehouse);

  for (const [toolId, expectedText, expectedSound] of [
    ['meter', OVERDUE_TEXT, 'warning'],
    ['drill', 'Drill 1', 'added'],
    ['lift', CARD_TEXT, 'warning'],
  ]) {
    const tool = company.getRecord('tools', toolId);
    await scanWithHandheld(warehouse, getLabelUrl('tool', tool));
    await expect(findToolCard(warehouse, tool.assetNo)).toContainText(expectedText);
    await expect.poll(async () => (await readInteractions()).sounds.at(-1)).toBe(expectedSound);
  }
  await findButton(warehouse, 'Confirm transfer').click();
  for (const text of [OVERDUE_TEXT, CARD_TEXT])
    await expect(warehouse.getByRole('dialog')).toContainText(text);
  await findButton(warehouse, 'Send anyway').click();

  await findButton(crew, 'Accept all').click();
  await expect(crew.getByRole('dialog')).toContainText('Your Aerial Lift card expired Jan 31, 2020');
  await findButton(crew, 'Accept anyway').click();
  await expectStoredCustody(company, Array(3).fill('in_use crew'));
  expect(await listStoredRecords(company, 'cardWarnings')).toMatchObject([
    { toolId: 'lift', userId: 'crew', confirmedByUserId: 'warehouse' },
  ]);
  await expect(warehouse.getByTestId('card-warning-TL-3')).toContainText('Aerial Lift: expired');
  await openRoute(warehouse, 'Tool', { toolId: 'meter' });
  await expect(findText(warehouse, 'Overdue at the time: Calibration')).toBeVisible();
});

test('a repaired harness that has not passed since its failure is due, and warns the sender and the receiver', async ({
  openPhone,
}) => {
  const failedText = 'Inspection failed and has not passed since';
  const company = await seedTestCompany((builder) => addFailedHarness(builder, { id: 'harness' }));
  const [warehouse, crew] = await Promise.all(
    ['warehouse', 'crew'].map((userId) => openPhone({ company, userId })),
  );
  await expect(warehouse.getByTestId('inspection-TL-1')).toContainText('Failed Jan 5, 2026');

  await openRoute(warehouse, 'Transfer', { toUserId: 'crew', toolIds: ['harness'] });
  await findButton(warehouse, 'Confirm transfer').click();
  await expect(warehouse.getByRole('dialog')).toContainText(failedText);
  await findButton(warehouse, 'Send anyway').click();
  await crew.getByRole('button', { name: /^Accept/ }).click();
  await expect(crew.getByRole('dialog')).toContainText(failedText);
  await findButton(crew, 'Accept anyway').click();

  await expect(crew.getByTestId('inspection-TL-1')).toContainText('Failed Jan 5, 2026');
  await openRoute(crew, 'Tool', { toolId: 'harness' });
  await expect(findText(crew, 'Failed and not yet passed at the time: Inspection')).toBeVisible();
});

import { toToolLine } from '@/domain/custody/custodyState';
import { DAY_MS } from '@/domain/time';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTask } from '@/tests/support/fieldRecords';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { showLabel } from './support/camera';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

test('a retired tool and a finished task that have left the phone open on demand', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    builder.now -= 40 * DAY_MS;
    builder.runOperation(
      'warehouse',
      'retireTool',
      toToolLine(addTool(builder, { id: 'drill', category: 'Drills' })),
    );
    const { id: taskId } = addTask(builder);
    builder.runOperation('crew', 'addComment', { taskId, body: 'Ready for inspection' });
    builder.runOperation('foreman', 'completeTask', { taskId });
  });
  const page = await openPhone({ company, userId: 'foreman' });
  const setSignal = (hasSignal) =>
    page.evaluate((value) => globalThis.toolmusterDev.signalSwitch.setValue(value), hasSignal);

  await setSignal(false);
  await showLabel(page, getLabelUrl('tool', company.getRecord('tools', 'drill')));
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(findText(page, 'Retired')).toBeVisible();
  await expect(findText(page, 'The details need a connection')).toBeVisible();
  await setSignal(true);
  await findButton(page, 'Try again').click();
  await expect(page.getByTestId('tool-summary')).toContainText('TL-1 · Drills');

  await openRoute(page, 'PlanSheet', { sheetId: company.listRecords('planSheets')[0].id });
  await findButton(page, 'Finished tasks').click();
  await findButton(page, 'Load older finished tasks').click();
  await page.getByRole('button', { name: 'Mount panel' }).click();
  await expect(findText(page, 'Ready for inspection')).toBeVisible();
  await page.getByRole('button', { name: 'Reopen' }).click();
  await expect.poll(() => listStoredRecords(company, 'comments')).toMatchObject([{ closedAt: null }]);
});

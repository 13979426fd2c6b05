import { seedTestCompany } from '@/tests/support/emulator';
import { addTool } from '@/tests/support/testCompany';

import { expectStoredCustody, openInbox } from './support/custody';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

test('a request waits in the inbox of the holder, who declines one and sends to another', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'drill', holderUserId: 'foreman' });
    builder.addUser({ id: 'crew-3', displayName: 'Third Crew', role: 'crew' });
    builder.runOperation('crew-3', 'requestTool', { toolId: 'drill' });
  });
  const [foreman, crew] = await Promise.all(
    ['foreman', 'crew'].map((userId) => openPhone({ company, userId })),
  );

  await openRoute(crew, 'Tool', { toolId: 'drill' });
  await findButton(crew, 'Ask for this tool').click();
  await expect(findText(crew, 'Your request is waiting for Fran Foreman')).toBeVisible();

  await openInbox(foreman);
  await expect(findText(foreman, 'Requests to answer · 2')).toBeVisible();
  await findButton(foreman, 'Decline: Drill 1, Third Crew').click();
  await findButton(foreman, 'Send: Drill 1, Alex Crew').click();

  await findButton(crew, 'Accept').click();
  await expect(findButton(crew, 'Withdraw request: Drill 1')).toBeHidden();
  await expectStoredCustody(company, ['in_use crew']);
});

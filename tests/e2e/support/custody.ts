import { sortByText } from '@/domain/text';
import { listStoredRecords } from '@/tests/support/emulator';

import { expect, findButton } from './fixtures';

/** Waits until the server's tools, by asset number, have these texts of status and holder or place. */
export async function expectStoredCustody(company, expectedCustody) {
  await expect
    .poll(async () =>
      sortByText(await listStoredRecords(company, 'tools'), (tool) => tool.assetNo).map(
        (tool) => `${tool.status} ${tool.holderUserId ?? tool.expectedPlaceId}`,
      ),
    )
    .toEqual(expectedCustody);
}

export async function openInbox(page) {
  await page.getByRole('tab', { name: 'Inbox' }).click();
}

export async function rejectTool(page, toolName, reason) {
  await findButton(page, `Reject: ${toolName}`).click();
  await page.getByRole('radio', { name: reason }).click();
  await findButton(page, 'Reject tool').click();
}

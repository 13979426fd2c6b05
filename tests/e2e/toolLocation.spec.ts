import { FAKE_COORDINATES } from '@/dev/services/fakeLocationProvider';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { showLabel } from './support/camera';
import { expect, findText, test } from './support/fixtures';

const CASES = [
  { title: 'capture off records a scan without coordinates', isCaptureOn: false, isPermitted: true },
  { title: 'a denied permission records a scan without coordinates', isCaptureOn: true, isPermitted: false },
  {
    title: 'capture on with permission records the coordinates',
    isCaptureOn: true,
    isPermitted: true,
    expectedCoordinates: FAKE_COORDINATES,
  },
];

for (const { title, isCaptureOn, isPermitted, expectedCoordinates } of CASES) {
  test(`acceptance 10: ${title}`, async ({ openPhone }) => {
    let tool;
    const company = await seedTestCompany((records) => {
      records.updateRecord('companies', records.companyId, { locationCaptureEnabled: isCaptureOn });
      tool = addTool(records);
    });
    const page = await openPhone({ company, userId: 'crew' });
    await page.evaluate(
      (value) => globalThis.toolmusterDev.locationPermissionSwitch.setValue(value),
      isPermitted,
    );
    const requestPromise = page.waitForRequest(
      (request) => !!request.postData()?.includes('recordDetections'),
    );

    await showLabel(page, getLabelUrl('tool', tool));
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(page.getByTestId('tool-summary')).toContainText(tool.name);

    // Coordinates that are not to be stored never leave the phone.
    const [operation] = (await requestPromise).postDataJSON().data.operations;
    expect(operation.payload.coordinates).toEqual(expectedCoordinates ?? null);
    await expect.poll(() => listStoredRecords(company, 'seenEvents')).toHaveLength(1);
    const [event] = await listStoredRecords(company, 'seenEvents');
    expect(event).toMatchObject({
      toolId: tool.id,
      type: 'seen',
      lat: null,
      lng: null,
      ...expectedCoordinates,
    });
    expect(event).not.toHaveProperty('userId');
    await expect(findText(page, 'Not scanned yet')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Open map' })).toHaveCount(expectedCoordinates ? 1 : 0);
  });
}

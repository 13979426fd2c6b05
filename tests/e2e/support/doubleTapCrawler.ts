import { difference, isEqual } from 'es-toolkit';

import { doubleTapAt } from './doubleTap';
import { expect, signInAs } from './fixtures';
import { installOutboxProbe, listSubmittedOperations } from './outboxProbe';
import { installScreenDriver } from './screenDriver';

/** These leave the screen, the app, the session or the language, or are the same on every scanner. */
const SKIPPED_CONTROL_KEYS = [
  'Back',
  'Close',
  'Cancel',
  'Take photo',
  'From library',
  'Sign out',
  'Delete my account',
  'Who runs this service',
  'Español',
  'Allow camera',
  'Type a code',
];
const INTERVALS_MS = [150, 300];

/**
 * Double-taps every control of each visit, and of every sheet that opens from it, with forms filled in. Each tap
 * starts from the seeded records. Returns, per control, the operations after the first tap and after both.
 */
export async function doubleTapAllControls(page, company, userId, visits) {
  const outboxProbe = await installOutboxProbe(page);
  const driver = await installScreenDriver(outboxProbe);
  const callDriver = (name, ...values) =>
    driver.evaluate((methods, call) => methods[call.name](...call.values), { name, values });
  // A link to the maps app would leave the machine.
  await page.evaluate(() => void (window.open = () => null));
  const results = [];

  async function openPath([name, params, prepareScreen], controlKeys) {
    await callDriver('openRoute', name, params);
    await prepareScreen?.(page);
    await callDriver('fillForm');
    for (const key of controlKeys) {
      await callDriver('clickControl', key);
      await callDriver('fillForm');
    }
    await outboxProbe.evaluate((probe) => probe.waitUntilIdle());
  }

  async function exploreLayer(visit, path, visitedLocations) {
    await openPath(visit, path);
    const { routeName } = await callDriver('getLocation');
    visitedLocations.push(await callDriver('getLocation'));
    // The footer comes first, because other controls can empty the draft that it submits.
    const controlKeys = difference(await callDriver('listControlKeys'), SKIPPED_CONTROL_KEYS).reverse();
    for (const [index, key] of controlKeys.entries()) {
      if (index > 0) await openPath(visit, path);
      const result = { control: [userId, routeName, ...path, key].join(' > ') };
      const point = await callDriver('locateControl', key);
      if (!point) {
        // An earlier tap may have changed a stored draft, and removed the control with it.
        expect(await callDriver('listControlKeys'), `${result.control} is covered`).not.toContain(key);
        continue;
      }
      await doubleTapAt(page, point, INTERVALS_MS[results.length % INTERVALS_MS.length], async () => {
        result.afterFirstTap = await listSubmittedOperations(outboxProbe);
      });
      result.afterBothTaps = await listSubmittedOperations(outboxProbe);
      results.push(result);

      const location = await callDriver('getLocation');
      if (result.afterBothTaps.length > 0) {
        await outboxProbe.evaluate((probe) => probe.deleteItems());
        await signInAs(page, company, userId);
      } else if (
        location.routeName === routeName &&
        !visitedLocations.some((other) => isEqual(other, location))
      ) {
        await exploreLayer(visit, [...path, key], visitedLocations);
      }
    }
  }

  for (const visit of visits) await exploreLayer(visit, [], []);
  return results;
}

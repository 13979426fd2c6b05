import { getLabelUrl } from '@/tests/support/testCompany';

import { expect, findButton } from './fixtures';

/** Calls a method of the simulated Bluetooth radio. */
export function callRadio(page, methodName, ...methodArguments) {
  return page.evaluate(
    ([name, values]) => globalThis.toolmusterDev.radio[name](...values),
    [methodName, methodArguments],
  );
}

/** Calls a method of the simulated NFC reader. */
export function callNfc(page, methodName, argument) {
  return page.evaluate(([name, value]) => globalThis.toolmusterDev.nfc[name](value), [methodName, argument]);
}

/** Holds a simulated tag to the phone once the app is waiting for one. */
export async function presentNfcTag(page, { uid }) {
  await page.waitForFunction(() => globalThis.toolmusterDev.nfc.isWaitingForTag());
  await callNfc(page, 'tapTag', uid);
}

/** Puts a tool's link on a simulated tag, as another phone would have. */
export async function prepareNfcTag(page, tag, tool) {
  const session = page.evaluate(
    (url) =>
      globalThis.toolmusterDev.nfc.runSession(new AbortController(), (connectedTag) =>
        connectedTag.writeUrl(url),
      ),
    getLabelUrl('tool', tool),
  );
  await Promise.all([session, presentNfcTag(page, tag)]);
}

/** Moves the page's wall clock ahead and leaves its timers alone. */
export function advanceWallClock(page, durationMs) {
  return page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, durationMs);
}

/** Sends the app to the background, as a phone call does, or brings it back. */
export function setAppVisible(page, isVisible) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isVisible ? 'visible' : 'hidden',
  );
}

/** A count in progress has `notFoundYet`, and a submitted one `missing`. */
export async function expectTally(page, { found, notFoundYet, missing, unexpected }) {
  const secondTabName = missing === undefined ? `Not found yet: ${notFoundYet}` : `Missing: ${missing}`;
  for (const name of [`Found: ${found}`, secondTabName, `Unexpected: ${unexpected}`]) {
    await expect(page.getByRole('tab', { name, exact: true })).toBeVisible();
  }
}

export async function openFindAndCount(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await findButton(page, 'Find and count').click();
}

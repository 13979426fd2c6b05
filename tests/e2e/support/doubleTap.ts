import { delay, memoize } from 'es-toolkit';

const getCdpSession = memoize((page) => page.context().newCDPSession(page));

/** Touches `point` on a page with `hasTouch`. The touch carries `time`, however late a busy machine delivers it. */
export async function tapAt(page, point, time) {
  const session = await getCdpSession(page);
  const timestamp = time / 1000;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}

/** Taps `point` twice, the second time slightly off. `beforeSecondTap` runs between the two. */
export async function doubleTapAt(page, { x, y }, intervalMs, beforeSecondTap) {
  const startTime = Date.now();
  await Promise.all([tapAt(page, { x, y }, startTime), delay(intervalMs)]);
  await beforeSecondTap?.();
  await tapAt(page, { x: x + 4, y: y - 3 }, startTime + intervalMs);
}

export async function doubleTap(locator, intervalMs = 300, beforeSecondTap) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await doubleTapAt(locator.page(), { x: x + width / 2, y: y + height / 2 }, intervalMs, beforeSecondTap);
}

import { MEDIA_RESPONSE_HEADER } from '@/domain/photos/mediaProtocol';

import { expect, findButton } from './fixtures';

export async function openMenuItem(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await findButton(page, name).click();
}

/** Chooses `optionName` in the select field `label`. */
export async function chooseOption(page, label, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

export function findTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function findTestId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Scrolls by `deltaY` at a time, because a list renders its rows only as they come near. */
export async function scrollUntilVisible(locator, deltaY) {
  const { mouse } = locator.page();
  await mouse.move(200, 300);
  await expect(async () => {
    await mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

/** Resolves once the page has downloaded the last part of a photo of `collection`. Call it before signing in. */
export function waitForPhotoDownload(page, collection) {
  return page.waitForEvent('requestfinished', {
    async predicate(request) {
      const { pathname, searchParams } = new URL(request.url());
      if (request.method() !== 'GET' || !pathname.includes(`/${collection}/`)) return false;
      const { byteCount } = JSON.parse(await (await request.response()).headerValue(MEDIA_RESPONSE_HEADER));
      return Number(searchParams.get('offset')) + Number(searchParams.get('maxBytes')) >= byteCount;
    },
    timeout: 120_000,
  });
}

import { MEDIA_RESPONSE_HEADER } from '@/domain/photos/mediaProtocol';

import { findButton } from './fixtures';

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

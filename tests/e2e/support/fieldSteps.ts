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

/** Resolves once the page has downloaded a photo of `collection`. Call it before signing in. */
export function waitForPhotoDownload(page, collection) {
  return page.waitForEvent('requestfinished', {
    predicate: (request) => request.method() === 'GET' && request.url().includes(`/${collection}/`),
    timeout: 120_000,
  });
}

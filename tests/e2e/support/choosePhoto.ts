import { findButton } from './fixtures';

/** Chooses a photo from the library for the first photo field, and does not wait for its preview. */
export async function choosePhoto(page, file = 'assets/images/icon.png') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findButton(page, 'From library').first().click(),
  ]);
  await chooser.setFiles(file);
}

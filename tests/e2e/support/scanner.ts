import { getLabelUrl } from '@/tests/support/testCompany';

import { showLabel } from './camera';
import { expect, findToolCard } from './fixtures';

/** Types `text` into whatever has the focus, as a ring or handheld scanner does. */
export async function scanWithHandheld(page, text, suffix = '\n') {
  await expect(page.getByLabel('Handheld scanner')).toBeFocused();
  await page.keyboard.type(text + suffix);
}

/** Shows the label of each tool to the camera until the tool is on the screen's list. */
export async function scanToolsIntoList(page, tools) {
  for (const tool of tools) {
    await showLabel(page, getLabelUrl('tool', tool));
    await expect(findToolCard(page, tool.assetNo)).toBeVisible();
  }
}

/** Starts recording, and returns a function that lists the sounds, vibrations and taps so far. */
export async function recordInteractions(page) {
  const log = await page.evaluateHandle(() => {
    const entries = { sounds: [], vibrations: [], tapCount: 0 };
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      entries.sounds.push(this.src.match(/(added|duplicate|refused|warning)[^/]*$/)[1]);
      return play.call(this);
    };
    navigator.vibrate = (pattern) => entries.vibrations.push(String(pattern));
    document.addEventListener('pointerdown', () => (entries.tapCount += 1), true);
    return entries;
  });
  return () => log.jsonValue();
}

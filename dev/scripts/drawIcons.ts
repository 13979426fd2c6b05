import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO } from '@/components/theme/logo';
import { colors } from '@/components/theme/tokens';

import { getChromiumLaunchOptions } from './chromium';
import { ROOT_DIRECTORY, runScript } from './environment';

const IMAGE_SIZE = 1024;

/** Android masks an adaptive icon to its central 61%, so that logo is smaller. */
const IMAGES = [
  { fileName: 'icon.png', logoFraction: 0.7, background: colors.brand },
  { fileName: 'adaptive-icon.png', logoFraction: 0.5, background: colors.transparent },
  { fileName: 'splash-icon.png', logoFraction: 0.8, background: colors.transparent },
];

// Renders the logo to the icon and splash images in assets/images.
runScript(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, logoFraction, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${IMAGE_SIZE * logoFraction}" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
          <path d="${LOGO.tagPath}" fill="${colors.accent}" fill-rule="evenodd" />
          <path d="${LOGO.checkPath}" fill="none" stroke="${colors.navy}" stroke-width="${LOGO.checkStrokeWidth}"
            stroke-linecap="round" stroke-linejoin="round" />
        </svg>
      </body>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets/images', fileName),
      omitBackground: background === colors.transparent,
    });
  }
  await browser.close();
});

import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { constants } from 'node:zlib';

import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';

import { getChromiumLaunchOptions } from './chromium';
import { ROOT_DIRECTORY, runScript } from './environment';
import { SAMPLE_DRAWINGS } from './sampleDrawings';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'functions/demo/sample/sampleImages.json');
/** Sixteen levels per channel keep the drawings' three-digit colors and compress their edges better. */
const CHANNEL_STEP = 17;

function compressPng(bytes: Buffer): Buffer {
  const image = PNG.sync.read(bytes);
  image.data.set(image.data.map((channel) => Math.round(channel / CHANNEL_STEP) * CHANNEL_STEP));
  return PNG.sync.write(image, { colorType: 2, filterType: 0, deflateStrategy: constants.Z_FILTERED });
}

// Renders the sample company's plan sheets and certification cards. Run it with `npx tsx`.
runScript(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  const imagesByName: Record<string, string> = {};
  for (const { name, width, height, content } of SAMPLE_DRAWINGS) {
    await page.setViewportSize({ width, height });
    await page.setContent(`
      <body style="margin: 0; overflow: hidden">
        <svg width="${width}" height="${height}" font-family="Arial, sans-serif" fill="#222" style="will-change: transform">${content}</svg>
      </body>`);
    imagesByName[name] = compressPng(await page.screenshot()).toString('base64');
  }
  await browser.close();
  await writeFile(OUTPUT_PATH, `${JSON.stringify(imagesByName, null, 2)}\n`);
});

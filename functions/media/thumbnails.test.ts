import sharp from 'sharp';
import { expect, test } from 'vitest';

import { MAX_SHEET_EDGE_PIXELS } from '@/domain/projects/sheetRevisions';
import { createPhotoBytes } from '@/tests/support/photoScenario';

import { createThumbnail } from './thumbnails';

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 4, background: 'transparent' } });
}

test('the largest plan sheet gets a thumbnail', async () => {
  const sheet = await createBlankImage(MAX_SHEET_EDGE_PIXELS, MAX_SHEET_EDGE_PIXELS).jpeg().toBuffer();
  expect(await sharp(await createThumbnail(sheet)).metadata()).toMatchObject({ width: 384, height: 384 });
});

test('a thumbnail is upright and has no EXIF data', async () => {
  const photo = await createBlankImage(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif } = await sharp(await createThumbnail(photo)).metadata();
  expect([width, height, exif]).toEqual([288, 384, undefined]);
});

test('transparent pixels become white', async () => {
  const thumbnail = await createThumbnail(await createBlankImage(1, 1).png().toBuffer());
  expect([...(await sharp(thumbnail).raw().toBuffer())]).toEqual([255, 255, 255]);
});

test.each([
  ['too many pixels', () => createBlankImage(5001, 5000).jpeg().toBuffer()],
  ['corrupt content', () => createPhotoBytes(1000)],
  ['another format', () => createBlankImage(8, 8).webp().toBuffer()],
])('an image with %s is not decoded', async (_name, createImage) => {
  expect(await createThumbnail(await createImage())).toBeNull();
});

import { expect, test } from 'vitest';

import { colors, tones } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colorPair) {
  const luminances = colorPair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const LIGHT_FILLS = [colors.page, colors.card, colors.track, colors.selected, colors.signInPanel];

test.each([
  ...Object.values(tones).map((tone) => [tone.text, tone.fill]),
  ...[colors.text, colors.secondaryText, colors.link, colors.danger].flatMap((text) =>
    LIGHT_FILLS.map((fill) => [text, fill]),
  ),
  ...[colors.onBrand, colors.onBrandSecondary, colors.accent].map((text) => [text, colors.brand]),
  [colors.placeholder, colors.card],
  [colors.navy, colors.accent],
])('text %s on %s has a contrast ratio of at least 4.5', (text, fill) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
});

test('input borders have a contrast ratio of at least 3', () => {
  expect(getContrastRatio(colors.inputBorder, colors.page)).toBeGreaterThanOrEqual(3);
});

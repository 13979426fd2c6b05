import { expect, test } from 'vitest';

import { toInertText } from './toInertText';

test.each([
  ['Drill\r\nBcc: a@example.com', 'Drill Bcc: a@example[.]com'],
  ['see https://example.com/a', 'see https[:]//example[.]com/a'],
  ['www.example.\u200bcom', 'www[.]example[.]com'],
  ['login.EXAMPLE.Zip/a', 'login.EXAMPLE[.]Zip/a'],
  ['example．ｃｏｍ请', 'example[.]ｃｏｍ请'],
  ['пример.рф', 'пример[.]рф'],
  ['example.xn--p1ai', 'example[.]xn--p1ai'],
  ['192.0.2.1/login', '192[.]0.2.1/login'],
])('disarms %j', (text, expectedText) => {
  expect(toInertText(text)).toBe(expectedText);
});

test.each([
  'Generator 6.5 kW',
  'J.R. Peña',
  'St.Marys',
  'Sr.Peña',
  'Example Electric Co.',
  'Bender 3/4" <EMT>',
])('keeps %j', (text) => {
  expect(toInertText(text)).toBe(text);
});

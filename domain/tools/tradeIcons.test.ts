import { expect, test } from 'vitest';

import { createTestCompany } from '@/tests/support/testCompany';

import { getToolIcon, guessTradeIcon } from './tradeIcons';

test.each([
  ['Hammer drill 18V', 'drill'],
  ['Rotary hammer SDS-Plus', 'drill'],
  ['Drill w/ 2 batteries', 'drill'],
  ['Drill battery', 'battery'],
  ['Portable BAND SAW', 'saw'],
  ['Circular saws', 'circularSaw'],
  ['Extension ladder 24 ft', 'ladder'],
  ['Extension cord', 'cord'],
  ['Fish tape 240 ft', 'cable'],
  ['Safety harness', 'harness'],
  ['Clamp meter 600A', 'meter'],
  ['Escalera de extensión', 'ladder'],
  ['Extensión 15 m', 'cord'],
  ['Batería para taladro', 'battery'],
  ['Cortador de cable', 'pliers'],
  ['Pinza amperimétrica', 'meter'],
  ['Arneses de seguridad', 'harness'],
  ['Sawhorse', undefined],
  ['', undefined],
])('the icon of "%s" is %s', (name, expectedIcon) => {
  expect(guessTradeIcon(name)).toBe(expectedIcon);
});

test("a tool whose name suggests no icon has its category's", () => {
  const company = createTestCompany();
  const getIcon = (name, category) => getToolIcon(company, { name, category });
  expect([getIcon('X-200', 'Ladders'), getIcon('X-200', '')]).toEqual(['ladder', 'toolbox']);
  company.runOperation('manager', 'updateCategory', { categoryName: 'Ladders', icon: 'lift' });
  expect([getIcon('X-200', 'Ladders'), getIcon('Harness', 'Ladders')]).toEqual(['lift', 'harness']);
});

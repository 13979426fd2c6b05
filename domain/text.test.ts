import { expect, test } from 'vitest';

import { createTextFilter, sortByText } from './text';

const filterNames = createTextFilter(['José Peña', 'Bender 1/2"', "O'Neil", 'TL-12'], (name) => name);

test.each([
  ['pena JOSE', 'José Peña'],
  ['1/2”', 'Bender 1/2"'],
  ['o’neil', "O'Neil"],
  ['tl–12', 'TL-12'],
])('the query %s finds %s', (query, expectedName) => {
  expect(filterNames(query)).toEqual([expectedName]);
});

test('sorts numbers by value and ignores case', () => {
  expect(sortByText(['Van 10', 'van 2', 'Área'], (name) => name)).toEqual(['Área', 'van 2', 'Van 10']);
});

test('sorts names like a Spanish collator, and keeps equal names in their order', () => {
  const names = [
    'Peña',
    'Penz',
    'Peo',
    'ÑU',
    'Nuria',
    'Oscar',
    'josé',
    'Jose',
    'Ana Ruiz',
    'Ana',
    'Anabel',
    '',
    '3/4"',
    '12 ft',
  ];
  const collator = new Intl.Collator('es', { numeric: true, sensitivity: 'base' });
  expect(sortByText(names, (name) => name)).toEqual([...names].sort(collator.compare));
});

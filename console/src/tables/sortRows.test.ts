import { expect, test } from 'vitest';

import { sortRows } from './sortRows';

test('text sorts naturally, with new values among cached ones and blanks last', () => {
  const column = { getValue: (value) => value };
  expect(sortRows(['TL-10', '', 'TL-9'], column)).toEqual(['TL-9', 'TL-10', '']);
  expect(sortRows(['TL-9', null, 'Ángel', 'TL-10', 'b'], column, true)).toEqual([
    'TL-10',
    'TL-9',
    'b',
    'Ángel',
    null,
  ]);
  expect(sortRows([10, null, 0, 9.5], column)).toEqual([0, 9.5, 10, null]);
});

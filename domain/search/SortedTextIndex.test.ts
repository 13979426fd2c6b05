import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SortedTextIndex } from './SortedTextIndex';

const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength: 3 });

test('equals a sorted, filtered list after any additions and removals', () => {
  const stepArbitrary = fc.record({
    sortKey: textArbitrary,
    nameText: textArbitrary,
    codeText: fc.constant('|'),
    categoryText: fc.constant('|'),
    locationText: textArbitrary,
    terms: fc.array(textArbitrary, { maxLength: 2 }),
    limit: fc.nat(30),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 60, maxLength: 120 }), (steps) => {
      const textIndex = new SortedTextIndex((entry, other) => entry.sortKey < other.sortKey, 4);
      const entriesByKey = new Map();
      for (const { terms, limit, ...entry } of steps) {
        if (entriesByKey.has(entry.sortKey)) {
          textIndex.removeEntry(entriesByKey.get(entry.sortKey));
          entriesByKey.delete(entry.sortKey);
        } else {
          entriesByKey.set(entry.sortKey, entry);
          textIndex.addEntry(entry);
        }
        const expectedEntries = [...entriesByKey.keys()]
          .sort()
          .map((sortKey) => entriesByKey.get(sortKey))
          .filter(({ nameText, locationText }) =>
            terms.every((term) => `${nameText}|${locationText}`.includes(term)),
          );
        const pass = { conditions: terms.map((term) => [term]) };
        expect(textIndex.findEntries(pass, () => true, limit)).toEqual(expectedEntries.slice(0, limit));
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

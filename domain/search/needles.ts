import { uniq } from 'es-toolkit';

import type { Needles, SearchTerm } from './types';

/** Lists the needles of all kinds of match, without those that a shorter one makes redundant. */
export function listNeedles({ exact, prefix = [], partial = [] }: SearchTerm): Needles {
  const needles = uniq([...exact, ...prefix, ...partial]);
  return needles.filter((needle) => !needles.some((other) => other !== needle && needle.includes(other)));
}

export function satisfiesConditions(searchText: string, conditions: readonly Needles[]): boolean {
  return conditions.every((needles) => needles.some((needle) => searchText.includes(needle)));
}

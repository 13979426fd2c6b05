import { range } from 'es-toolkit';

import { toNameKey } from '@/console/src/import/rows/placePaths';

import { groupInSteps } from './groupByKey';
import type { Steps } from './steps';

const MIN_DICE_COEFFICIENT = 0.7;
/** Keeps the search linear in the number of rows. */
const MAX_COMPARED_COUNT = 20;

/** Returns the numbers and single letters of a name, which tell "Van 1" from "Van 2" and "Bay A" from "Bay B". */
function getDesignators(name: string): string {
  return (
    toNameKey(name)
      .match(/\d+|\b[a-z]\b/g)
      ?.join() ?? ''
  );
}

function listBigrams(text: string): string[] {
  return range(text.length - 1).map((index) => text.slice(index, index + 2));
}

/** Returns whether one name may be a correction of the other: another spelling, or more words. */
export function isSimilarName(name: string, otherName: string): boolean {
  if (getDesignators(name) !== getDesignators(otherName)) return false;
  const [key, otherKey] = [` ${toNameKey(name)} `, ` ${toNameKey(otherName)} `];
  const [bigrams, otherBigrams] = [listBigrams(key), listBigrams(otherKey)];
  const sharedCount = bigrams.filter((bigram) => otherKey.includes(bigram)).length;
  const diceCoefficient = (2 * sharedCount) / (bigrams.length + otherBigrams.length);
  return key.includes(otherKey) || otherKey.includes(key) || diceCoefficient >= MIN_DICE_COEFFICIENT;
}

/** Returns a function that takes a record of a scope with a similar name out of `records`. */
export function* indexSimilarNames<NamedRecord extends { name: string }>(
  records: readonly NamedRecord[],
  getScope: (record: NamedRecord) => string = () => '',
): Steps<(name: string, scope?: string) => NamedRecord | undefined> {
  const groups = yield* groupInSteps(
    records,
    (record) => `${getScope(record)}\n${getDesignators(record.name)}`,
  );
  return (name, scope = '') => {
    const group = groups.get(`${scope}\n${getDesignators(name)}`) ?? [];
    const index = group.slice(0, MAX_COMPARED_COUNT).findIndex((record) => isSimilarName(name, record.name));
    return index === -1 ? undefined : group.splice(index, 1)[0];
  };
}

import type { TFunction } from 'i18next';

const MAX_LISTED_NAME_COUNT = 8;

/** Joins the first of `allNames`, and counts the rest. */
export function formatNameList(t: TFunction, allNames: readonly string[]): string {
  const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = allNames.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? t('transfers.moreTools', { names, total: unlistedCount }) : names;
}

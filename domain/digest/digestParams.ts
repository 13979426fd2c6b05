import type { MessageParams } from '@/domain/operations/errors';
import { groupInOrder } from '@/domain/pools/unitGroups';

import { DIGEST_SECTIONS, type DigestEntry } from './types';

const MAX_DIGEST_NAME_COUNT = 10;

/** Returns the parameters of one person's digest: for each section, its size and its first names. */
export function toDigestParams(entries: readonly DigestEntry[]): MessageParams {
  const params: MessageParams = {};
  for (const section of DIGEST_SECTIONS) {
    const sectionEntries = entries.filter((entry) => entry.section === section);
    const names = groupInOrder(sectionEntries, (entry) => entry.name).map(([name, { length }]) =>
      length > 1 ? `${length} × ${name}` : name,
    );
    if (names.length === 0) continue;
    if (names.length > MAX_DIGEST_NAME_COUNT) names.splice(MAX_DIGEST_NAME_COUNT, Infinity, '…');
    params[`${section}Count`] = sectionEntries.length;
    params[`${section}Names`] = names.join('; ');
  }
  return params;
}

export function parseDigestParams(params: MessageParams) {
  return DIGEST_SECTIONS.filter((section) => params[`${section}Count`]).map((section) => ({
    section,
    count: Number(params[`${section}Count`]),
    names: String(params[`${section}Names`]),
  }));
}

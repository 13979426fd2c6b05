import { isNotNil, sum } from 'es-toolkit';

import type { RecordReader } from '@/domain/records/types';

/** A tool's value is its purchase cost. Returns null if that is not recorded. */
export function getToolValueCents(reader: RecordReader, toolId: string): number | null {
  return reader.getRecord('toolPurchases', toolId)?.costCents ?? null;
}

/** Returns null unless one of `amountsCents` is known, so that an unknown sum never shows as zero. */
export function sumKnownCents(amountsCents: readonly (number | null)[]): number | null {
  const knownAmounts = amountsCents.filter(isNotNil);
  return knownAmounts.length > 0 ? sum(knownAmounts) : null;
}

export function sumToolValueCents(reader: RecordReader, tools: readonly { id: string }[]): number | null {
  return sumKnownCents(tools.map(({ id }) => getToolValueCents(reader, id)));
}

export function countUnpricedTools(reader: RecordReader, tools: readonly { id: string }[]): number {
  return tools.filter(({ id }) => getToolValueCents(reader, id) === null).length;
}

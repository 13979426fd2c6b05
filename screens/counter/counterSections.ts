import { sortBy, sumBy } from 'es-toolkit';

import { COUNTER_DIRECTIONS, type CounterDirection, type CounterEntry } from '@/domain/counter/counterList';
import type { User } from '@/domain/people/types';
import { groupUnits, type UnitGroup } from '@/domain/pools/unitGroups';
import type { Tool } from '@/domain/tools/types';

type CounterSection = CounterDirection | 'held' | 'signers';

export type CounterRow =
  | { type: 'hint'; id: 'hint' }
  | { type: 'heading'; id: CounterSection; count: number }
  | ({ type: 'entry' } & CounterEntry)
  | ({ type: 'held' } & UnitGroup)
  | { type: 'signer'; id: string; signer: User };

export const HINT_ROW: CounterRow = { type: 'hint', id: 'hint' };

function toSection(id: CounterSection, count: number, rows: CounterRow[]): CounterRow[] {
  return count > 0 ? [{ type: 'heading', id, count }, ...rows] : [];
}

/** In each direction, the tools that cannot move lead, followed by the latest scan. */
export function listEntryRows(entries: readonly CounterEntry[]): CounterRow[] {
  return COUNTER_DIRECTIONS.flatMap((direction) => {
    const sectionEntries = entries.filter((entry) => entry.direction === direction).reverse();
    const rows = sortBy(sectionEntries, [(entry) => !entry.errorCode]).map((entry): CounterRow => ({
      type: 'entry',
      ...entry,
      // The rest of a pool's units can have a row with the same group ID.
      id: `${direction}/${entry.id}`,
    }));
    return toSection(
      direction,
      sumBy(sectionEntries, ({ tools }) => tools.length),
      rows,
    );
  });
}

/** Leaves out the tools among `entries`. */
export function listHeldRows(heldTools: readonly Tool[], entries: readonly CounterEntry[]): CounterRow[] {
  const listedIds = new Set(entries.flatMap((entry) => entry.tools).map(({ id }) => id));
  const tools = heldTools.filter(({ id }) => !listedIds.has(id));
  return toSection(
    'held',
    tools.length,
    groupUnits(tools).map((group) => ({ type: 'held', ...group })),
  );
}

export function listSignerRows(signers: readonly User[]): CounterRow[] {
  return toSection(
    'signers',
    signers.length,
    signers.map((signer) => ({ type: 'signer', id: signer.id, signer })),
  );
}

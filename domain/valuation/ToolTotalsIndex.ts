import { isEqual } from 'es-toolkit';

import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordKey } from '@/domain/records/types';
import { isUnretired } from '@/domain/tools/toolRecords';

import { getToolValueCents } from './toolValues';

export const ZERO_TOOL_TOTALS = {
  /** Every tool that is not retired. */
  toolCount: 0,
  /** Those that are neither missing nor rented. The other totals are of these. */
  ownedToolCount: 0,
  unpricedToolCount: 0,
  toolCents: 0,
};
export type ToolTotals = typeof ZERO_TOOL_TOTALS;

export function addToolTotals(target: ToolTotals, addend: ToolTotals, sign: 1 | -1 = 1): void {
  target.toolCount += sign * addend.toolCount;
  target.ownedToolCount += sign * addend.ownedToolCount;
  target.unpricedToolCount += sign * addend.unpricedToolCount;
  target.toolCents += sign * addend.toolCents;
}

type ToolEntry = ToolTotals & { locationId: string };

/** The number and value of tools by location: their expected place or, without one, `held` or `unplaced`. */
export class ToolTotalsIndex extends RecordIndex {
  private readonly entriesByToolId = new Map<string, ToolEntry>();
  private readonly totalsByLocationId = new Map<string, ToolTotals>();

  constructor(source: RecordSource) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    if (change.collection !== 'tools' && change.collection !== 'toolPurchases') return false;
    const previousEntry = this.entriesByToolId.get(change.id);
    this.indexRecord(change);
    return !isEqual(previousEntry, this.entriesByToolId.get(change.id));
  }

  listTotals(): ToolEntry[] {
    this.completeBuild();
    return Array.from(this.totalsByLocationId, ([locationId, totals]) => ({ ...totals, locationId })).filter(
      (totals) => totals.toolCount > 0,
    );
  }

  protected override indexRecord({ id }: RecordKey): void {
    const previousEntry = this.entriesByToolId.get(id);
    if (previousEntry) this.addEntry(previousEntry, -1);
    this.entriesByToolId.delete(id);
    const tool = this.source.getRecord('tools', id);
    if (!tool || !isUnretired(tool)) return;
    const isOwned = tool.status !== 'missing' && !tool.rentalVendor;
    const valueCents = isOwned ? getToolValueCents(this.source, id) : 0;
    const entry = {
      locationId: tool.expectedPlaceId ?? (tool.holderUserId ? 'held' : 'unplaced'),
      toolCount: 1,
      ownedToolCount: Number(isOwned),
      unpricedToolCount: Number(valueCents === null),
      toolCents: valueCents ?? 0,
    };
    this.entriesByToolId.set(id, entry);
    this.addEntry(entry, 1);
  }

  private addEntry(entry: ToolEntry, sign: 1 | -1): void {
    const totals = this.totalsByLocationId.get(entry.locationId) ?? { ...ZERO_TOOL_TOTALS };
    addToolTotals(totals, entry, sign);
    this.totalsByLocationId.set(entry.locationId, totals);
  }
}

import { groupBy, partition, sumBy } from 'es-toolkit';

import { isInDateRange } from '@/domain/dateRange';
import { getProjectQuantity } from '@/domain/materials/projectUsage';
import { addQuantities } from '@/domain/materials/quantity';
import type { StockMove } from '@/domain/materials/types';
import { sumCostCents } from '@/domain/prices/amounts';
import { getPriceCents } from '@/domain/prices/priceHistory';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { toZonedDate } from '@/domain/timeZones';
import type { ToolPeriod } from '@/domain/tools/types';

import { listToolCharges } from './toolCharges';
import type { Charge, CostLine, CostSettings } from './types';

/** Returns the date of `move`, what it charges to its project, and its item's unit cost when it was taken. */
export function priceStockMove(reader: RecordReader, move: StockMove, timeZone: string | null) {
  const date = toZonedDate(move.occurredAt, timeZone);
  const priceDate = move.takenAt ? toZonedDate(move.takenAt, timeZone) : date;
  return {
    date,
    quantity: getProjectQuantity(move),
    priceCents: getPriceCents(reader, move.itemId, priceDate),
  };
}

function listMaterialCharges(reader: RecordReader, moves: readonly StockMove[], settings: CostSettings) {
  return moves.flatMap((move): Charge | [] => {
    const project = reader.getRecord('projects', move.projectId);
    const { date, ...amounts } = priceStockMove(reader, move, settings.timeZone);
    if (!project || !isInDateRange(date, settings)) return [];
    return {
      jobsitePlaceId: project.jobsitePlaceId,
      collection: 'items',
      recordId: move.itemId,
      ...amounts,
    };
  });
}

function sumCharges(charges: readonly Charge[]): CostLine[] {
  const chargesById = new Map<string, Charge>();
  for (const charge of charges) {
    const id = [charge.jobsitePlaceId, charge.recordId, charge.priceCents].join('/');
    const quantity = addQuantities(chargesById.get(id)?.quantity ?? 0, charge.quantity);
    chargesById.set(id, { ...charge, quantity });
  }
  return Array.from(chargesById, ([id, charge]) => ({
    ...charge,
    id,
    costCents: sumCostCents([charge]),
  })).filter((line) => line.quantity !== 0);
}

/** Lists what every job is charged. A tool that is still on a job is charged up to `settings.endDate`. */
export function listCostLines(
  source: RecordSource,
  history: { toolPeriods: readonly ToolPeriod[]; stockMoves: readonly StockMove[] },
  settings: CostSettings,
): CostLine[] {
  return sumCharges([
    ...listToolCharges(source, history.toolPeriods, settings),
    ...listMaterialCharges(includeRemovedRecords(source), history.stockMoves, settings),
  ]);
}

/** Returns one row per job, whose `id` is its jobsite's. */
export function sumJobCosts(lines: readonly CostLine[]) {
  return Object.entries(groupBy(lines, (line) => line.jobsitePlaceId)).map(([id, jobLines]) => {
    const [materialLines, toolLines] = partition(jobLines, (line) => line.collection === 'items');
    return {
      id,
      toolDayCount: sumBy(toolLines, (line) => line.quantity),
      toolCents: sumBy(toolLines, (line) => line.costCents),
      materialCents: sumBy(materialLines, (line) => line.costCents),
      totalCents: sumBy(jobLines, (line) => line.costCents),
    };
  });
}

export type JobCost = ReturnType<typeof sumJobCosts>[number];

/** Counts the tools, pools and items that were used without a price, and so are missing from the totals. */
export function countUnpricedRecords(lines: readonly CostLine[]): number {
  return new Set(lines.flatMap((line) => (line.priceCents === null ? line.recordId : []))).size;
}

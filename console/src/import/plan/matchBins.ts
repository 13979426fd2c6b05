import type { ItemRow } from '@/console/src/import/rows/itemRows';
import { toPlaceKey } from '@/console/src/import/rows/placePaths';
import type { Bin } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';

import { CellHashes, getImportedCells } from './CellHashes';
import { groupByKey, groupInSteps } from './groupByKey';
import { hasRowChoice, isNearMatchAccepted, type PlanContext } from './importPlan';
import type { ItemMatch } from './matchItems';
import { isSimilarName } from './similarNames';
import type { Steps } from './steps';

/** Keeps the search linear for an item with many bins. */
const MAX_COMPARED_BIN_COUNT = 20;

export interface BinMatch {
  /** Empty when the row opens a bin. */
  bins: Bin[];
  /** A bin in another place that no row names, and that the row probably means. */
  nearBin?: Bin;
}

function getPlaceHash({ placeName }: ItemRow): string {
  return new CellHashes().setCell('place', `/${toPlaceKey(placeName ?? '')}`).toString();
}

export function createBinMemory(row: ItemRow) {
  return {
    rowKey: getPlaceHash(row),
    cellHashes: new CellHashes().setCell('quantity', row.quantity).toString(),
  };
}

/** Returns whether the quantity of `row` is the one that `bin` was imported with, or the one that it has. */
export function hasOpeningBalance(reader: RecordReader, bin: Bin, { quantity }: ItemRow): boolean {
  return (
    !!quantity && (bin.balance === quantity || getImportedCells(reader, bin.id).hasCell('quantity', quantity))
  );
}

/** Pairs rows with the bins that they opened, wherever those are now, so that no opening balance is booked twice. */
export function* matchBins(
  context: PlanContext,
  itemMatches: readonly ItemMatch[],
): Steps<Map<ItemRow, BinMatch>> {
  const { source, locations } = context;
  const matchesByRow = new Map<ItemRow, BinMatch>();
  const openRows: { row: ItemRow; spareBins: Bin[] }[] = [];
  const getOriginKey = (bin: Bin) => source.getRecord('importOrigins', bin.id)?.rowKey;
  for (const { item, rows } of itemMatches) {
    const itemBins = item ? [...source.queryRecords('bins', 'itemId', item.id)] : [];
    const binsByOrigin = groupByKey(itemBins, getOriginKey);
    const binsByPlaceId = groupByKey(itemBins, (bin) => bin.placeId);
    const namedBins = new Set<Bin>();
    const unmatchedRows = rows.filter((row) => {
      const place = row.placeName
        ? (locations.lookUpPlace(row.placeName).location ?? locations.defaultPlace)
        : undefined;
      const bins =
        binsByOrigin.get(getPlaceHash(row)) ?? (place ? (binsByPlaceId.get(place.id) ?? []) : itemBins);
      matchesByRow.set(row, { bins });
      for (const bin of bins) namedBins.add(bin);
      return bins.length === 0 && !hasRowChoice(context, row, 'new');
    });
    const spareBins = itemBins.filter((bin) => !namedBins.has(bin)).slice(0, MAX_COMPARED_BIN_COUNT);
    if (spareBins.length > 0) for (const row of unmatchedRows) openRows.push({ row, spareBins });
    yield;
  }

  const takenBins = new Set<Bin>();
  for (const [placeName, group] of yield* groupInSteps(openRows, ({ row }) => row.placeName)) {
    // A corrected place repeats the quantities of the earlier one. The stock of a second place mostly does not.
    const repeatedCount = group.filter(({ row, spareBins }) =>
      spareBins.some((bin) => hasOpeningBalance(source, bin, row)),
    ).length;
    for (const { row, spareBins } of group) {
      const candidates = spareBins.filter((bin) => !takenBins.has(bin));
      const isRenamed = (bin: Bin) =>
        getOriginKey(bin) === getPlaceHash({ ...row, placeName: null }) ||
        isSimilarName(placeName, getPlaceLabel(source, bin.placeId));
      const repeatedBin = candidates.find((bin) => hasOpeningBalance(source, bin, row)) ?? candidates[0];
      const nearBin =
        candidates.find(isRenamed) ?? (repeatedCount * 2 >= group.length ? repeatedBin : undefined);
      if (nearBin) {
        takenBins.add(nearBin);
        matchesByRow.set(row, { bins: isNearMatchAccepted(context, 'assumed') ? [nearBin] : [], nearBin });
      }
      yield;
    }
  }
  return matchesByRow;
}

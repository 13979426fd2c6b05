import { groupBy, uniqBy } from 'es-toolkit';

import {
  getCertificationStatus,
  listCurrentCertifications,
  type CertificationStatus,
} from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import { priceStockMove } from '@/domain/costs/jobCosts';
import type { Count } from '@/domain/counts/types';
import { getProjectQuantity } from '@/domain/materials/projectUsage';
import { addQuantities, subtractQuantities } from '@/domain/materials/quantity';
import type { StockMove } from '@/domain/materials/types';
import { formatNumber } from '@/domain/numberFormat';
import { isPossiblyWithUser, listToolsToRecover } from '@/domain/people/recovery';
import { sumCostCents } from '@/domain/prices/amounts';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

export type RecoveryRow = Tool & { personId: string; personName: string; isUncertain: boolean };

export function listRecoveryRows(source: RecordSource): RecoveryRow[] {
  return source.queryRecords('users', 'status', 'disabled').flatMap((user) =>
    listToolsToRecover(source, user).map((tool) => ({
      ...tool,
      personId: user.id,
      personName: user.displayName,
      isUncertain: isPossiblyWithUser(tool, user),
    })),
  );
}

export type CertificationRow = Certification & { status: CertificationStatus };

/** Lists the cards of active people, without those that a renewal has superseded. */
export function listCertificationRows(source: RecordSource, today: CalendarDate): CertificationRow[] {
  return source
    .queryRecords('users', 'status', 'active')
    .flatMap((user) => listCurrentCertifications(source, user.id))
    .map((card) => ({ ...card, status: getCertificationStatus(card, today) }));
}

export type UsageRow = Pick<StockMove, 'id' | 'projectId' | 'itemId' | 'qty'> & { costCents: number | null };

/** Sums takes less returns by project and item, each at the unit cost of its date. */
export function sumProjectUsage(moves: readonly StockMove[], source: RecordSource): UsageRow[] {
  const timeZone = source.listRecords('companies')[0]?.timeZone ?? null;
  const getRowId = (move: StockMove) => `${move.projectId}/${move.itemId}`;
  const chargedMoves = moves.filter((move) => getProjectQuantity(move) !== 0);
  const movesByRowId = groupBy(chargedMoves, getRowId);
  return uniqBy(chargedMoves, getRowId).map((firstMove) => {
    const id = getRowId(firstMove);
    const charges = (movesByRowId[id] ?? []).map((move) => priceStockMove(source, move, timeZone));
    return {
      id,
      projectId: firstMove.projectId,
      itemId: firstMove.itemId,
      qty: charges.reduce((sum, charge) => addQuantities(sum, charge.quantity), 0),
      costCents: charges.some((charge) => charge.priceCents !== null) ? sumCostCents(charges) : null,
    };
  });
}

export type CountRow = Count & { matchCount: number; shortages: string[]; surpluses: string[] };

export function summarizeCount(source: RecordSource, count: Count): CountRow {
  const { results } = count;
  if (results.kind === 'tools') {
    const getAssetNo = (toolId: string) => source.getRecord('tools', toolId)?.assetNo ?? toolId;
    return {
      ...count,
      matchCount: results.foundToolIds.length,
      shortages: results.missingToolIds.map(getAssetNo),
      surpluses: [...results.unexpectedToolIds.map(getAssetNo), ...results.unknownTagIds],
    };
  }
  const listDifferences = (sign: number) =>
    results.bins.flatMap(({ binId, countedQty, expectedQty }) => {
      const difference = subtractQuantities(countedQty, expectedQty);
      const { sku = binId, unit = '' } =
        source.getRecord('items', source.getRecord('bins', binId)?.itemId) ?? {};
      return Math.sign(difference) === sign ? `${sku} (${formatNumber(Math.abs(difference))} ${unit})` : [];
    });
  return {
    ...count,
    matchCount: listDifferences(0).length,
    shortages: listDifferences(-1),
    surpluses: listDifferences(1),
  };
}

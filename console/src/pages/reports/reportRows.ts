import {
  getCertificationStatus,
  listCurrentCertifications,
  type CertificationStatus,
} from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import type { Count } from '@/domain/counts/types';
import { addQuantities, subtractQuantities } from '@/domain/materials/quantity';
import type { StockMove } from '@/domain/materials/types';
import { isPossiblyWithUser, listToolsToRecover } from '@/domain/people/recovery';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

export type RecoveryRow = Tool & { personName: string; isUncertain: boolean };

export function listRecoveryRows(source: RecordSource): RecoveryRow[] {
  return source.queryRecords('users', 'status', 'disabled').flatMap((user) =>
    listToolsToRecover(source, user).map((tool) => ({
      ...tool,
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

export type UsageRow = Pick<StockMove, 'id' | 'projectId' | 'itemId' | 'qty'>;

/** Sums takes by project and item. It uses what people entered, because a clamp corrects only the bin's balance. */
export function sumProjectUsage(moves: readonly StockMove[]): UsageRow[] {
  const rowsById = new Map<string, UsageRow>();
  for (const { kind, projectId, itemId, requestedQty } of moves) {
    const id = `${projectId}/${itemId}`;
    if (kind === 'take')
      rowsById.set(id, {
        id,
        projectId,
        itemId,
        qty: addQuantities(rowsById.get(id)?.qty ?? 0, requestedQty),
      });
  }
  return [...rowsById.values()];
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
      return Math.sign(difference) === sign ? `${sku} (${Math.abs(difference)} ${unit})` : [];
    });
  return {
    ...count,
    matchCount: listDifferences(0).length,
    shortages: listDifferences(-1),
    surpluses: listDifferences(1),
  };
}

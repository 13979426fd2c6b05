import {
  getCertificationStatus,
  listCurrentCertifications,
  type CertificationStatus,
} from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import type { Count } from '@/domain/counts/types';
import { getResponsibleUserId } from '@/domain/custody/custodyChecks';
import { addQuantities, subtractQuantities } from '@/domain/materials/quantity';
import type { StockMove } from '@/domain/materials/types';
import { listToolsToRecover } from '@/domain/people/recovery';
import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';

/** Lists the tools that a person holds or that are in a van or on a jobsite. */
export function listIssuedTools(source: RecordSource): Tool[] {
  return source.listRecords('tools').filter((tool) => {
    if (tool.status === 'missing' || tool.status === 'retired') return false;
    return (
      !!tool.holderUserId || (getRootPlace(source, tool.expectedPlaceId)?.type ?? 'warehouse') !== 'warehouse'
    );
  });
}

export function listProblemTools(source: RecordSource): Tool[] {
  return source
    .listRecords('tools')
    .filter((tool) => tool.status === 'missing' || (tool.isDamaged && tool.status !== 'retired'));
}

/** For a damaged tool that is back in the warehouse, this is whoever had it before its latest recent transfer. */
export function getLastHolderId(source: RecordSource, tool: Tool): string | null {
  const currentId = tool.status === 'missing' ? tool.lastHolderUserId : null;
  const [latestLine] = source
    .queryRecords('transferLines', 'toolId', tool.id)
    .filter((line) => line.state === 'accepted')
    .sort((left, right) => right.createdAt - left.createdAt);
  const earlierId = latestLine?.toType === 'person' ? latestLine.toId : latestLine?.previousHolderUserId;
  return currentId ?? getResponsibleUserId(source, tool) ?? earlierId ?? null;
}

export function listOverdueTools(source: RecordSource, now: Timestamp = Date.now()): Tool[] {
  return source
    .queryRecords('transferLines', 'state', 'pending')
    .filter((line) => now - line.createdAt > DAY_MS)
    .flatMap((line) => source.getRecord('tools', line.toolId) ?? []);
}

export type RecoveryRow = Tool & { personName: string };

export function listRecoveryRows(source: RecordSource): RecoveryRow[] {
  return source
    .queryRecords('users', 'status', 'disabled')
    .flatMap((user) =>
      listToolsToRecover(source, user).map((tool) => ({ ...tool, personName: user.displayName })),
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

export function needsRenewal({ status }: CertificationRow): boolean {
  return status === 'expired' || status === 'due_soon';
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

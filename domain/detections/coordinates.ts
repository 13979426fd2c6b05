import { z } from 'zod';

import type { Company } from '@/domain/company/types';
import type { RecordTransaction } from '@/domain/operations/context';
import { defineMigration } from '@/domain/records/defineMigration';
import type { Timestamp } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Demo visitors share one company, so their positions are never captured. */
export function isLocationCaptured(company: Company | undefined): boolean {
  return !!company?.locationCaptureEnabled && !company.isDemo;
}

/** Turning capture off revokes all earlier coordinates, also if it is turned on again before they are removed. */
export function mayKeepCoordinates(company: Company, seenAt: Timestamp | null): boolean {
  return isLocationCaptured(company) && (seenAt ?? 0) > (company.coordinatesRevokedAt ?? 0);
}

/** Returns `tool` as it is shown: itself, or a copy without its revoked coordinates. */
export function omitRevokedCoordinates(company: Company, tool: Tool): Tool {
  return tool.lastSeenLat === null || mayKeepCoordinates(company, tool.lastSeenAt)
    ? tool
    : { ...tool, lastSeenLat: null, lastSeenLng: null };
}

/** Hides the company's coordinates at once, and starts or restarts their removal. */
export function revokeCoordinates(transaction: RecordTransaction): void {
  const { companyId, now } = transaction;
  transaction.updateRecord('companies', companyId, { coordinatesRevokedAt: now });
  transaction.setRecord('coordinatePurges', { id: companyId, passIndex: 0, lastRecordId: null });
}

export const purgeToolCoordinates = defineMigration({
  collection: 'tools',
  migrateRecord(transaction, tool) {
    const purgedTool = omitRevokedCoordinates(transaction.company, tool);
    if (purgedTool !== tool) transaction.setRecord('tools', purgedTool);
  },
});

export const purgeEventCoordinates = defineMigration({
  collection: 'seenEvents',
  migrateRecord(transaction, { id, lat, occurredAt }) {
    if (lat !== null && !mayKeepCoordinates(transaction.company, occurredAt))
      transaction.updateRecord('seenEvents', id, { lat: null, lng: null });
  },
});

/** The passes of a `coordinatePurges` record, by `passIndex`. */
export const COORDINATE_PURGE_PASSES = [purgeToolCoordinates, purgeEventCoordinates];

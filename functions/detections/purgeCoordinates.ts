import { COORDINATE_PURGE_PASSES } from '@/domain/detections/coordinates';
import { readRecord } from '@/functions/commit/readRecord';
import { RECORDS_PER_STEP } from '@/functions/migrations/migrateCompany';
import type { ServerContext } from '@/functions/serverContext';

/** Removes the company's revoked coordinates. Each step commits its position, so runs can end anywhere and overlap. */
export async function purgeCoordinates(
  { database, committer }: Pick<ServerContext, 'database' | 'committer'>,
  companyId: string,
): Promise<void> {
  for (;;) {
    const purge = await readRecord(database, companyId, 'coordinatePurges', companyId);
    const pass = purge && COORDINATE_PURGE_PASSES[purge.passIndex];
    if (!purge || !pass) return;
    const ids = await database.listRecordIds(
      companyId,
      pass.collection,
      purge.lastRecordId,
      RECORDS_PER_STEP,
    );
    const lastRecordId = ids[RECORDS_PER_STEP - 1] ?? null;
    const passIndex = lastRecordId ? purge.passIndex : purge.passIndex + 1;
    await committer.commitTransaction(companyId, (transaction) => {
      const records = ids.flatMap((id) => transaction.getRecord(pass.collection, id) ?? []);
      if (transaction.getRecord('coordinatePurges', companyId)?.sequenceNumber !== purge.sequenceNumber)
        return;
      for (const record of records) pass.migrateRecord?.(transaction, record);
      if (passIndex === COORDINATE_PURGE_PASSES.length)
        transaction.deleteRecord('coordinatePurges', companyId);
      else transaction.updateRecord('coordinatePurges', companyId, { passIndex, lastRecordId });
    });
  }
}

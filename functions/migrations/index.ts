import { onSchedule } from 'firebase-functions/scheduler';

import type { RecordTransaction } from '@/domain/operations/context';
import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { runForEachCompany } from '@/functions/runForEachCompany';
import type { ServerContext } from '@/functions/serverContext';

import { migrateCompany } from './migrateCompany';

export async function listOutdatedCompanies({ services }: ServerContext): Promise<{ id: string }[]> {
  const query = services.firestore
    .collection('companies')
    .where('formatVersion', '<', COMPANY_FORMAT_VERSION);
  return (await query.select().get()).docs;
}

/** Records this deployment's version in the company's cursor. Returns whether it was there already. */
function recordTargetVersion(transaction: RecordTransaction): boolean {
  const { companyId: id } = transaction;
  const cursor = transaction.getRecord('migrationCursors', id);
  if (cursor?.targetVersion === COMPANY_FORMAT_VERSION) return true;
  transaction.setRecord('migrationCursors', {
    id,
    lastRecordId: null,
    ...cursor,
    targetVersion: COMPANY_FORMAT_VERSION,
  });
  return false;
}

export function createMigrationFunctions(context: ServerContext) {
  return {
    migrateCompanies: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 840 }, async () =>
      runForEachCompany(await listOutdatedCompanies(context), async (companyId) => {
        // Functions are deployed one by one. Starting at the second run lets the previous release's instances end,
        // which would otherwise write their format behind the cursor.
        if (await context.committer.commitTransaction(companyId, recordTargetVersion))
          await migrateCompany(context, companyId);
      }),
    ),
  };
}

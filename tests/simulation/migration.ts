import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { MIGRATIONS } from '@/domain/registry/migrations';
import { migrateCompany } from '@/functions/migrations/migrateCompany';

/** The released migrations, then one that is not idempotent, so that a repeated, skipped or overwritten record shows. */
const SIMULATED_MIGRATIONS = {
  ...MIGRATIONS,
  [COMPANY_FORMAT_VERSION + 1]: {
    collection: 'tools',
    migrateRecord: (transaction, { id, migrationCount = 0 }) =>
      transaction.updateRecord('tools', id, { migrationCount: migrationCount + 1 }),
  },
};

class InterruptionError extends Error {}

/** Runs the migrations on one function instance, which ends after `commitCount` commits or reads of the position. */
export async function runMigrations({ server, random }, commitCount = Infinity) {
  const instance = random.pickOne(server.committers);
  let remainingCount = commitCount;
  const committer = Object.create(instance);
  committer.commitPlan = async (...parameters) => {
    const value = await instance.commitPlan(...parameters);
    if (--remainingCount <= 0) throw new InterruptionError();
    return value;
  };
  const options = { migrations: SIMULATED_MIGRATIONS, maxStepSize: random.pickOne([2, 5, 100]) };
  await migrateCompany({ database: server.database, committer }, server.companyId, options).catch((error) => {
    if (!(error instanceof InterruptionError)) throw error;
  });
}

export function startMigration(simulation) {
  const commitCount = simulation.random.getInteger(1, 6 * COMPANY_FORMAT_VERSION);
  simulation.recordEvent(null, `migrates, and is interrupted after ${commitCount} commits`);
  return runMigrations(simulation, commitCount);
}

/** Each tool that existed at the start was migrated once, and none more often. */
export function* checkMigration({ server }) {
  const toolWrites = server.database.commits[0].writes.filter(({ collection }) => collection === 'tools');
  const initialIds = new Set(toolWrites.map(({ record }) => record.id));
  for (const { id, migrationCount = 0 } of server.records.listRecords('tools')) {
    if (migrationCount > 1 || (migrationCount === 0 && initialIds.has(id)))
      yield `Tool ${id} was migrated ${migrationCount} times`;
  }
}

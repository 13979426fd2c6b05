import { attempt, isEqual } from 'es-toolkit';

import { RecordTransaction } from '@/domain/operations/context';
import { RequestError, type SequenceState } from '@/domain/operations/protocol';
import { isStorableId } from '@/domain/records/recordIds';
import type { RecordReader, Timestamp } from '@/domain/records/types';
import { TaskMutex } from '@/domain/TaskMutex';

import { LoaderCache } from './LoaderCache';
import { normalizeJson } from './normalizeJson';
import { listQueuedEmailWrites } from './queueDeliveries';
import {
  PermanentDatabaseError,
  type DatabaseWrite,
  type PlannedWrite,
  type RecordDatabase,
} from './RecordDatabase';
import { RecordLoader } from './RecordLoader';

const MAX_ATTEMPT_COUNT = 20;
const BASE_RETRY_DELAY_MS = 10;
const MAX_RETRY_DELAY_MS = 500;

export interface CommitterOptions {
  database: RecordDatabase;
  getTime(): Timestamp;
  /** Resolves after a random part of `maxDelayMs`. */
  waitWithJitter(maxDelayMs: number): Promise<void>;
}

export interface CommitPlan<Value> {
  /** Without writes nothing is committed, and the sequence number does not advance. */
  writes: PlannedWrite[];
  value: Value;
  /** Makes every client discard its replica and load it again. */
  startsNewGeneration?: boolean;
}

/** Must be pure: it is evaluated until all of its reads are loaded, and again after a conflict. */
export type PlanCommit<Value> = (reader: RecordReader, nextSequence: SequenceState) => CommitPlan<Value>;

async function evaluatePlan<Value>(
  loader: RecordLoader,
  planCommit: PlanCommit<Value>,
  sequence: SequenceState,
) {
  for (;;) {
    try {
      const plan = planCommit(loader, sequence);
      if (!loader.hasMissingReads) return plan;
    } catch (error) {
      // An evaluation with missing reads saw incomplete data, so its error is meaningless.
      if (!loader.hasMissingReads) throw error;
    }
    await loader.loadMissingReads();
  }
}

function stampWrite(write: PlannedWrite, sequenceNumber: number, loader: RecordLoader): DatabaseWrite {
  const { collection, record, isRebuild } = write;
  if (!isStorableId(record.id))
    throw new PermanentDatabaseError(
      new RangeError(`A record ID in ${collection} is not a valid document ID`),
    );
  const isCreate = write.isCreate || !loader.hasDocument(collection, record.id);
  const previousRecord = isCreate ? undefined : loader.getRecord(collection, record.id);
  return {
    collection,
    record: isRebuild && record === previousRecord ? record : normalizeJson({ ...record, sequenceNumber }),
    isCreate,
    isRebuild,
    previousRecord,
  };
}

/** Returns the transaction of a commit that runs for no user. */
export function createServerTransaction(
  reader: RecordReader,
  companyId: string,
  { sequenceNumber, committedAt }: SequenceState,
): RecordTransaction {
  return new RecordTransaction({
    reader,
    companyId,
    idSeed: `${companyId}#${sequenceNumber}`,
    now: committedAt,
  });
}

/** The only writer of company data: an optimistic transaction guarded by the company's sequence document. */
export class Committer {
  private readonly mutexesByCompanyId = new Map<string, TaskMutex>();
  private readonly loaderCache = new LoaderCache();

  constructor(private readonly options: CommitterOptions) {}

  getTime(): Timestamp {
    return this.options.getTime();
  }

  /** Commits of one company run in arrival order, so small ones cannot starve a large one in this instance. */
  commitPlan<Value>(companyId: string, planCommit: PlanCommit<Value>): Promise<Value> {
    const mutex = this.mutexesByCompanyId.get(companyId) ?? new TaskMutex();
    this.mutexesByCompanyId.set(companyId, mutex);
    return mutex
      .runTask(() => this.commitWithRetry(companyId, planCommit))
      .finally(() => {
        if (!mutex.isLocked) this.mutexesByCompanyId.delete(companyId);
      });
  }

  /** Commits the writes of a pure function that runs for no user, such as a scheduled job. */
  commitTransaction<Value>(
    companyId: string,
    applyChanges: (transaction: RecordTransaction) => Value,
  ): Promise<Value> {
    return this.commitPlan(companyId, (reader, sequence) => {
      const transaction = createServerTransaction(reader, companyId, sequence);
      const value = applyChanges(transaction);
      return { value, writes: transaction.listWrites() };
    });
  }

  private createNextSequence(previous: SequenceState | undefined): SequenceState {
    return {
      sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
      replicaGeneration: previous?.replicaGeneration ?? 0,
      committedAt: Math.max(this.getTime(), (previous?.committedAt ?? 0) + 1),
    };
  }

  /**
   * The sequence is known before any record is read: if it is unchanged at the commit, all reads were consistent.
   * A cached sequence is known already, so the read that confirms it shares a request with the plan's first reads.
   */
  private async startAttempt(companyId: string, planCommit: PlanCommit<unknown>) {
    const cached = this.loaderCache.takeEntry(companyId, this.getTime());
    const expectedSequence = this.createNextSequence(cached?.sequence);
    if (cached) attempt(() => planCommit(cached.loader, expectedSequence));
    const [previousSequence] = await Promise.all([
      this.options.database.readSequence(companyId),
      cached?.loader.loadMissingReads(),
    ]);
    if (cached && isEqual(cached.sequence, previousSequence?.state))
      return { ...cached, previousSequence, nextSequence: expectedSequence };
    return {
      loader: new RecordLoader(this.options.database, companyId),
      createdAt: this.getTime(),
      previousSequence,
      nextSequence: this.createNextSequence(previousSequence?.state),
    };
  }

  private async commitWithRetry<Value>(companyId: string, planCommit: PlanCommit<Value>): Promise<Value> {
    const { database, waitWithJitter } = this.options;
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const { previousSequence, nextSequence, loader, createdAt } = await this.startAttempt(
        companyId,
        planCommit,
      );
      const plan = await evaluatePlan(loader, planCommit, nextSequence);
      if (plan.writes.length === 0) return plan.value;
      if (plan.startsNewGeneration) nextSequence.replicaGeneration += 1;
      const writes = [...plan.writes, ...listQueuedEmailWrites(plan.writes, nextSequence)].map((write) =>
        stampWrite(write, nextSequence.sequenceNumber, loader),
      );
      if (await database.commitWrites(companyId, { previousSequence, nextSequence, writes })) {
        loader.applyCommit(writes);
        this.loaderCache.storeEntry(companyId, { loader, sequence: nextSequence, createdAt });
        return plan.value;
      }
      await waitWithJitter(Math.min(BASE_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS));
    }
    throw new RequestError('unavailable', `Commit conflicted in ${MAX_ATTEMPT_COUNT} consecutive attempts`);
  }
}
